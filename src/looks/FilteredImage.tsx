import React, { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, FeColorMatrix, Filter, Image } from 'react-native-svg';
import type { ColorMatrix } from '../services/color-matrix';
import { formatSvgMatrix } from './color-matrix';

interface FilteredImageProps {
  uri: string;
  colorMatrix: ColorMatrix;
  resizeMode?: 'contain' | 'cover';
}

/** A still image through a color matrix. It fills its parent. */
export function FilteredImage({
  uri,
  colorMatrix,
  resizeMode = 'cover',
}: FilteredImageProps): React.JSX.Element {
  const filterId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Filter id={filterId} x="0%" y="0%" width="100%" height="100%">
            <FeColorMatrix
              type="matrix"
              values={formatSvgMatrix(colorMatrix)}
            />
          </Filter>
        </Defs>
        <Image
          href={{ uri }}
          width="100%"
          height="100%"
          preserveAspectRatio={
            resizeMode === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'
          }
          filter={`url(#${filterId})`}
        />
      </Svg>
    </View>
  );
}
