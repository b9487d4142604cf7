/**
 * A row-major 3×4 affine matrix on gamma-encoded RGB in 0..1:
 * `[rr, rg, rb, rBias, gr, gg, gb, gBias, br, bg, bb, bBias]`.
 */
export type ColorMatrix = readonly number[];
