import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Card } from '../../../components/Card';
import { Overline } from '../../../components/Overline';
import { Text } from '../../../components/Text';
import { LeftToRightView } from '../../../direction/LeftToRightView';
import { formatDuration } from '../../../i18n/format-duration';
import type { ImportSource } from '../../../user-sounds/import-source';
import {
  COARSE_STEP_MS,
  FINE_STEP_MS,
  formatPreciseTime,
  getMaxStartMs,
  type ImportWindow,
} from '../../../user-sounds/import-window';
import { StepButton } from './StepButton';
import { WindowDetail } from './WindowDetail';
import { WindowSlider } from './WindowSlider';

interface WindowEditorProps {
  source: ImportSource;
  window: ImportWindow;
  windowPeaks: number[];
  positionMs: SharedValue<number>;
  previewButton: React.ReactNode;
  onMove(startMs: number): void;
}

export function WindowEditor({
  source,
  window,
  windowPeaks,
  positionMs,
  previewButton,
  onMove,
}: WindowEditorProps): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const maxStartMs = getMaxStartMs(source.durationMs);
  const isMovable = maxStartMs > 0;
  const start = formatPreciseTime(window.startMs, i18n.language);
  const end = isMovable
    ? formatPreciseTime(window.startMs + window.durationMs, i18n.language)
    : formatDuration(window.durationMs);
  const valueText = t('importSound.windowValue', { start, end });

  const renderStepButton = (stepMs: number): React.JSX.Element => (
    <StepButton
      key={stepMs}
      stepMs={stepMs}
      valueText={valueText}
      isDisabled={window.startMs === (stepMs < 0 ? 0 : maxStartMs)}
      onPress={() => onMove(window.startMs + stepMs)}
    />
  );

  return (
    <View className="grow justify-center pt-5">
      <Text
        variant="title"
        aria-label={valueText}
        maxFontSizeMultiplier={1.2}
        className="text-center tabular-nums"
      >
        {/* The isolate keeps the start on the left in a right-to-left language. */}
        {`\u2066${start} – ${end}\u2069`}
      </Text>
      <Text variant="detail" color="muted" className="text-center">
        {t(isMovable ? 'importSound.dragHint' : 'importSound.wholeFileHint')}
      </Text>
      {isMovable && (
        <>
          <WindowSlider
            source={source}
            window={window}
            valueText={valueText}
            onMove={onMove}
          />
          <LeftToRightView className="mt-1 flex-row items-center gap-1 px-4">
            {[-COARSE_STEP_MS, -FINE_STEP_MS].map(renderStepButton)}
            {previewButton}
            {[FINE_STEP_MS, COARSE_STEP_MS].map(renderStepButton)}
          </LeftToRightView>
        </>
      )}
      <Card className="mt-4 gap-2 px-4 py-3">
        {isMovable && (
          <Overline label={t('importSound.fineTune')} color="muted" />
        )}
        <WindowDetail
          peaks={windowPeaks}
          window={window}
          positionMs={positionMs}
          height={isMovable ? 40 : 104}
          onMove={onMove}
        />
        {!isMovable && <View className="items-center">{previewButton}</View>}
      </Card>
    </View>
  );
}
