import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { VoiceId } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { VOICE_COVERS, VOICE_IDS } from '../voice-options';

interface VoiceGridProps {
  selectedId: VoiceId;
  onSelect(voiceId: VoiceId): void;
}

export function VoiceGrid({
  selectedId,
  onSelect,
}: VoiceGridProps): React.JSX.Element {
  const { t } = useTranslation();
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
          className="w-1/5 items-center gap-0.5 active:opacity-70"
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
          <Text
            variant="caption"
            className="text-center"
            maxFontSizeMultiplier={1.2}
          >
            {t(`voice.voices.${voiceId}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
