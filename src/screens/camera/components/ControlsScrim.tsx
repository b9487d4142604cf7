import React from 'react';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { usePalette } from '../../../theme/theme';

/** Darkens the camera image behind its parent, down to the screen's edge. */
export function ControlsScrim(): React.JSX.Element {
  const color = usePalette().scrim;
  return (
    <View className="pointer-events-none absolute inset-x-0 -bottom-16 -top-24">
      <Gradient
        stops={[
          { offset: 0, color, opacity: 0 },
          { offset: 0.06, color, opacity: 0.08 },
          { offset: 0.18, color, opacity: 0.46 },
          { offset: 0.25, color, opacity: 0.57 },
          { offset: 1, color, opacity: 0.78 },
        ]}
      />
    </View>
  );
}
