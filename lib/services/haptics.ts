export type HapticFeedback = 'selection' | 'drag' | 'success' | 'warning';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}
