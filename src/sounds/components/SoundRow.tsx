import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { PreviewCover } from '../../playback/PreviewCover';
import type { PreviewStatus } from '../../playback/use-sound-preview';

export const ROW_COVER_SIZE = 56;

export interface SoundRowProps {
  title: string;
  /** Short facts, such as the mood and the duration. */
  details: string[];
  /** A last detail, in the accent color. */
  tag?: string;
  /** Artwork of `ROW_COVER_SIZE`, which is the preview button. */
  cover: React.ReactNode;
  isLocked?: boolean;
  previewStatus: PreviewStatus;
  onTogglePreview(): void;
  onPress(): void;
  /** A button at the row's end. */
  trailing?: React.ReactNode;
  /** A third line of text. */
  children?: React.ReactNode;
}

/** A row for a sound of any origin. Its parent supplies the horizontal padding. */
export function SoundRow({
  title,
  details,
  tag,
  cover,
  isLocked = false,
  previewStatus,
  onTogglePreview,
  onPress,
  trailing,
  children,
}: SoundRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const labelParts = [title, ...details, tag, isLocked && t('sound.proOnly')];
  return (
    <View className="flex-row items-center">
      <PreviewCover
        title={title}
        status={previewStatus}
        onPress={onTogglePreview}
      >
        {cover}
      </PreviewCover>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        className="min-h-[72px] flex-1 flex-row items-center gap-1 py-2 ps-3 active:opacity-70"
      >
        <View className="flex-1 items-start">
          <Text
            variant="strong"
            color={previewStatus === 'playing' ? 'primary-text' : 'foreground'}
            numberOfLines={2}
          >
            {title}
          </Text>
          <View className="max-w-full flex-row flex-wrap gap-x-2">
            <Text variant="detail" color="muted">
              {details.join(' · ')}
            </Text>
            {tag !== undefined && (
              <Text variant="label" color="primary-text">
                {tag}
              </Text>
            )}
          </View>
          {children}
        </View>
        {isLocked && <Icon icon={Lock} size={18} color="pro" />}
      </Pressable>
      {trailing}
    </View>
  );
}
