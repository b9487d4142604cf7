import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette, type ColorToken } from '../theme/theme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({
  color = 'foreground',
  size = 'small',
}: SpinnerProps): React.JSX.Element {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette[color]}
      size={size}
    />
  );
}
