import type { Pass } from '@/lib/features/passes/pass';
import { getContrastRatio } from '@/lib/foundation/math/contrast';

export interface CardColors {
  gradient: readonly [string, string];
  foreground: string;
  label: string;
}

const TRAVEL_COLORS: CardColors = {
  gradient: ['#1D4ED8', '#102A6B'],
  foreground: '#FFFFFF',
  label: '#DBEAFE',
};

const EVENT_COLORS: CardColors = {
  gradient: ['#7E22CE', '#4C1D95'],
  foreground: '#FFFFFF',
  label: '#F3E8FF',
};

/** Returns `color` if it meets WCAG AA on `background`, or else white or black: one always does. */
function ensureContrast(color: string, background: string): string {
  const isLegible = (textColor: string): boolean => getContrastRatio(textColor, background) >= 4.5;
  return [color, '#FFFFFF'].find(isLegible) ?? '#000000';
}

/** The colors are the same in both themes. */
export function getCardColors({ colors, style }: Pick<Pass, 'colors' | 'style'>): CardColors {
  if (!colors) return style === 'eventTicket' ? EVENT_COLORS : TRAVEL_COLORS;
  const { background } = colors;
  const foreground = ensureContrast(colors.foreground, background);
  // The card is not shaded: no text color is legible on every shade of a mid-tone.
  return {
    gradient: [background, background],
    foreground,
    label: ensureContrast(colors.label, background),
  };
}
