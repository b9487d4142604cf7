import React from 'react';
import { Pressable } from 'react-native';
import { SURFACES } from './surface-variants';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single choice; its parent has the `radiogroup` role. */
export function Chip({
  label,
  isSelected,
  onPress,
}: ChipProps): React.JSX.Element {
  const { backgroundClass, contentColor } =
    SURFACES[isSelected ? 'inverse' : 'secondary'];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full px-4 py-2 active:opacity-70 ${backgroundClass}`}
    >
      <Text variant="label" color={contentColor}>
        {label}
      </Text>
    </Pressable>
  );
}
