import React from 'react';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { usePalette } from '../../../theme/theme';

/** From an opacity of 0.56 up, white text has a contrast of 4.5 over a white wall. */
const SETUP_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.08, opacity: 0.05 },
  { offset: 0.22, opacity: 0.42 },
  { offset: 0.29, opacity: 0.57 },
  { offset: 1, opacity: 0.74 },
];

/** A take's controls have their own backgrounds. */
const TAKE_STOPS = [
  { offset: 0.2, opacity: 0 },
  { offset: 1, opacity: 0.5 },
];

interface ControlsScrimProps {
  isTakeActive: boolean;
}

/** Darkens the bottom of the camera image, behind the controls. */
export function ControlsScrim({
  isTakeActive,
}: ControlsScrimProps): React.JSX.Element {
  const color = usePalette().scrim;
  const stops = isTakeActive ? TAKE_STOPS : SETUP_STOPS;
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0 h-[330px]">
      <Gradient stops={stops.map(stop => ({ ...stop, color }))} />
    </View>
  );
}
