import { useNavigation } from '@react-navigation/native';
import React, { memo } from 'react';
import { View } from 'react-native';
import type { Sound } from '../../api/types';
import type { PreviewStatus } from '../../playback/use-sound-preview';
import { FavoriteButton } from './FavoriteButton';
import { LibrarySoundRow } from './LibrarySoundRow';
import { MatchExcerpt } from './MatchExcerpt';

interface BrowseRowProps {
  sound: Sound;
  /** A text to quote under the title, with the words of `query` emphasized. */
  excerptText?: string | null;
  query?: string;
  previewStatus: PreviewStatus;
  onTogglePreview(sound: Sound): void;
}

/** A library sound's row that opens Sound detail and has a heart. */
export const BrowseRow = memo(function BrowseRowView({
  sound,
  excerptText,
  query = '',
  previewStatus,
  onTogglePreview,
}: BrowseRowProps): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <LibrarySoundRow
      sound={sound}
      previewStatus={previewStatus}
      onTogglePreview={() => onTogglePreview(sound)}
      onPress={() => navigation.navigate('SoundDetail', { soundId: sound.id })}
      trailing={
        <View className="-me-3">
          <FavoriteButton sound={sound} variant="plain" />
        </View>
      }
    >
      {excerptText ? <MatchExcerpt text={excerptText} query={query} /> : null}
    </LibrarySoundRow>
  );
});
