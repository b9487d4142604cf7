import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Sound } from '../../api/types';
import { formatDuration } from '../../i18n/format-duration';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { useSoundAccess } from '../use-sound-access';
import { useSoundTitle } from '../use-sound-title';
import { SoundCover } from './SoundCover';
import { ROW_COVER_SIZE, SoundRow, type SoundRowProps } from './SoundRow';

interface LibrarySoundRowProps
  extends Pick<
    SoundRowProps,
    'previewStatus' | 'onTogglePreview' | 'onPress' | 'trailing' | 'children'
  > {
  sound: Sound;
}

/** A `SoundRow` with a library sound's title, cover, details and lock. */
export function LibrarySoundRow({
  sound,
  ...rowProps
}: LibrarySoundRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const title = useSoundTitle(sound);
  const access = useSoundAccess({ type: 'library', id: sound.id });
  return (
    <SoundRow
      title={title}
      details={[
        t(`sound.moods.${sound.mood}`),
        formatDuration(sound.durationMs),
        ...(sound.category === 'duet' ? [t('sound.categories.duet')] : []),
        ...(sound.language ? [LANGUAGE_NAMES[sound.language]] : []),
      ]}
      tag={access === 'daily' ? t('sound.freeToday') : undefined}
      cover={<SoundCover sound={sound} size={ROW_COVER_SIZE} />}
      isLocked={access === 'locked'}
      {...rowProps}
    />
  );
}
