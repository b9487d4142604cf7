import React from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';

interface LengthCounterProps {
  length: number;
  limit: number;
}

export function LengthCounter({
  length,
  limit,
}: LengthCounterProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Text variant="detail" color={length > limit ? 'destructive' : 'muted'}>
      {t('voice.characterCount', { length, limit })}
    </Text>
  );
}
