import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import type { Sound } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { GradientSurface } from '../../../components/GradientSurface';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/format-duration';
import { selectLanguage } from '../../../settings/settings-slice';
import { TEXT_SAFE_GRADIENTS } from '../../../theme/gradients';

interface DailySoundCardProps {
  sound: Sound;
}

export function DailySoundCard({
  sound,
}: DailySoundCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = sound.title[useSelector(selectLanguage)];
  const firstCue = sound.transcript.at(0);
  const details = [
    title,
    t(`sound.moods.${sound.mood}`),
    formatDuration(sound.durationMs),
  ];
  return (
    <GradientSurface
      colors={TEXT_SAFE_GRADIENTS[sound.mood]}
      className="gap-3 rounded-[28px] p-5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text
          variant="caption"
          color="white"
          className="uppercase tracking-wider"
        >
          {t('home.soundOfTheDay')}
        </Text>
        <Badge label={t('sound.freeToday')} variant="overlay" />
      </View>
      <Text variant="title" color="white" numberOfLines={4}>
        {firstCue ? t('home.quote', { text: firstCue.text }) : title}
      </Text>
      <Text variant="label" color="white">
        {details.join(' · ')}
      </Text>
      <Button
        label={t('home.dubIt')}
        icon={Video}
        variant="white"
        className="mt-2"
        onPress={() =>
          navigation.navigate('Camera', {
            soundRef: { type: 'library', id: sound.id },
          })
        }
      />
    </GradientSurface>
  );
}
