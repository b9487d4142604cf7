import { formatSvgMatrix, transformColor } from './color-matrix';
import { getLookMatrix, LOOK_IDS } from './looks';

const SKIN_COLOR = [200, 150, 100] as const;

it('keeps the original colors with None', () => {
  expect(getLookMatrix('none')).toEqual([1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0]);
});

it.each([
  [0, 'rgb(200, 150, 100)'],
  [50, 'rgb(182, 157, 132)'],
  [100, 'rgb(165, 165, 165)'],
])('blends Mono linearly at intensity %i', (intensity, expectedColor) => {
  expect(transformColor(getLookMatrix('mono', intensity), SKIN_COLOR)).toBe(
    expectedColor,
  );
});

it('gives skin a different color in each of the nine looks', () => {
  const colors = LOOK_IDS.map(lookId =>
    transformColor(getLookMatrix(lookId), SKIN_COLOR),
  );

  expect(new Set(colors).size).toBe(9);
});

it('puts the bias in the fifth column of an SVG matrix and keeps alpha', () => {
  expect(formatSvgMatrix([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])).toBe(
    '1 2 3 0 4 5 6 7 0 8 9 10 11 0 12 0 0 0 1 0',
  );
});
