import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { VoiceId } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { VOICE_COVERS, VOICE_IDS } from '../voice-options';

/** The width that a voice's name needs at the default text size. */
const MIN_COLUMN_WIDTH = 64;
const MAX_COLUMN_COUNT = 5;

interface VoiceGridProps {
  selectedId: VoiceId;
  onSelect(voiceId: VoiceId): void;
}

export function VoiceGrid({
  selectedId,
  onSelect,
}: VoiceGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
    MAX_COLUMN_COUNT,
  );
  // At a total of exactly 100%, Yoga's rounding can wrap the last column.
  const columnStyle = { width: `${99.9 / Math.max(columnCount, 1)}%` } as const;
  return (
    <View
      role="radiogroup"
      aria-label={t('voice.voice')}
      className="-mx-3 flex-row flex-wrap gap-y-2"
    >
      {VOICE_IDS.map(voiceId => (
        <Pressable
          key={voiceId}
          role="radio"
          aria-checked={voiceId === selectedId}
          onPress={() => onSelect(voiceId)}
          style={columnStyle}
          className="items-center gap-0.5 active:opacity-70"
        >
          <View
            className={`rounded-full border-2 p-0.5 ${
              voiceId === selectedId
                ? 'border-foreground'
                : 'border-transparent'
            }`}
          >
            <IconTile {...VOICE_COVERS[voiceId]} size={52} isRound />
          </View>
          <Text variant="caption" className="text-center">
            {t(`voice.voices.${voiceId}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
