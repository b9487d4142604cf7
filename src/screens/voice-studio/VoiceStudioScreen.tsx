import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SectionLabel } from '../../components/SectionLabel';
import { MoodChips } from '../../voice/components/MoodChips';
import { ScriptScreen } from '../../voice/components/ScriptScreen';
import { VoiceGrid } from '../../voice/components/VoiceGrid';
import type { Turn } from '../../voice/script';
import {
  selectScript,
  turnEdited,
  voiceSelected,
  type ScriptsRootState,
} from '../../voice/scripts-slice';
import { LineCard } from './components/LineCard';

const kind = 'ai_line';

export function VoiceStudioScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const script = useSelector((state: ScriptsRootState) =>
    selectScript(state, kind),
  );
  const [turn] = script.turns;

  function editTurn(changes: Partial<Turn>): void {
    dispatch(turnEdited({ kind, turnIndex: 0, changes }));
  }

  return (
    <ScriptScreen title={t('voice.studioTitle')} script={script}>
      <LineCard turn={turn} onChangeText={text => editTurn({ text })} />
      <SectionLabel label={t('voice.voice')} />
      <VoiceGrid
        selectedId={script.voices.A}
        onSelect={voiceId =>
          dispatch(voiceSelected({ kind, speaker: 'A', voiceId }))
        }
      />
      <SectionLabel label={t('voice.mood')} />
      <MoodChips
        selectedId={turn.moodId}
        onSelect={moodId => editTurn({ moodId })}
      />
    </ScriptScreen>
  );
}
