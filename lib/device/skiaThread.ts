import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  Skia,
  TextAlign,
  TextDirection,
  TileMode,
} from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { drawPage } from '@/lib/imaging/drawPage';
import { drawWarp } from '@/lib/imaging/drawWarp';
import type { SkiaLibrary } from '@/lib/imaging/skiaContext';
import type { Warp } from '@/lib/imaging/warpPlan';
import type { PageDrawing } from '@/lib/services/pageDrawer';

const library: SkiaLibrary = {
  Skia,
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  TextAlign,
  TextDirection,
  TileMode,
};

// A worklet runtime has a thread of its own. Skia's calls are synchronous, and run on the caller's.
const runtime = createWorkletRuntime({ name: 'skia' });

// iOS has the first family and Android the second. Skia finds other scripts among the system's fonts.
const FONT_FAMILIES = ['Helvetica Neue', 'sans-serif'];

export function drawWarpOffThread(inputBytes: Uint8Array, warp: Warp): Promise<Uint8Array> {
  return runOnRuntimeAsync(runtime, drawWarp, library, inputBytes, warp);
}

export function drawPageOffThread(drawing: PageDrawing): Promise<ReturnType<typeof drawPage>> {
  const fonts = { provider: Skia.TypefaceFontProvider.Make(), families: FONT_FAMILIES };
  return runOnRuntimeAsync(runtime, drawPage, library, fonts, drawing);
}
