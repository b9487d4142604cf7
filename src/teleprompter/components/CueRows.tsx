import React, { useMemo } from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { Block } from '../layout/cue-timeline';
import { layoutScrollingRows, layoutStaticRows } from '../layout/row-keyframes';
import type { Typography } from '../typography';
import { useScrollPosition } from '../use-scroll-position';
import { CountdownDots } from './CountdownDots';
import { CueLine } from './CueLine';
import { RowContainer } from './RowContainer';

interface CueRowsProps {
  blocks: Block[];
  typography: Typography;
  width: number;
  isScrolling: boolean;
  showsLeadIn: boolean;
  positionMs: SharedValue<number>;
}

/** Mounts every row once; from then on, only the UI thread changes them. */
export function CueRows({
  blocks,
  typography,
  width,
  isScrolling,
  showsLeadIn,
  positionMs,
}: CueRowsProps): React.JSX.Element {
  const { fontSize, lineHeight } = typography;
  const { height, rows, arrivalTimesMs } = useMemo(() => {
    const layoutRows = isScrolling ? layoutScrollingRows : layoutStaticRows;
    return {
      ...layoutRows(blocks, lineHeight),
      arrivalTimesMs: blocks.map(block => block.arrivalMs),
    };
  }, [blocks, isScrolling, lineHeight]);
  const { blockPosition, opacity } = useScrollPosition(
    arrivalTimesMs,
    positionMs,
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[{ height }, fadeStyle]}>
      {rows.map(({ row, blockIndex, keyframes }, rowIndex) => (
        <RowContainer
          key={rowIndex}
          keyframes={keyframes}
          height={lineHeight}
          blockPosition={blockPosition}
        >
          {row.type === 'line' ? (
            <CueLine
              line={row}
              typography={typography}
              maxWidth={width}
              isCentered={isScrolling}
              blockIndex={blockIndex}
              blockPosition={blockPosition}
              positionMs={positionMs}
            />
          ) : (
            <CountdownDots
              countdown={row}
              fontSize={fontSize}
              isHiddenWhenIdle={rowIndex === 0 && !showsLeadIn}
              positionMs={positionMs}
            />
          )}
        </RowContainer>
      ))}
    </Animated.View>
  );
}
