import type { ColorToken } from '../theme/theme';

interface Surface {
  backgroundClass: string;
  contentColor: ColorToken;
}

/** The fills that buttons and badges share, each with a legible content color. */
export const SURFACES = {
  primary: { backgroundClass: 'bg-primary', contentColor: 'white' },
  secondary: { backgroundClass: 'bg-control', contentColor: 'foreground' },
  inverse: { backgroundClass: 'bg-foreground', contentColor: 'background' },
  white: { backgroundClass: 'bg-white', contentColor: 'ink' },
  overlay: { backgroundClass: 'bg-scrim/60', contentColor: 'white' },
  destructive: {
    backgroundClass: 'bg-destructive-fill',
    contentColor: 'white',
  },
  pro: { backgroundClass: 'bg-pro', contentColor: 'background' },
  plain: { backgroundClass: 'bg-transparent', contentColor: 'foreground' },
} as const satisfies Record<string, Surface>;

export type SurfaceVariant = keyof typeof SURFACES;
