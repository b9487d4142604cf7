import type { ColorMatrix } from '../services/color-matrix';
import {
  blendWithIdentity,
  createColorMatrix,
  type ColorGrade,
} from './color-matrix';

export const LOOK_IDS = [
  'none',
  'vivid',
  'warm',
  'mono',
  'retro',
  'pop',
  'dreamy',
  'cool',
  'noir',
] as const;

export type LookId = (typeof LOOK_IDS)[number];

export const MAX_LOOK_INTENSITY = 100;

const GRADES: Record<LookId, ColorGrade> = {
  none: {},
  vivid: { saturation: 1.35, contrast: 1.1 },
  warm: {
    saturation: 1.05,
    blackPoint: [0.05, 0.02, 0],
    whitePoint: [1.08, 1, 0.82],
  },
  mono: { saturation: 0, contrast: 1.05, whitePoint: [1.04, 1.04, 1.04] },
  retro: {
    saturation: 0.55,
    blackPoint: [0.12, 0.11, 0.08],
    whitePoint: [1, 0.93, 0.74],
  },
  pop: {
    saturation: 1.55,
    contrast: 1.15,
    blackPoint: [0.04, 0, 0.18],
    whitePoint: [1.08, 0.95, 1.02],
  },
  dreamy: {
    saturation: 0.85,
    blackPoint: [0.2, 0.14, 0.27],
    whitePoint: [1.06, 1, 1.06],
  },
  cool: {
    saturation: 0.9,
    contrast: 1.05,
    blackPoint: [0, 0.04, 0.09],
    whitePoint: [0.88, 1, 1.12],
  },
  noir: { saturation: 0, contrast: 1.55, whitePoint: [0.95, 0.96, 1] },
};

/** `intensity` runs from 0, the original colors, to 100. */
export function getLookMatrix(
  lookId: LookId,
  intensity = MAX_LOOK_INTENSITY,
): ColorMatrix {
  return blendWithIdentity(
    createColorMatrix(GRADES[lookId]),
    intensity / MAX_LOOK_INTENSITY,
  );
}
