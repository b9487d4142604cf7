import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SpeakerBadge } from '../../teleprompter/components/SpeakerBadge';
import { getSpeaker, getVoiceIds, type Script } from '../script';
import { VOICE_COVERS } from '../voice-options';

interface VoicePortraitsProps {
  script: Script;
}

export function VoicePortraits({
  script,
}: VoicePortraitsProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="flex-row justify-center gap-8">
      {getVoiceIds(script).map((voiceId, index) => (
        <View key={getSpeaker(index)} className="shrink items-center gap-2">
          <View>
            <IconTile {...VOICE_COVERS[voiceId]} size={88} isRound />
            {script.kind === 'ai_dialogue' && (
              <View className="absolute -bottom-0.5 -end-0.5 rounded-full bg-background p-[3px]">
                <SpeakerBadge speaker={getSpeaker(index)} size={26} />
              </View>
            )}
          </View>
          <Text variant="strong" className="text-center">
            {t(`voice.voices.${voiceId}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
