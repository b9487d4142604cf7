import type {
  PlaywrightTestOptions,
  Project,
  ViewportSize,
} from '@playwright/test';
import type { SwitchValue } from '../../dev/switches';
import type { TestOptions } from './test';

export interface Appearance {
  viewport: ViewportSize;
  colorScheme: 'dark' | 'light';
  insets: SwitchValue<'insets'>;
  language: SwitchValue<'language'>;
}

export interface ScreenshotVariant extends Appearance {
  name: string;
  /** Limits the variant to these screenshots. */
  screenshotNames?: string[];
}

/**
 * Tags a scenario whose state passes by itself, such as a countdown or a toast.
 * It runs once per variant; any other scenario captures all variants in one run.
 */
export const TRANSIENT = { tag: '@transient' };

const MAIN_SCREENSHOT_NAMES = [
  'onboarding',
  'home',
  'library',
  'sound-detail',
  'camera-ready',
  'camera-recording',
  'result',
  'my-dubs',
  'my-sounds',
  'voice-studio-empty',
  'settings',
  'paywall',
];

export const DEFAULT_APPEARANCE: Appearance = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  insets: 'notch',
  language: 'en',
};

const VARIANTS: ScreenshotVariant[] = (
  [
    { name: 'dark' },
    { name: 'light', colorScheme: 'light' },
    {
      name: 'ja',
      language: 'ja',
      colorScheme: 'light',
      screenshotNames: MAIN_SCREENSHOT_NAMES,
    },
    { name: 'hi', language: 'hi', screenshotNames: MAIN_SCREENSHOT_NAMES },
    { name: 'ar', language: 'ar', viewport: { width: 430, height: 932 } },
    {
      name: 'de',
      language: 'de',
      viewport: { width: 320, height: 568 },
      insets: 'status-bar',
    },
  ] satisfies Partial<ScreenshotVariant>[]
).map(variant => ({ ...DEFAULT_APPEARANCE, ...variant }));

/** A variant that SCREENSHOT_VARIANTS names, as in `ar,ja`, captures every screenshot. */
function selectVariants(): ScreenshotVariant[] {
  const names = process.env.SCREENSHOT_VARIANTS?.split(',');
  return (
    names?.map(name => {
      const variant = VARIANTS.find(candidate => candidate.name === name);
      if (!variant) {
        throw new Error(`SCREENSHOT_VARIANTS has an unknown name: "${name}".`);
      }
      return { ...variant, screenshotNames: undefined };
    }) ?? VARIANTS
  );
}

function createProject(
  name: string,
  appearance: Appearance,
  screenshotVariants: ScreenshotVariant[],
): Project<PlaywrightTestOptions & TestOptions> {
  const { viewport, colorScheme, insets } = appearance;
  return {
    name,
    testDir: 'e2e/screenshots',
    testMatch: '*.ts',
    timeout: 900_000,
    use: {
      viewport,
      colorScheme,
      defaultSwitches: { insets },
      scenarioAppearance: { ...appearance, language: 'en' },
      screenshotVariants,
    },
  };
}

const selectedVariants = selectVariants();
const transientPattern = new RegExp(TRANSIENT.tag);

export const SCREENSHOT_PROJECTS: Project<
  PlaywrightTestOptions & TestOptions
>[] = [
  {
    ...createProject('screenshots', DEFAULT_APPEARANCE, selectedVariants),
    grepInvert: transientPattern,
  },
  ...selectedVariants.map(variant => ({
    ...createProject(`screenshots-${variant.name}`, variant, [variant]),
    grep: transientPattern,
  })),
];
