import { blendColors, getContrastRatio } from '../../test/contrast';
import { SURFACES } from '../components/surface-variants';
import { TEXT_SAFE_GRADIENTS } from './gradients';
import palettes from './palettes.json';

const WHITE = '#FFFFFF';
const TEXT_TOKENS = [
  'foreground',
  'muted',
  'primary-text',
  'pro',
  'destructive',
  'speaker-a',
  'speaker-b',
];
const OPAQUE_SURFACES = Object.values(SURFACES).filter(
  ({ backgroundClass }) => !/transparent|\//.test(backgroundClass),
);

it('measures gray #767676 on white as 4.54', () => {
  expect(getContrastRatio('#767676', WHITE)).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  describe.each(['background', 'card', 'control'])('on %s', surfaceToken => {
    it.each(TEXT_TOKENS)('keeps %s text legible', textToken => {
      expect(
        getContrastRatio(palette[textToken], palette[surfaceToken]),
      ).toBeGreaterThanOrEqual(4.5);
    });
  });

  it.each(OPAQUE_SURFACES)(
    'keeps a label on $backgroundClass legible',
    ({ backgroundClass, contentColor }) => {
      const fillColor = palette[backgroundClass.replace('bg-', '')];
      expect(
        getContrastRatio(palette[contentColor], fillColor),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it('keeps a label on the overlay surface legible over a white picture', () => {
  const opacity = Number(SURFACES.overlay.backgroundClass.split('/')[1]) / 100;
  const fillColor = blendColors(WHITE, palettes.dark.scrim, opacity);
  expect(getContrastRatio(WHITE, fillColor)).toBeGreaterThanOrEqual(4.5);
});

it.each(Object.entries(TEXT_SAFE_GRADIENTS))(
  'keeps white text legible along the %s gradient, under its 10%% highlight',
  (_name, [startColor, endColor]) => {
    const ratios = [0, 0.25, 0.5, 0.75, 1]
      .map(offset => blendColors(startColor, endColor, offset))
      .map(color => getContrastRatio(WHITE, blendColors(color, WHITE, 0.1)));
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
