import type { Pass } from '@/lib/features/passes/pass';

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

/**
 * Returns the issuer's `colors`, or the default colors of `style`. They are the same in both
 * themes.
 */
export function getCardColors({ colors, style }: Pick<Pass, 'colors' | 'style'>): CardColors {
  if (!colors) return style === 'eventTicket' ? EVENT_COLORS : TRAVEL_COLORS;
  // The import checks the text's contrast against `background` only, so the gradient is flat.
  const { background, foreground, label } = colors;
  return { gradient: [background, background], foreground, label };
}
