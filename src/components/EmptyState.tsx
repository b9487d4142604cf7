import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import type { GradientName } from '../theme/gradients';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  gradient: GradientName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Omits the icon, so that the action stays in view in a small space. */
  isCompact?: boolean;
  /** Shown under the action. */
  children?: React.ReactNode;
}

/** Centers itself in the space that is left; put it in a container that scrolls. */
export function EmptyState({
  icon,
  gradient,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): React.JSX.Element {
  return (
    <View
      className={`grow items-center justify-center px-6 ${
        isCompact ? 'py-2' : 'py-8'
      }`}
    >
      {!isCompact && (
        <View className="mb-6 -rotate-6">
          <IconTile icon={icon} gradient={gradient} size={112} />
        </View>
      )}
      <Text role="heading" variant="subtitle" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 max-w-80 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-6 min-w-40" />}
      {children}
    </View>
  );
}
