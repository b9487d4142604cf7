import React from 'react';
import { View, type ViewProps } from 'react-native';
import type { GradientColors } from '../theme/gradients';
import { Gradient } from './Gradient';

interface GradientSurfaceProps extends ViewProps {
  colors: GradientColors;
}

/** A view on a diagonal gradient, with a highlight in its top corner. */
export function GradientSurface({
  colors: [startColor, endColor],
  className = '',
  children,
  ...props
}: GradientSurfaceProps): React.JSX.Element {
  return (
    <View className={`overflow-hidden ${className}`} {...props}>
      <Gradient
        direction="diagonal"
        stops={[
          { offset: 0, color: startColor },
          { offset: 1, color: endColor },
        ]}
      />
      <View className="pointer-events-none absolute inset-0 items-end">
        <View className="-me-[28%] -mt-[36%] aspect-square w-[80%] rounded-full bg-white/10" />
      </View>
      {children}
    </View>
  );
}
