import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { LengthCounter } from '../../voice/components/LengthCounter';
import { ScriptScreen } from '../../voice/components/ScriptScreen';
import {
  getScriptLength,
  MAX_DIALOGUE_TURN_COUNT,
  MAX_SCRIPT_LENGTH,
  MIN_DIALOGUE_TURN_COUNT,
} from '../../voice/script';
import {
  selectScript,
  turnAdded,
  turnEdited,
  turnRemoved,
  voiceSelected,
  type ScriptsRootState,
} from '../../voice/scripts-slice';
import { SpeakerVoicePicker } from './components/SpeakerVoicePicker';
import { TurnCard } from './components/TurnCard';

const kind = 'ai_dialogue';
const SPEAKERS = ['A', 'B'] as const;

export function DialogueScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const script = useSelector((state: ScriptsRootState) =>
    selectScript(state, kind),
  );
  const turnCount = script.turns.length;

  return (
    <ScriptScreen title={t('voice.dialogueTitle')} script={script}>
      <View className="mb-4 flex-row flex-wrap gap-2">
        {SPEAKERS.map(speaker => (
          <SpeakerVoicePicker
            key={speaker}
            speaker={speaker}
            voiceId={script.voices[speaker]}
            onSelect={voiceId =>
              dispatch(voiceSelected({ kind, speaker, voiceId }))
            }
          />
        ))}
      </View>
      <View className="gap-2.5">
        {script.turns.map((turn, turnIndex) => (
          <TurnCard
            key={turn.id}
            turn={turn}
            turnIndex={turnIndex}
            canRemove={turnCount > MIN_DIALOGUE_TURN_COUNT}
            onChange={changes =>
              dispatch(turnEdited({ kind, turnIndex, changes }))
            }
            onRemove={() => dispatch(turnRemoved(turnIndex))}
          />
        ))}
        {turnCount < MAX_DIALOGUE_TURN_COUNT && (
          <Button
            label={t('voice.addTurn')}
            icon={Plus}
            variant="plain"
            className="border border-dashed border-muted"
            onPress={() => dispatch(turnAdded())}
          />
        )}
        <View className="items-end">
          <LengthCounter
            length={getScriptLength(script)}
            limit={MAX_SCRIPT_LENGTH}
          />
        </View>
      </View>
    </ScriptScreen>
  );
}
