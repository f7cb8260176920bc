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
  /** Registers `resource` for disposal when the step ends, and returns it. Throws if it is null. */
  registerResource<Value extends Resource>(resource: Value | null, name: string): Value;
}

/**
 * Runs `step`, then disposes of its registered resources. Skia's objects hold bitmaps that the
 * garbage collector frees too late on a phone, and never in a browser.
 */
export function runStep<Result>(library: SkiaLibrary, step: (context: Context) => Result): Result {
  const resources: Resource[] = [];
  const registerResource: Context['registerResource'] = (resource, name) => {
    if (!resource) throw new Error(`Skia could not create the ${name}`);
    resources.push(resource);
    return resource;
  };
  try {
    return step({ ...library, registerResource });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}

/**
 * Creates a CPU surface of `width` by `height`. Unlike a GPU one, it has no texture size limit and
 * works while the app is in the background.
 */
export function createSurface(
  { Skia, registerResource }: Context,
  { width, height }: Size,
): SkSurface {
  return registerResource(Skia.Surface.Make(width, height), `${width}x${height} surface`);
}
