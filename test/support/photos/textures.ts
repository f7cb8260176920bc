export type Color = [number, number, number];
/** Returns the color at a position whose coordinates are about 0 to 1. */
export type Texture = (x: number, y: number) => Color;
/** Returns a number from `min` up to `max`. */
export type Random = (min?: number, max?: number) => number;

function computeHash(first: number, second: number) {
  let value = Math.imul(first, 0x27d4eb2d) ^ Math.imul(second, 0x165667b1);
  value = Math.imul(value ^ (value >>> 15), 0x85ebca6b);
  value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
  return ((value ^ (value >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number): Random {
  let callCount = 0;
  return (min = 0, max = 1) => min + (max - min) * computeHash(seed, ++callCount);
}

/** Returns smooth value noise from 0 to 1, with one cell for each unit of `x` and `y`. */
function getNoise(x: number, y: number) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const getRowValue = (index: number) =>
    computeHash(column, index) * (1 - x + column) + computeHash(column + 1, index) * (x - column);
  return getRowValue(row) * (1 - y + row) + getRowValue(row + 1) * (y - row);
}

export function scaleColor([red, green, blue]: Color, factor: number): Color {
  return [red * factor, green * factor, blue * factor];
}

function createColor(random: Random, min: number, max: number, spread: number): Color {
  const level = random(min, max);
  return [level + random(-spread, spread), level, level + random(-spread, spread)];
}

export function rotateTexture<Value>(texture: (x: number, y: number) => Value, angle: number) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return (x: number, y: number) => texture(x * cosine + y * sine, y * cosine - x * sine);
}

function createPlain(color: Color): Texture {
  return (x, y) => scaleColor(color, 0.96 + 0.08 * getNoise(x * 9, y * 9));
}

function createWood(random: Random): Texture {
  const color = scaleColor([200, random(125, 165), random(70, 115)], random(0.3, 1.1));
  const plankWidth = random(0.15, 0.9);
  const grainContrast = random(0.1, 0.35);
  return rotateTexture(
    (x, y) => {
      const plank = Math.floor(y / plankWidth);
      const isGap = y - plank * plankWidth < 0.005;
      const grain = getNoise(x * 4 + plank * 7, y * 90 + 4 * getNoise(x * 5, y * 5));
      return scaleColor(
        color,
        isGap ? 0.45 : 0.95 - grainContrast * grain + 0.15 * computeHash(plank, 1),
      );
    },
    random(0, Math.PI),
  );
}

function createCloth(random: Random): Texture {
  const color = createColor(random, 70, 170, 55);
  const stripeCount = random(8, 30);
  const contrast = random(0, 0.2);
  return rotateTexture(
    (x, y) => {
      const stripes = (Math.floor(x * stripeCount) & 1) + (Math.floor(y * stripeCount) & 1);
      const folds = 0.25 * getNoise(x * 3, y * 7) + 0.15 * getNoise(x * 170, y * 170);
      return scaleColor(color, 0.85 - contrast * stripes + folds);
    },
    random(0, Math.PI),
  );
}

/** Returns a desk with rectangles and discs that stand for books, pens and cups. */
function createClutter(random: Random): Texture {
  const desk = random() < 0.5 ? createWood(random) : createPlain(createColor(random, 50, 170, 15));
  const objects = Array.from({ length: 9 }, () => {
    const [width, height, isRound] = [random(0.04, 0.16), random(0.006, 0.12), random() < 0.3];
    const containsPoint = (x: number, y: number) =>
      isRound ? x * x + y * y < height * height : Math.abs(x) < width && Math.abs(y) < height;
    return {
      center: [random(), random()] as const,
      color: createColor(random, 30, 190, 60),
      containsPoint: rotateTexture(containsPoint, random(0, Math.PI)),
    };
  });
  return (x, y) =>
    objects.find(({ center, containsPoint }) => containsPoint(x - center[0], y - center[1]))
      ?.color ?? desk(x, y);
}

export const BACKGROUNDS = {
  light: (random: Random) => createPlain(createColor(random, 175, 220, 8)),
  dark: (random: Random) => createPlain(createColor(random, 20, 90, 12)),
  wood: createWood,
  cloth: createCloth,
  cluttered: createClutter,
};

const PAPER_COLORS: Color[] = [
  [246, 246, 244],
  [240, 243, 250],
  [243, 235, 214],
  [246, 246, 244],
  [246, 232, 150],
];

/** Returns rows of word-shaped marks. `random` decides on a frame, a picture and a header. */
export function createPrint(random: Random): Texture {
  const paperColor = PAPER_COLORS[Math.floor(random(0, PAPER_COLORS.length))]!;
  const [rowCount, margin, lastY] = [random(18, 50), random(0.05, 0.12), random(0.5, 0.94)];
  const [hasFrame, hasPicture, hasHeader] = [random() < 0.25, random() < 0.25, random() < 0.2];
  const accentColor = createColor(random, 40, 150, 60);
  return (x, y) => {
    const inset = Math.min(x, y, 1 - x, 1 - y) - margin;
    if (hasFrame && inset > -0.02 && inset < -0.012) return [30, 30, 30];
    if (inset < 0 || y > lastY) return paperColor;
    if (hasHeader && y < margin + 0.08) return accentColor;
    if (hasPicture && x > 0.45 && y > 0.25 && y < 0.5) {
      return scaleColor(accentColor, 0.6 + getNoise(x * 12, y * 12));
    }
    const row = Math.floor(y * rowCount);
    const isInWord = y * rowCount - row < 0.45 && computeHash(Math.floor(x * 30), row) > 0.2;
    return isInWord && computeHash(Math.floor(x * 240), row) > 0.5 ? [45, 45, 50] : paperColor;
  };
}
