import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { LeftToRightView } from '../../../direction/LeftToRightView';
import { MAX_OFFSET_MS, OFFSET_STEP_MS } from '../../../dubs/dub';
import { SliderHeader } from './SliderHeader';

interface SoundTimingCardProps {
  offsetMs: number;
  onChange(offsetMs: number): void;
}

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

export function SoundTimingCard({
  offsetMs,
  onChange,
}: SoundTimingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const [draggedOffsetMs, setDraggedOffsetMs] = useState<number | null>(null);
  const shownOffsetMs = draggedOffsetMs ?? offsetMs;
  const offsetText = t('result.offset', {
    offset: formatSigned(shownOffsetMs),
  });

  function commitOffset(nextOffsetMs: number): void {
    setDraggedOffsetMs(null);
    onChange(nextOffsetMs);
  }

  return (
    <Card className="px-4 pb-2.5 pt-3">
      <SliderHeader label={t('result.soundTiming')} valueText={offsetText} />
      <LeftToRightView className="mt-1 flex-row items-center">
        <IconButton
          icon={Minus}
          label={t('result.soundEarlier')}
          isDisabled={offsetMs <= -MAX_OFFSET_MS}
          onPress={() => commitOffset(offsetMs - OFFSET_STEP_MS)}
        />
        <View className="flex-1">
          <Slider
            label={t('result.soundTiming')}
            valueText={offsetText}
            value={shownOffsetMs}
            minimum={-MAX_OFFSET_MS}
            maximum={MAX_OFFSET_MS}
            step={OFFSET_STEP_MS}
            onDrag={setDraggedOffsetMs}
            onRelease={commitOffset}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t('result.soundLater')}
          isDisabled={offsetMs >= MAX_OFFSET_MS}
          onPress={() => commitOffset(offsetMs + OFFSET_STEP_MS)}
        />
      </LeftToRightView>
      <LeftToRightView
        aria-hidden
        className="pointer-events-none -mt-2 flex-row justify-between px-14"
      >
        <Text variant="footnote" color="muted" maxFontSizeMultiplier={1.3}>
          {t('result.earlier')}
        </Text>
        <Text variant="footnote" color="muted" maxFontSizeMultiplier={1.3}>
          {t('result.later')}
        </Text>
      </LeftToRightView>
    </Card>
  );
}
