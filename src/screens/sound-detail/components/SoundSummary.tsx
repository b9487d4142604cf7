import React from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Sound } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/format-duration';
import { SoundCover } from '../../../sounds/components/SoundCover';
import { useSoundAccess } from '../../../sounds/use-sound-access';
import { useSoundTitle } from '../../../sounds/use-sound-title';

const MAX_COVER_SIZE = 112;
const COVER_HEIGHT_RATIO = 0.14;

const BADGES_BY_ACCESS = {
  daily: { labelKey: 'sound.freeToday', variant: 'primary' },
  free: { labelKey: 'soundDetail.free', variant: 'primary' },
  language: { labelKey: 'soundDetail.freeInLanguage', variant: 'primary' },
  locked: { labelKey: 'sound.proOnly', variant: 'pro' },
  pro: null,
} as const;

interface SoundSummaryProps {
  sound: Sound;
}

export function SoundSummary({ sound }: SoundSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const title = useSoundTitle(sound);
  const badge =
    BADGES_BY_ACCESS[useSoundAccess({ type: 'library', id: sound.id })];
  const details = [
    t(`sound.moods.${sound.mood}`),
    t(`sound.categories.${sound.category}`),
    formatDuration(sound.durationMs),
  ];
  return (
    <View className="flex-row items-center gap-4 pb-5 pt-2">
      <SoundCover
        sound={sound}
        size={Math.min(Math.round(height * COVER_HEIGHT_RATIO), MAX_COVER_SIZE)}
      />
      <View className="flex-1 items-start gap-1">
        <Text role="heading" variant="subtitle" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="detail" className="opacity-80">
          {details.join(' · ')}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {badge && <Badge label={t(badge.labelKey)} variant={badge.variant} />}
          {sound.isAi && (
            <Badge label={t('soundDetail.aiVoice')} variant="secondary" />
          )}
        </View>
      </View>
    </View>
  );
}
