import React from 'react';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { usePalette } from '../../../theme/theme';

/** From 0.56 up, white text has a contrast of 4.5 over a white wall. */
const OPACITY_BY_OFFSET = [
  [0, 0],
  [0.08, 0.05],
  [0.24, 0.42],
  [0.32, 0.56],
  [1, 0.74],
];

interface ControlsScrimProps {
  isTall: boolean;
}

/** Darkens the bottom of the camera image, behind the controls. */
export function ControlsScrim({
  isTall,
}: ControlsScrimProps): React.JSX.Element {
  const color = usePalette().scrim;
  return (
    <View
      className={`pointer-events-none absolute inset-x-0 bottom-0 ${
        isTall ? 'h-[330px]' : 'h-48 opacity-50'
      }`}
    >
      <Gradient
        stops={OPACITY_BY_OFFSET.map(([offset, opacity]) => ({
          offset,
          color,
          opacity,
        }))}
      />
    </View>
  );
}
