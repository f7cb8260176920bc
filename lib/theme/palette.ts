const lightPalette = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  surfaceMuted: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  border: '#E2E8F0',
  control: '#64748B',
  text: '#0F172A',
  textSecondary: '#475569',
  primaryFill: '#1D4ED8',
  primaryText: '#1D4ED8',
  primaryTint: '#EFF6FF',
  dangerFill: '#B91C1C',
  onFill: '#FFFFFF',
  success: '#046C4E',
  warning: '#9A4A08',
  danger: '#B91C1C',
  favorite: '#D97706',
  violet: '#6D28D9',
  pink: '#BE185D',
  searchHighlight: '#FDE68A',
  backdrop: '#0F172A8C',
  // The background of toasts and of the pills over pages. Its foreground is `onFill`.
  overlay: '#1E293B',
  // The page editor's background, and its crop outline.
  canvas: '#020617',
  cropOutline: '#60A5FA',
  // Pages and codes keep these in both themes.
  paper: '#FFFFFF',
  ink: '#000000',
  pageMarkBorder: '#CA8A04',
  pageMarkFill: '#FACC1559',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const darkPalette: Palette = {
  ...lightPalette,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#1E293B',
  surfaceRaised: '#475569',
  border: '#334155',
  text: '#F8FAFC',
  textSecondary: '#A3B1C6',
  primaryFill: '#2563EB',
  primaryText: '#93C5FD',
  primaryTint: '#172554',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#FCA5A5',
  favorite: '#FBBF24',
  violet: '#C4B5FD',
  pink: '#F9A8D4',
  searchHighlight: '#854D0E',
  backdrop: '#000000A6',
  overlay: '#475569',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

export const GRADIENTS = {
  brand: ['#3B82F6', '#1D4ED8'],
  blue: ['#2563EB', '#1E3A8A'],
  green: ['#047857', '#065F46'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

/** Returns the six-digit hex `color` at `opacity`. The default is the tint of icon tiles and badges. */
export function getTint(color: string, opacity = 0.12): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
