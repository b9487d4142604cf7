import React from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { GRADIENTS } from '../theme/gradients';
import { usePalette } from '../theme/theme';
import { Gradient } from './Gradient';

const VIEW_BOX_SIZE = 96;
const [START_COLOR, END_COLOR] = GRADIENTS.brand;

/** The bars of assets/logo.svg. */
const BARS = [
  { x: 10, upperHeight: 5, lowerHeight: 5 },
  { x: 21, upperHeight: 14, lowerHeight: 13 },
  { x: 32, upperHeight: 22, lowerHeight: 19 },
  { x: 44, upperHeight: 15, lowerHeight: 22 },
  { x: 56, upperHeight: 22, lowerHeight: 19 },
  { x: 67, upperHeight: 14, lowerHeight: 13 },
  { x: 78, upperHeight: 5, lowerHeight: 5 },
].flatMap(({ x, upperHeight, lowerHeight }) => [
  { x, y: 46 - upperHeight, height: upperHeight },
  { x, y: 50, height: lowerHeight },
]);

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): React.JSX.Element {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    >
      <Gradient
        direction="diagonal"
        stops={[
          { offset: 0, color: START_COLOR },
          { offset: 1, color: END_COLOR },
        ]}
      />
      <View>
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        >
          {BARS.map(bar => (
            <Rect
              key={`${bar.x},${bar.y}`}
              {...bar}
              width={8}
              rx={Math.min(4, bar.height / 2)}
              fill={palette.white}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
