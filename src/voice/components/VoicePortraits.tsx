import React from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SpeakerBadge } from '../../teleprompter/components/SpeakerBadge';
import { getSpeaker, getVoiceIds, type Script } from '../script';
import { VOICE_COVERS } from '../voice-options';

const MIN_TALL_WINDOW_HEIGHT = 700;

interface VoicePortraitsProps {
  script: Script;
}

export function VoicePortraits({
  script,
}: VoicePortraitsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const size = height < MIN_TALL_WINDOW_HEIGHT ? 56 : 112;
  const isDialogue = script.kind === 'ai_dialogue';
  return (
    <View className="flex-row justify-center gap-8">
      {getVoiceIds(script).map((voiceId, index) => (
        <View key={getSpeaker(index)} className="shrink items-center gap-2">
          <View>
            <IconTile {...VOICE_COVERS[voiceId]} size={size} isRound />
            {isDialogue && (
              <View className="absolute -bottom-0.5 -end-0.5 rounded-full bg-background p-[3px]">
                <SpeakerBadge speaker={getSpeaker(index)} size={24} />
              </View>
            )}
          </View>
          <Text variant="strong" className="text-center">
            {t(`voice.voices.${voiceId}`)}
            {!isDialogue && ` · ${t(`voice.moods.${script.turns[0].moodId}`)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}
