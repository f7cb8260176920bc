import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { SkiaLibrary } from '@/lib/imaging/skiaContext';

/** Loads React Native Skia's headless build, and initializes CanvasKit with `options`. */
export async function loadSkia(options?: Parameters<typeof LoadSkiaWeb>[0]): Promise<SkiaLibrary> {
  await LoadSkiaWeb(options);
  // The package declares the same enums once for each build, and TypeScript treats them as distinct.
  return { ...headlessSkia, ...headlessSkia.getSkiaExports() } as unknown as SkiaLibrary;
}
