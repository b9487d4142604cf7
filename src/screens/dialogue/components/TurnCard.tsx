import React from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { SpeakerBadge } from '../../../teleprompter/components/SpeakerBadge';
import { MoodChips } from '../../../voice/components/MoodChips';
import { TurnField } from '../../../voice/components/TurnField';
import {
  getSpeaker,
  MIN_DIALOGUE_TURN_COUNT,
  type Turn,
} from '../../../voice/script';
import { OptionPicker } from './OptionPicker';
import { RemoveTurnButton } from './RemoveTurnButton';

const FIELD_STYLE: TextStyle = { fontWeight: '600', marginBottom: 6 };

interface TurnCardProps {
  turn: Turn;
  turnIndex: number;
  canRemove: boolean;
  onChange(changes: Partial<Turn>): void;
  onRemove(): void;
}

export function TurnCard({
  turn,
  turnIndex,
  canRemove,
  onChange,
  onRemove,
}: TurnCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const speaker = getSpeaker(turnIndex);
  const number = turnIndex + 1;
  const mood = t(`voice.moods.${turn.moodId}`);
  return (
    <Card
      className={`flex-row gap-2.5 pb-2.5 pe-2 ps-3.5 pt-3.5 ${
        speaker === 'A' ? 'me-8' : 'ms-8'
      }`}
    >
      <SpeakerBadge speaker={speaker} size={22} />
      <View className="flex-1">
        <TurnField
          label={t('voice.turnLabel', { number, speaker })}
          placeholder={t(
            turnIndex === 0
              ? 'voice.firstTurnPlaceholder'
              : 'voice.replyPlaceholder',
          )}
          turn={turn}
          turnIndex={turnIndex}
          autoFocus={turnIndex >= MIN_DIALOGUE_TURN_COUNT && turn.text === ''}
          onChangeText={text => onChange({ text })}
          style={FIELD_STYLE}
        />
        <View className="flex-row items-center justify-between gap-2">
          <OptionPicker
            label={t('voice.turnMood', { number, mood })}
            sheetTitle={t('voice.mood')}
            className="min-h-11 shrink rounded-full bg-control"
            Options={MoodChips}
            selectedId={turn.moodId}
            onSelect={moodId => onChange({ moodId })}
          >
            <Text variant="label" className="shrink">
              {mood}
            </Text>
          </OptionPicker>
          {canRemove && (
            <RemoveTurnButton turn={turn} number={number} onRemove={onRemove} />
          )}
        </View>
      </View>
    </Card>
  );
}
