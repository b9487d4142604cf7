import React, { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { Waveform } from '../../../components/Waveform';
import type { ImportWindow } from '../../../user-sounds/import-window';
import { createHorizontalPan } from '../create-horizontal-pan';

interface WindowDetailProps {
  peaks: number[];
  window: ImportWindow;
  positionMs: SharedValue<number>;
  height: number;
  onMove(startMs: number): void;
}

/** The window at full width. Its waveform follows a drag, which moves the window finely. */
export function WindowDetail({
  peaks,
  window,
  positionMs,
  height,
  onMove,
}: WindowDetailProps): React.JSX.Element {
  const [width, setWidth] = useState(1);
  const dragStartMsRef = useRef(0);
  const pan = createHorizontalPan()
    .onBegin(() => {
      dragStartMsRef.current = window.startMs;
    })
    .onUpdate(({ translationX }) =>
      onMove(
        dragStartMsRef.current - (translationX / width) * window.durationMs,
      ),
    );
  return (
    <GestureDetector gesture={pan}>
      <View
        testID="window-detail"
        collapsable={false}
        className="py-1.5"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Waveform
          peaks={peaks}
          height={height}
          positionMs={positionMs}
          durationMs={window.durationMs}
          playedColor="primary-text"
          hasPlayhead
        />
      </View>
    </GestureDetector>
  );
}
