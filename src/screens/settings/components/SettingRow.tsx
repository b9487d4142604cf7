import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { GradientName } from '../../../theme/gradients';
import type { ColorToken } from '../../../theme/theme';

export interface SettingRowProps {
  icon: LucideIcon;
  gradient: GradientName;
  label: string;
  labelColor?: ColorToken;
  /** Moves under the label when both do not fit on one line. */
  value?: string;
  children?: React.ReactNode;
}

/** An icon and a label, followed by the row's value and control. */
export function SettingRow({
  icon,
  gradient,
  label,
  labelColor,
  value,
  children,
}: SettingRowProps): React.JSX.Element {
  return (
    <View className="min-h-[58px] flex-row items-center gap-3 px-4 py-2">
      <IconTile icon={icon} gradient={gradient} size={34} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" color={labelColor} className="max-w-full">
          {label}
        </Text>
        {value !== undefined && (
          <Text color="muted" className="max-w-full">
            {value}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
