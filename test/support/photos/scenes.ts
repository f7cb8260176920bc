import {
  applyHomography,
  createHomography,
  invertHomography,
} from '@/lib/foundation/math/homography';
import {
  getBoundingBox,
  getRectangleCorners,
  mapCorners,
} from '@/lib/foundation/math/quadrilateral';
import type { Quadrilateral, Size } from '@/lib/services/geometry';

import {
  BACKGROUNDS,
  createPrint,
  createRandom,
  rotateTexture,
  scaleColor,
  type Color,
  type Random,
  type Texture,
} from './textures';

/** Positions are fractions of the photo's sides. */
export interface Scene {
  background: Texture;
  /** The first one is on top. */
  papers: { corners: Quadrilateral; print: Texture }[];
  getLight?: (x: number, y: number) => number;
  /** The width of the lens blur, as a fraction of the photo's height. */
  blur?: number;
}

export const PHOTO_SIZE = { width: 1500, height: 2000 };

/** Projects a tilted sheet through a pinhole camera. It spans at least `minFill` of the frame. */
function createPaperCorners(random: Random, aspectRatio: number, minFill: number): Quadrilateral {
  const [roll, pitch, yaw] = [random(-0.45, 0.45), random(-0.15, 0.5), random(-0.25, 0.25)];
  const [width, height] = [aspectRatio, 1].map((side) => side / Math.max(aspectRatio, 1)) as [
    number,
    number,
  ];
  const sheet = getRectangleCorners({ x: -width / 2, y: -height / 2, width, height });
  const projectPoint = rotateTexture((x, y) => {
    const depth = 1.4 - y * Math.sin(pitch) + x * Math.sin(yaw);
    return {
      x: (x * Math.cos(yaw)) / depth / PHOTO_SIZE.width,
      y: (y * Math.cos(pitch)) / depth / PHOTO_SIZE.height,
    };
  }, roll);
  const corners = mapCorners(sheet, ({ x, y }) => projectPoint(x, y));
  const box = getBoundingBox(corners);
  const scale = random(minFill, 0.96) / Math.max(box.width, box.height);
  const left = random(0.2, 0.8) * (1 - box.width * scale);
  const top = random(0.2, 0.8) * (1 - box.height * scale);
  return mapCorners(corners, ({ x, y }) => ({
    x: left + (x - box.x) * scale,
    y: top + (y - box.y) * scale,
  }));
}

/** Returns a gain that falls off downwards, with a shadow at a probability of `shadowProbability`. */
function createLight(random: Random, shadowProbability: number) {
  const [exposure, falloff] = [random(0.75, 1), random(0, 0.25)];
  const depth = random() < shadowProbability ? random(0.2, 0.55) : 0;
  const [edgeOffset, softness] = [random(-0.1, 0.25), random(0.005, 0.12)];
  const getDistance = rotateTexture((x) => x, random(0, 2 * Math.PI));
  return (x: number, y: number) => {
    const shade = (getDistance(x - 0.5, y - 0.5) - edgeOffset) / softness;
    return exposure * (1 - falloff * y) * (1 - depth * Math.max(0, Math.min(1, shade)));
  };
}

/** The same `seed` gives the same scene. With `page`, that is the paper, large and always shadowed. */
export function generateScene(seed: number, page?: { print: Texture; aspectRatio: number }) {
  const random = createRandom(seed);
  const backgrounds = Object.entries(BACKGROUNDS);
  const [backgroundName, createBackground] = backgrounds[seed % backgrounds.length]!;
  const aspectRatio =
    page?.aspectRatio ?? [0.707, 0.773, 0.707, 0.4, 1.5][Math.floor(random(0, 5))]!;
  const corners = createPaperCorners(random, aspectRatio, page ? 0.85 : 0.65);
  return {
    backgroundName,
    corners,
    background: createBackground(random),
    papers: [{ corners, print: page?.print ?? createPrint(random) }],
    getLight: createLight(random, page ? 1 : 0.6),
    blur: page ? 0 : random(0, 0.008),
  };
}

const SUBPIXEL_OFFSETS = [
  [-0.375, -0.125],
  [0.125, -0.375],
  [0.375, 0.125],
  [-0.125, 0.375],
] as const;

/** Returns the RGBA bytes of `scene`, with sensor noise. */
export function renderScene(scene: Scene, { width, height }: Size) {
  const papers = scene.papers.map(({ corners, print }) => ({
    print,
    photoToPaperHomography: invertHomography(createHomography(corners)),
  }));
  function getSurfaceColor(x: number, y: number): Color {
    for (const { print, photoToPaperHomography } of papers) {
      const point = applyHomography(photoToPaperHomography, { x, y });
      if (Math.min(point.x, point.y, 1 - point.x, 1 - point.y) >= 0) return print(point.x, point.y);
    }
    return scene.background(x, y);
  }

  const random = createRandom(width);
  const spread = 1 + (scene.blur ?? 0) * height;
  const bytes = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const [x, y] = [(index % width) + 0.5, Math.floor(index / width) + 0.5];
    const sum: Color = [0, 0, 0];
    for (const [offsetX, offsetY] of SUBPIXEL_OFFSETS) {
      const color = getSurfaceColor(
        (x + offsetX * spread) / width,
        (y + offsetY * spread) / height,
      );
      sum[0] += color[0];
      sum[1] += color[1];
      sum[2] += color[2];
    }
    const light = (scene.getLight?.(x / width, y / height) ?? 1) * random(0.99, 1.01);
    bytes.set(scaleColor(sum, light / SUBPIXEL_OFFSETS.length), index * 4);
    bytes[index * 4 + 3] = 255;
  }
  return bytes;
}

export function scaleToPhoto(corners: Quadrilateral) {
  return mapCorners(corners, ({ x, y }) => ({ x: x * PHOTO_SIZE.width, y: y * PHOTO_SIZE.height }));
}
