import React from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import type { ColorMatrix } from '../services/color-matrix';
import { transformColor } from './color-matrix';

/** Skin, shadows, highlights, and warm and cool hues, so that every look differs visibly. */
const SAMPLE_COLORS = {
  wall: [88, 110, 190],
  light: [226, 128, 142],
  hair: [48, 30, 38],
  neck: [190, 128, 92],
  skin: [222, 160, 120],
  lips: [160, 48, 66],
  shirt: [240, 200, 84],
} as const;

interface SamplePortraitProps {
  colorMatrix: ColorMatrix;
}

/** Shows a look where there is no frame to apply it to. It fills its parent. */
export function SamplePortrait({
  colorMatrix,
}: SamplePortraitProps): React.JSX.Element {
  const getColor = (name: keyof typeof SAMPLE_COLORS): string =>
    transformColor(colorMatrix, SAMPLE_COLORS[name]);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 48 48">
      <Rect width={48} height={48} fill={getColor('wall')} />
      <Circle cx={44} cy={12} r={24} fill={getColor('light')} />
      <Ellipse cx={24} cy={22} rx={13} ry={13.5} fill={getColor('hair')} />
      <Ellipse cx={24} cy={51} rx={18} ry={12} fill={getColor('shirt')} />
      <Rect
        x={20.5}
        y={30}
        width={7}
        height={12.5}
        rx={3.5}
        fill={getColor('neck')}
      />
      <Ellipse cx={24} cy={25} rx={9.5} ry={11} fill={getColor('skin')} />
      <Path
        d="M13 24C12 8 36 8 35 23C29 23 24 21 21 17.5C20 21 17 23 13 24Z"
        fill={getColor('hair')}
      />
      <Circle cx={20.3} cy={25.5} r={1.1} fill={getColor('hair')} />
      <Circle cx={27.7} cy={25.5} r={1.1} fill={getColor('hair')} />
      <Path
        d="M20.8 29.6H27.2A3.2 3.2 0 0 1 20.8 29.6Z"
        fill={getColor('lips')}
      />
    </Svg>
  );
}
