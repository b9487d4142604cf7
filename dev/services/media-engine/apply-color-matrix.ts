import type { ColorMatrix } from '../../../src/services/color-matrix';

export function isIdentityMatrix(matrix: ColorMatrix): boolean {
  // The diagonal of a row-major 3×4 matrix is at the indexes 0, 5 and 10.
  return matrix.every((value, index) => value === (index % 5 === 0 ? 1 : 0));
}

export function applyColorMatrix(
  context: OffscreenCanvasRenderingContext2D,
  matrix: ColorMatrix,
): void {
  if (isIdentityMatrix(matrix)) {
    return;
  }
  const [rr, rg, rb, rBias, gr, gg, gb, gBias, br, bg, bb, bBias] = matrix;
  const image = context.getImageData(
    0,
    0,
    context.canvas.width,
    context.canvas.height,
  );
  const pixels = image.data;
  for (let index = 0; index < pixels.length; index += 4) {
    const red = pixels[index];
    const green = pixels[index + 1];
    const blue = pixels[index + 2];
    pixels[index] = rr * red + rg * green + rb * blue + 255 * rBias;
    pixels[index + 1] = gr * red + gg * green + gb * blue + 255 * gBias;
    pixels[index + 2] = br * red + bg * green + bb * blue + 255 * bBias;
  }
  context.putImageData(image, 0, 0);
}
