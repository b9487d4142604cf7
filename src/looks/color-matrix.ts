import type { ColorMatrix } from '../services/color-matrix';

type Rgb = readonly [number, number, number];

/** A color adjustment, applied in the order of its fields. */
export interface ColorGrade {
  /** 0 is grayscale; 1 keeps the colors. */
  saturation?: number;
  /** Scales each channel around middle gray. */
  contrast?: number;
  /** The output color for black. */
  blackPoint?: Rgb;
  /** The output color for white; a channel above 1 brightens and clips. */
  whitePoint?: Rgb;
}

/** BT.709 luma coefficients. */
const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
const CHANNEL_INDEXES = [0, 1, 2];
const COLUMN_COUNT = 4;

export const IDENTITY_MATRIX: ColorMatrix = [
  1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0,
];

export function createColorMatrix({
  saturation = 1,
  contrast = 1,
  blackPoint = [0, 0, 0],
  whitePoint = [1, 1, 1],
}: ColorGrade): ColorMatrix {
  return CHANNEL_INDEXES.flatMap(row => {
    const range = whitePoint[row] - blackPoint[row];
    const weights = LUMA_WEIGHTS.map(
      (luma, column) =>
        (1 - saturation) * luma + (column === row ? saturation : 0),
    );
    return [
      ...weights.map(weight => weight * contrast * range),
      blackPoint[row] + ((1 - contrast) / 2) * range,
    ];
  });
}

/** Interpolates linearly from the identity (`fraction` 0) to `matrix` (1). */
export function blendWithIdentity(
  matrix: ColorMatrix,
  fraction: number,
): ColorMatrix {
  return IDENTITY_MATRIX.map(
    (identityValue, index) =>
      identityValue + (matrix[index] - identityValue) * fraction,
  );
}

function getRows(matrix: ColorMatrix): number[][] {
  return CHANNEL_INDEXES.map(row =>
    matrix.slice(row * COLUMN_COUNT, (row + 1) * COLUMN_COUNT),
  );
}

/** Applies `matrix` to a color with channels in 0..255, and returns a CSS color. */
export function transformColor(
  matrix: ColorMatrix,
  [red, green, blue]: Rgb,
): string {
  const channels = getRows(matrix)
    .map(row => row[0] * red + row[1] * green + row[2] * blue + row[3] * 255)
    .map(channel => Math.round(Math.min(Math.max(channel, 0), 255)));
  return `rgb(${channels.join(', ')})`;
}

/** Expands the 3×4 matrix to the 4×5 `values` of an SVG `feColorMatrix`. */
export function formatSvgMatrix(matrix: ColorMatrix): string {
  const colorRows = getRows(matrix).flatMap(([red, green, blue, bias]) => [
    red,
    green,
    blue,
    0,
    bias,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0].join(' ');
}
