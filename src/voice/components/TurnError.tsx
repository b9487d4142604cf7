import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { selectGeneration } from '../generation-slice';
import { getTurnLength, MAX_TURN_LENGTH, type Turn } from '../script';

interface TurnErrorProps {
  turn: Turn;
  turnIndex: number;
}

export function TurnError({
  turn,
  turnIndex,
}: TurnErrorProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const generation = useSelector(selectGeneration);
  const excessLength = getTurnLength(turn) - MAX_TURN_LENGTH;
  const hasNothingToSay =
    generation.status === 'nothing_to_say' &&
    generation.turnIndex === turnIndex;
  if (excessLength <= 0 && !hasNothingToSay) {
    return null;
  }
  return (
    <Text role="alert" variant="label" color="destructive" className="mb-2">
      {hasNothingToSay
        ? t('voice.nothingToSay')
        : t('voice.tooLong', { count: excessLength })}
    </Text>
  );
}
