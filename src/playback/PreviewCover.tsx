import React from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Spinner } from '../components/Spinner';
import { usePreviewControl } from './use-preview-control';
import type { PreviewStatus } from './use-sound-preview';

interface PreviewCoverProps {
  /** The sound's title, for the accessible name. */
  title: string;
  status: PreviewStatus;
  onPress(): void;
  /** A cover of 56 points. */
  children: React.ReactNode;
}

/** A cover that plays and pauses its sound. */
export function PreviewCover({
  title,
  status,
  onPress,
  children,
}: PreviewCoverProps): React.JSX.Element {
  const { icon, label, isLoading } = usePreviewControl(title, status);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      className="active:opacity-70"
    >
      {children}
      {status === 'idle' ? (
        <View className="absolute -bottom-1 -end-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-background bg-foreground">
          <Icon icon={icon} size={9} color="background" isFilled />
        </View>
      ) : (
        <View className="absolute inset-0 items-center justify-center">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-white">
            {isLoading ? (
              <Spinner color="ink" />
            ) : (
              <Icon icon={icon} size={16} color="ink" isFilled />
            )}
          </View>
        </View>
      )}
    </Pressable>
  );
}
