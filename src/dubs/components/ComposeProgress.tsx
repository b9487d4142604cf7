import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/theme';
import { useComposePercent } from '../dub-hooks';

const RING = { cx: 12, cy: 12, r: 10.5, fill: 'none', strokeWidth: 2.5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const SIZES = {
  large: {
    ringSize: 28,
    variant: 'heading',
    className: 'flex-row gap-2.5 rounded-full bg-scrim/70 py-3 pe-5 ps-4',
  },
  regular: { ringSize: 28, variant: 'label', className: 'gap-1' },
  small: {
    ringSize: 16,
    variant: 'caption',
    className: 'flex-row gap-1.5 rounded-full bg-scrim/70 px-2.5 py-1.5',
  },
} as const;

interface ComposeProgressProps {
  dubId: string;
  size: keyof typeof SIZES;
}

export function ComposeProgress({
  dubId,
  size,
}: ComposeProgressProps): React.JSX.Element {
  const { t } = useTranslation();
  const { white } = usePalette();
  const percent = useComposePercent(dubId);
  const { ringSize, variant, className } = SIZES[size];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('dubs.composing')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`items-center ${className}`}
    >
      <Svg width={ringSize} height={ringSize} viewBox="0 0 24 24">
        <Circle {...RING} stroke={white} strokeOpacity={0.3} />
        <Circle
          {...RING}
          stroke={white}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform="rotate(-90 12 12)"
        />
      </Svg>
      <Text variant={variant} color="white" maxFontSizeMultiplier={1.3}>
        {t('dubs.percent', { percent })}
      </Text>
    </View>
  );
}
