'worklet';

import type { SkSurface } from '@shopify/react-native-skia';

import type { Size } from '@/lib/services/geometry';

/** React Native Skia on a phone, and its CanvasKit build elsewhere. */
export type SkiaLibrary = Pick<
  typeof import('@shopify/react-native-skia'),
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ColorType'
  | 'FilterMode'
  | 'FontWeight'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'TextAlign'
  | 'TextDirection'
  | 'TileMode'
>;

interface Resource {
  dispose(): void;
}

export interface Context extends SkiaLibrary {
  /** Returns `resource`, which is disposed of when the step ends. Throws if it is null. */
  own<Value extends Resource>(resource: Value | null, name: string): Value;
}

/** Skia's objects hold bitmaps that no garbage collector frees in time, or in a browser at all. */
export function runStep<Result>(library: SkiaLibrary, step: (context: Context) => Result): Result {
  const resources: Resource[] = [];
  const own: Context['own'] = (resource, name) => {
    if (!resource) throw new Error(`Skia could not create the ${name}`);
    resources.push(resource);
    return resource;
  };
  try {
    return step({ ...library, own });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}

/** The surface is in main memory: it has no texture size limit, and draws while the app is hidden. */
export function createSurface({ Skia, own }: Context, { width, height }: Size): SkSurface {
  return own(Skia.Surface.Make(width, height), `${width}x${height} surface`);
}
