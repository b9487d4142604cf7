import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { Text } from '../../../components/Text';
import type { TakeControls } from '../../../recording/use-take';
import { useBackPress } from '../hooks/use-back-press';
import { Countdown } from './Countdown';
import { Pill } from './Pill';
import { StopButton } from './StopButton';
import { TimeLabel } from './TimeLabel';

interface TakeOverlayProps {
  take: TakeControls;
  soundDurationMs: number;
  speed: number;
}

/** What shows during a take. It has no settings, so they cannot change. */
export function TakeOverlay({
  take: { state, playback, canStop, stop },
  soundDurationMs,
  speed,
}: TakeOverlayProps): React.JSX.Element {
  const { t } = useTranslation();
  useBackPress(stop);
  // The previous take's notice would cover the reading line.
  useEffect(() => Toast.hide(), []);

  if (state.phase === 'countdown') {
    return (
      <>
        <View className="flex-1 items-center justify-center pb-16">
          <Countdown remainingSeconds={state.remainingSeconds} />
        </View>
        <View className="h-[84px] items-center justify-center">
          <Pressable
            role="button"
            disabled={!canStop}
            onPress={stop}
            className="min-h-[54px] justify-center rounded-full bg-scrim/60 px-8 active:opacity-70"
          >
            <Text variant="strong">{t('common.cancel')}</Text>
          </Pressable>
        </View>
      </>
    );
  }
  return (
    <View className="flex-1 items-center justify-end gap-3">
      {state.phase === 'recording' ? (
        <TimeLabel
          positionMs={playback.positionMs}
          soundDurationMs={soundDurationMs}
          speed={speed}
        />
      ) : (
        <Pill
          role="status"
          label={t(
            state.phase === 'starting' ? 'camera.starting' : 'camera.finishing',
          )}
        />
      )}
      <StopButton
        positionMs={playback.positionMs}
        durationMs={soundDurationMs}
        isComplete={state.phase === 'finishing'}
        isDisabled={!canStop}
        onPress={stop}
      />
    </View>
  );
}
