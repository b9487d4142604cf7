import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { SURFACES, type SurfaceVariant } from './surface-variants';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  /** Replaces `label` for a screen reader, where several buttons share one label. */
  accessibleName?: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: SurfaceVariant;
  size?: 'regular' | 'small';
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): React.JSX.Element {
  const { backgroundClass, contentColor } = SURFACES[variant];
  const isSmall = size === 'small';
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${backgroundClass} ${
        isSmall ? 'min-h-11 px-4' : 'min-h-[54px] px-5'
      } ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <Spinner color={contentColor} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={isSmall ? 16 : 20} color={contentColor} />
      )}
      <Text
        variant={isSmall ? 'label' : 'strong'}
        color={contentColor}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
