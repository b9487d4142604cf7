function parseChannels(hexColor: string) {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns the color of `topColor` at `opacity` over `bottomColor`. */
export function blendColors(
  bottomColor: string,
  topColor: string,
  opacity: number,
) {
  const topChannels = parseChannels(topColor);
  const channels = parseChannels(bottomColor).map((channel, index) =>
    Math.round(channel + (topChannels[index] - channel) * opacity),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

function getLuminance(hexColor: string) {
  const [red, green, blue] = parseChannels(hexColor)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast ratio of WCAG 2, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
