import { Mutex } from 'async-mutex';
import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';

import type { ScreenBrightness } from '@/lib/services/screenBrightness';

/** iOS has one brightness for the whole system, so the previous level is kept here. */
export function createScreenBrightness(): ScreenBrightness {
  // `restore` can be called before `maximize` has read the previous level.
  const mutex = new Mutex();
  let previousLevel: number | null = null;

  return {
    maximize: () =>
      mutex.runExclusive(async () => {
        previousLevel ??= await getBrightnessAsync();
        await setBrightnessAsync(1);
      }),
    restore: () =>
      mutex.runExclusive(async () => {
        if (previousLevel !== null) await setBrightnessAsync(previousLevel);
        previousLevel = null;
      }),
  };
}
