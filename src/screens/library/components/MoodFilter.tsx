import React, { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { SoundMood } from '../../../api/types';
import { SOUND_MOODS } from '../../../catalog/manifest-schema';
import { Chip } from '../../../components/Chip';

/** Shows part of the chip before the selected one. */
const SCROLL_MARGIN = 72;

interface MoodFilterProps {
  selectedMood: SoundMood | null;
  onSelect(mood: SoundMood | null): void;
}

export function MoodFilter({
  selectedMood,
  onSelect,
}: MoodFilterProps): React.JSX.Element {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByKey, setOffsetsByKey] = useState<
    Partial<Record<string, number>>
  >({});
  const selectedOffset = offsetsByKey[selectedMood ?? 'all'];
  const isMotionReduced = useReducedMotion();

  // A mood chosen on Home can be beyond the edge of the screen.
  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(selectedOffset - SCROLL_MARGIN, 0),
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, selectedOffset]);

  return (
    <View role="radiogroup" aria-label={t('library.mood')}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-3"
      >
        {[null, ...SOUND_MOODS].map(mood => (
          <View
            key={mood ?? 'all'}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByKey(offsets => ({
                ...offsets,
                [mood ?? 'all']: layout.x,
              }))
            }
          >
            <Chip
              label={mood ? t(`sound.moods.${mood}`) : t('library.allMoods')}
              isSelected={mood === selectedMood}
              onPress={() => onSelect(mood)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
