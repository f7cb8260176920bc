import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { drawWarp, type SkiaLibrary } from '@/lib/imaging/drawWarp';
import type { Warp } from '@/lib/imaging/warpPlan';

const library: SkiaLibrary = {
  Skia,
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
};

// A worklet runtime has a thread of its own. Skia's calls are synchronous, and run on the caller's.
const runtime = createWorkletRuntime({ name: 'warp' });

export function drawWarpOffThread(inputBytes: Uint8Array, warp: Warp): Promise<Uint8Array> {
  return runOnRuntimeAsync(runtime, drawWarp, library, inputBytes, warp);
}
