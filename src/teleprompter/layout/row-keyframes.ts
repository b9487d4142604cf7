import { MAX_BLOCK_LINE_COUNT, type Block, type Row } from './cue-timeline';

const INACTIVE_SCALE = 0.7;
const SCROLLING_BLOCK_GAP_RATIO = 0.16;
const STATIC_BLOCK_GAP_RATIO = 0.4;
const NEXT_OPACITY = 0.72;
const LATER_OPACITY = 0.45;
const SCROLLING_PREVIOUS_OPACITY = 0.38;
const STATIC_PREVIOUS_OPACITY = 0.5;

/** A row's appearance while one block is active. */
interface Keyframe {
  /** The distance of the row's center from the top of the teleprompter. */
  centerY: number;
  scale: number;
  opacity: number;
}

export interface AnimatedRow {
  row: Row;
  blockIndex: number;
  /** One for each block. */
  keyframes: Keyframe[];
}

export interface RowLayout {
  height: number;
  rows: AnimatedRow[];
}

/** Returns the distance from the top to the reading line, which fits one inactive row. */
export function getReadingLineTop(lineHeight: number): number {
  return lineHeight * (INACTIVE_SCALE + SCROLLING_BLOCK_GAP_RATIO);
}

/** Returns the height of the active block's lines and one inactive row on each side. */
export function getScrollingHeight(lineHeight: number): number {
  return 2 * getReadingLineTop(lineHeight) + MAX_BLOCK_LINE_COUNT * lineHeight;
}

function getScrollingOpacity(row: Row, blockDistance: number): number {
  if (blockDistance < 0) {
    // A countdown runs on above the line that has arrived.
    return row.type === 'countdown' ? 1 : SCROLLING_PREVIOUS_OPACITY;
  }
  return [1, NEXT_OPACITY][blockDistance] ?? LATER_OPACITY;
}

/** Returns each row's keyframe while the block at `activeIndex` is on the reading line. */
function createScrollingKeyframes(
  blocks: Block[],
  activeIndex: number,
  lineHeight: number,
): Keyframe[] {
  const gap = lineHeight * SCROLLING_BLOCK_GAP_RATIO;
  const previousHeight = blocks
    .slice(0, activeIndex)
    .reduce(
      (sum, { rows }) => sum + rows.length * lineHeight * INACTIVE_SCALE + gap,
      0,
    );
  let bottom = getReadingLineTop(lineHeight) - previousHeight - gap;
  return blocks.flatMap(({ rows }, blockIndex) => {
    const scale = blockIndex === activeIndex ? 1 : INACTIVE_SCALE;
    bottom += gap;
    return rows.map(row => {
      bottom += lineHeight * scale;
      const centerY = bottom - (lineHeight * scale) / 2;
      const isInView =
        centerY > 0 && bottom < getScrollingHeight(lineHeight) + 1;
      const opacity = getScrollingOpacity(row, blockIndex - activeIndex);
      return { centerY, scale, opacity: isInView ? opacity : 0 };
    });
  });
}

function listRows(blocks: Block[]): Omit<AnimatedRow, 'keyframes'>[] {
  return blocks.flatMap(({ rows }, blockIndex) =>
    rows.map(row => ({ row, blockIndex })),
  );
}

/** Keeps the active block on the reading line, at full size. */
export function layoutScrollingRows(
  blocks: Block[],
  lineHeight: number,
): RowLayout {
  const keyframesByBlock = blocks.map((_, activeIndex) =>
    createScrollingKeyframes(blocks, activeIndex, lineHeight),
  );
  return {
    height: getScrollingHeight(lineHeight),
    rows: listRows(blocks).map((item, rowIndex) => ({
      ...item,
      keyframes: keyframesByBlock.map(keyframes => keyframes[rowIndex]),
    })),
  };
}

/** Shows every row at a fixed position; only the opacity follows the active block. */
export function layoutStaticRows(
  blocks: Block[],
  lineHeight: number,
): RowLayout {
  const gap = lineHeight * STATIC_BLOCK_GAP_RATIO;
  const rows = listRows(blocks).map(({ row, blockIndex }, rowIndex) => ({
    row,
    blockIndex,
    keyframes: blocks.map((_, activeIndex) => ({
      centerY: (rowIndex + 0.5) * lineHeight + blockIndex * gap,
      scale: 1,
      opacity: [STATIC_PREVIOUS_OPACITY, 1, NEXT_OPACITY][
        1 + Math.sign(blockIndex - activeIndex)
      ],
    })),
  }));
  const gapCount = Math.max(0, blocks.length - 1);
  return { height: rows.length * lineHeight + gapCount * gap, rows };
}
