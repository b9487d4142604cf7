import Lightbulb from 'lucide-react-native/icons/lightbulb';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextStyle } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useProGate } from '../../../billing/use-pro-gate';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { selectIsOnline } from '../../../lifecycle/lifecycle-slice';
import { LengthCounter } from '../../../voice/components/LengthCounter';
import { TurnField } from '../../../voice/components/TurnField';
import { ideasRequested } from '../../../voice/ideas-slice';
import {
  getTurnLength,
  MAX_TURN_LENGTH,
  type Turn,
} from '../../../voice/script';
import { IdeasSheet } from './IdeasSheet';

const FIELD_STYLE: TextStyle = {
  minHeight: 88,
  marginBottom: 8,
  fontFamily: 'Bricolage Grotesque',
  fontWeight: '700',
  fontSize: 20,
};

interface LineCardProps {
  turn: Turn;
  onChangeText(text: string): void;
}

export function LineCard({
  turn,
  onChangeText,
}: LineCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runWithPro = useProGate();
  const isOnline = useSelector(selectIsOnline);
  const [isIdeasOpen, setIsIdeasOpen] = useState(false);
  const length = getTurnLength(turn);

  function openIdeas(): void {
    Keyboard.dismiss();
    dispatch(ideasRequested());
    setIsIdeasOpen(true);
  }

  return (
    <Card className="p-4">
      <TurnField
        label={t('voice.lineLabel')}
        placeholder={t('voice.linePlaceholder')}
        turn={turn}
        turnIndex={0}
        onChangeText={onChangeText}
        style={FIELD_STYLE}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          label={t('voice.ideas')}
          icon={Lightbulb}
          variant="secondary"
          size="small"
          isDisabled={!isOnline}
          onPress={() => runWithPro(openIdeas)}
        />
        <LengthCounter length={length} limit={MAX_TURN_LENGTH} />
      </View>
      <IdeasSheet
        isOpen={isIdeasOpen}
        hasText={length > 0}
        onClose={() => setIsIdeasOpen(false)}
        onSelect={onChangeText}
      />
    </Card>
  );
}
