/** The WCAG 2 minimum for normal text. */
const MIN_CONTRAST_RATIO = 4.5;

/** Returns the red, green and blue channels, from 0 to 255, of a "#RRGGBB" colour. */
function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns the WCAG 2 relative luminance, from 0 (black) to 1 (white). */
export function getLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function isReadable(textColor: string, backgroundColor: string): boolean {
  return getContrastRatio(textColor, backgroundColor) >= MIN_CONTRAST_RATIO;
}

/** Returns `baseColor` covered by `overlayColor` at `opacity`, from 0 to 1. */
export function blendColors(baseColor: string, overlayColor: string, opacity: number): string {
  const overlayChannels = parseHexColor(overlayColor);
  const channels = parseHexColor(baseColor).map((channel, index) =>
    Math.round(channel * (1 - opacity) + overlayChannels[index] * opacity),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`.toUpperCase();
}
