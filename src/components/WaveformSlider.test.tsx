import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { advanceTime } from '../../test/launch-app';
import { i18n } from '../i18n/i18n';
import { WaveformSlider } from './WaveformSlider';

it.each([
  ['increment', 2400, 3000],
  ['increment', 6100, 6500],
  ['decrement', 2400, 1000],
  ['decrement', 0, 0],
])(
  'on a screen reader’s %s at %d ms, seeks to %d ms',
  async (actionName, positionMs, expectedMs) => {
    const onSeek = jest.fn();
    render(
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <WaveformSlider
            peaks={[0.5, 1]}
            positionMs={makeMutable(positionMs)}
            durationMs={6500}
            onSeek={onSeek}
          />
        </GestureHandlerRootView>
      </I18nextProvider>,
    );
    await advanceTime(100);
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    expect(onSeek).toHaveBeenCalledWith(expectedMs);
  },
);
