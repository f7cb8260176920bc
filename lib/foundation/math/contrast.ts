const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the red, green and blue channels, each from 0 to 255, of `color` in `#rrggbb` format. */
export function listChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function getRelativeLuminance(color: string): number {
  return listChannels(color).reduce((sum, channel, index) => {
    const value = channel / 255;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + linearValue * (LUMINANCE_WEIGHTS[index] ?? 0);
  }, 0);
}

/**
 * Returns the WCAG contrast ratio, from 1 to 21, of `firstColor` and `secondColor` in `#rrggbb`
 * format.
 */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
