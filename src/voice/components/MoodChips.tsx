import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VoiceMoodId } from '../../api/types';
import { Chip } from '../../components/Chip';
import { VOICE_MOOD_IDS } from '../voice-options';

interface MoodChipsProps {
  selectedId: VoiceMoodId;
  onSelect(moodId: VoiceMoodId): void;
}

export function MoodChips({
  selectedId,
  onSelect,
}: MoodChipsProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('voice.mood')}
      className="flex-row flex-wrap gap-2"
    >
      {VOICE_MOOD_IDS.map(moodId => (
        <Chip
          key={moodId}
          label={t(`voice.moods.${moodId}`)}
          isSelected={moodId === selectedId}
          onPress={() => onSelect(moodId)}
        />
      ))}
    </View>
  );
}
