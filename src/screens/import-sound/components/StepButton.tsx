import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../theme/theme';
import { COARSE_STEP_MS } from '../../../user-sounds/import-window';

interface StepButtonProps {
  /** Negative for an earlier start. */
  stepMs: number;
  /** The window, which a screen reader repeats after each press. */
  valueText: string;
  isDisabled: boolean;
  onPress(): void;
}

/** The arrow follows the time axis, so it is never mirrored. */
export function StepButton({
  stepMs,
  valueText,
  isDisabled,
  onPress,
}: StepButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { foreground } = usePalette();
  const [EarlierIcon, LaterIcon] =
    Math.abs(stepMs) === COARSE_STEP_MS
      ? [ChevronsLeft, ChevronsRight]
      : [ChevronLeft, ChevronRight];
  const Arrow = stepMs < 0 ? EarlierIcon : LaterIcon;
  const seconds = Math.abs(stepMs) / 1000;
  return (
    <Pressable
      role="button"
      aria-label={t(
        stepMs < 0 ? 'importSound.moveEarlier' : 'importSound.moveLater',
        { seconds },
      )}
      accessibilityValue={{ text: valueText }}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 flex-1 items-center justify-center active:opacity-70 ${
        isDisabled ? 'opacity-40' : ''
      }`}
    >
      <Arrow size={22} color={foreground} />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {t('importSound.stepSeconds', { seconds })}
      </Text>
    </Pressable>
  );
}
