/**
 * Limits `value` to `min`..`max`. Returns `min` if `max` is less, as for an index into an empty
 * list.
 */
export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
