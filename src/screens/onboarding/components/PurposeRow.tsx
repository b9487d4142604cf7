import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { GradientName } from '../../../theme/gradients';

interface PurposeRowProps {
  icon: LucideIcon;
  gradient: GradientName;
  title: string;
  message: string;
}

export function PurposeRow({
  icon,
  gradient,
  title,
  message,
}: PurposeRowProps): React.JSX.Element {
  return (
    <View accessible className="flex-row items-center gap-3 p-4">
      <IconTile icon={icon} gradient={gradient} size={36} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}
