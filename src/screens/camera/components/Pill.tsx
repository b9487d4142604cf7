import React from 'react';
import { View, type Role } from 'react-native';
import { Text } from '../../../components/Text';

interface PillProps {
  label: string;
  leading?: React.ReactNode;
  role?: Role;
  maxLineCount?: number;
}

/** A label that stays legible over any camera image. */
export function Pill({
  label,
  leading,
  role,
  maxLineCount,
}: PillProps): React.JSX.Element {
  return (
    <View
      role={role}
      accessible
      className="min-h-9 shrink flex-row items-center gap-2 rounded-card bg-scrim/60 px-3.5 py-2"
    >
      {leading}
      <Text
        variant="label"
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={1.3}
        className="shrink tabular-nums"
      >
        {label}
      </Text>
    </View>
  );
}
