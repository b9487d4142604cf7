import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Speaker, VoiceId } from '../../../api/types';
import { Text } from '../../../components/Text';
import { SpeakerBadge } from '../../../teleprompter/components/SpeakerBadge';
import { VoiceGrid } from '../../../voice/components/VoiceGrid';
import { OptionPicker } from './OptionPicker';

interface SpeakerVoicePickerProps {
  speaker: Speaker;
  voiceId: VoiceId;
  onSelect(voiceId: VoiceId): void;
}

export function SpeakerVoicePicker({
  speaker,
  voiceId,
  onSelect,
}: SpeakerVoicePickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const voice = t(`voice.voices.${voiceId}`);
  return (
    <OptionPicker
      label={t('voice.speakerVoice', { speaker, voice })}
      sheetTitle={t('voice.speakerVoiceTitle', { speaker })}
      className="min-h-14 min-w-[45%] grow rounded-card bg-card"
      Options={VoiceGrid}
      selectedId={voiceId}
      onSelect={onSelect}
    >
      <SpeakerBadge speaker={speaker} size={22} />
      <Text variant="strong" className="shrink grow">
        {voice}
      </Text>
    </OptionPicker>
  );
}
