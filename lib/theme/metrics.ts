export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 50;
export const RADIUS = { page: 6, card: 12, sheet: 20, pill: 999 } as const;
export const SHADOWS = {
  card: '0 1px 2px #0F172A0D',
  raised: '0 4px 14px #0F172A2E',
} as const;
