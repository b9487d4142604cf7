import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  iconColor?: ColorToken;
  className?: string;
}

/** A notice, which a screen reader announces when it appears. */
export function Banner({
  icon,
  message,
  iconColor,
  className = '',
}: BannerProps): React.JSX.Element {
  useAnnouncement(message);
  return (
    <View
      role="alert"
      accessible
      className={`min-h-11 flex-row items-center gap-3 rounded-card bg-card px-4 py-2.5 ${className}`}
    >
      <Icon icon={icon} size={18} color={iconColor} />
      <Text variant="label" className="shrink">
        {message}
      </Text>
    </View>
  );
}
