/** Returns `min` if `max` is below it, as for the last index of an empty list. */
export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
