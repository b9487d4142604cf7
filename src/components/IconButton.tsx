import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { Pressable, View } from 'react-native';
import type { ColorToken } from '../theme/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { SURFACES, type SurfaceVariant } from './surface-variants';
import { Text } from './Text';

export interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Visible text under the circle. */
  caption?: string;
  variant?: SurfaceVariant;
  size?: 'regular' | 'large';
  iconColor?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  caption,
  variant = 'secondary',
  size = 'regular',
  iconColor,
  isFilled,
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): React.JSX.Element {
  const { backgroundClass, contentColor } = SURFACES[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      className={`items-center gap-1 active:opacity-70 ${
        isDisabled ? 'opacity-40' : ''
      }`}
    >
      <View
        className={`items-center justify-center rounded-full ${backgroundClass} ${
          size === 'large' ? 'h-[54px] w-[54px]' : 'h-11 w-11'
        }`}
      >
        {isLoading ? (
          <Spinner color={contentColor} />
        ) : (
          <Icon
            icon={icon}
            color={iconColor ?? contentColor}
            isFilled={isFilled}
          />
        )}
      </View>
      {caption !== undefined && (
        <Text
          variant="caption"
          className="text-center"
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Text>
      )}
    </Pressable>
  );
}
