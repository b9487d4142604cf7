export type GradientColors = readonly [start: string, end: string];

/** One gradient per sound mood; other tiles reuse them. */
export const GRADIENTS = {
  dramatic: ['#7A3CFF', '#FF3D71'],
  funny: ['#FF8A00', '#FF3D71'],
  hype: ['#FF2E93', '#7A3CFF'],
  sassy: ['#E5309F', '#FF7A59'],
  chill: ['#0FA3B1', '#3D5AFE'],
  sweet: ['#12A374', '#0F8BB1'],
  brand: ['#FF3D71', '#7A3CFF'],
  danger: ['#F04438', '#C0271B'],
  neutral: ['#857F96', '#585268'],
} as const satisfies Record<string, GradientColors>;

export type GradientName = keyof typeof GRADIENTS;

/** The same hues, darkened until white text has a contrast of 4.5, also under the highlight. */
export const TEXT_SAFE_GRADIENTS: Record<GradientName, GradientColors> = {
  dramatic: ['#7032F5', '#D41E55'],
  funny: ['#B34800', '#D41E55'],
  hype: ['#D51573', '#7032F5'],
  sassy: ['#C91F88', '#C13C1E'],
  chill: ['#07747F', '#3550F0'],
  sweet: ['#087754', '#0A7292'],
  brand: ['#D41E55', '#7032F5'],
  danger: ['#D12B1F', '#C0271B'],
  neutral: ['#696479', '#585268'],
};
