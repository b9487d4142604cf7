import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Video from 'lucide-react-native/icons/video';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { Sound } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { GradientSurface } from '../../../components/GradientSurface';
import { Icon } from '../../../components/Icon';
import { Overline } from '../../../components/Overline';
import { Text } from '../../../components/Text';
import { Waveform } from '../../../components/Waveform';
import { formatDuration } from '../../../i18n/format-duration';
import { PreviewButton } from '../../../playback/PreviewButton';
import type { SoundPreview } from '../../../playback/use-sound-preview';
import {
  useOpenCamera,
  useSoundAccess,
} from '../../../sounds/use-sound-access';
import { useSoundTitle } from '../../../sounds/use-sound-title';
import { containsTallScript } from '../../../teleprompter/typography';
import { TEXT_SAFE_GRADIENTS } from '../../../theme/gradients';
import { getQuote } from '../get-quote';

const TALL_SCRIPT_STYLE = { lineHeight: 48 };

interface DailySoundCardProps {
  sound: Sound;
  preview: SoundPreview;
}

export function DailySoundCard({
  sound,
  preview,
}: DailySoundCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCamera = useOpenCamera();
  const title = useSoundTitle(sound);
  const soundRef = { type: 'library', id: sound.id } as const;
  const isFreeToday = useSoundAccess(soundRef) === 'daily';
  const status = preview.getStatus(sound);
  const previewPositionMs = preview.positionMs;
  const positionMs = useDerivedValue(() =>
    status === 'idle' ? 0 : previewPositionMs.get(),
  );
  const quote = getQuote(sound.transcript);
  const headline = quote ? t('home.quote', { text: quote }) : title;
  const details = [
    ...(quote ? [title] : []),
    t(`sound.moods.${sound.mood}`),
    formatDuration(sound.durationMs),
  ];
  return (
    <GradientSurface
      colors={TEXT_SAFE_GRADIENTS[sound.mood]}
      className="gap-3 rounded-[28px] p-5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Overline
          role="heading"
          label={t('home.soundOfTheDay')}
          color="white"
        />
        {isFreeToday && (
          <Badge label={t('sound.freeToday')} variant="overlay" />
        )}
      </View>
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate('SoundDetail', { soundId: sound.id })
        }
        className="gap-2 active:opacity-70"
      >
        <Text
          variant="title"
          color="white"
          numberOfLines={4}
          maxFontSizeMultiplier={1.4}
          style={containsTallScript(headline) && TALL_SCRIPT_STYLE}
        >
          {headline}
        </Text>
        <View className="-me-4 flex-row items-center">
          <Text variant="label" color="white" className="shrink">
            {details.join(' · ')}
          </Text>
          <Icon icon={ChevronRight} size={16} color="white" />
        </View>
      </Pressable>
      <Waveform
        peaks={sound.waveformPeaks}
        color="white"
        positionMs={positionMs}
        durationMs={sound.durationMs}
      />
      <View className="mt-1 flex-row items-center gap-3">
        <PreviewButton
          title={title}
          status={status}
          variant="overlay"
          size="large"
          onPress={() => preview.toggle(sound)}
        />
        <Button
          label={t('home.dubIt')}
          icon={Video}
          variant="white"
          className="flex-1"
          onPress={() => openCamera(soundRef)}
        />
      </View>
    </GradientSurface>
  );
}
