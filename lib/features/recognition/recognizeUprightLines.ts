import { withEngineImage, type EngineImageDependencies } from '@/lib/features/pages/engineImage';
import type { PageImage } from '@/lib/features/pages/page';
import { scaleBounds } from '@/lib/features/pages/pageBounds';
import { rotatePageBy } from '@/lib/features/pages/pageGeometry';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Rotation } from '@/lib/services/geometry';
import type { RecognizedLine } from '@/lib/services/textRecognizer';

import { getCenterY, isUpright } from './lineGeometry';
import { splitIntoStrips } from './strips';
import { countAlphanumerics } from './words';

export type OcrDependencies = EngineImageDependencies & Dependencies<'textRecognizer'>;

// OCR of upside-down text has a confidence of up to 0.7, depending on the font. Such a confidence
// therefore shows only that the lines are horizontal.
const MIN_HORIZONTAL_CONFIDENCE = 0.5;
const MIN_UPRIGHT_CONFIDENCE = 0.8;
// Another rotation must exceed the score of the best one so far by this factor.
const MIN_SCORE_GAIN = 1.25;

export interface OcrReading {
  /** The page in the rotation in which it was read. */
  image: PageImage;
  /** Their bounds are in pixels of `image`. */
  lines: RecognizedLine[];
  /** The mean over all characters, in which a line that is not upright counts as 0. */
  confidence: number;
  /** The sum of each character's squared confidence, which favors few confident characters. */
  score: number;
}

async function recognizeStrips(
  dependencies: OcrDependencies,
  page: PageImage,
): Promise<RecognizedLine[]> {
  const pageLines: RecognizedLine[] = [];
  for (const { image, area, top, bottom } of splitIntoStrips(page)) {
    const { lines, size } = await withEngineImage(dependencies, image, 1, async (uri, size) => ({
      lines: await dependencies.textRecognizer.recognizeLines(uri, size),
      size,
    }));
    for (const line of lines) {
      const stripBounds = scaleBounds(
        line.bounds,
        area.width / size.width,
        area.height / size.height,
      );
      const bounds = { ...stripBounds, y: stripBounds.y + area.y };
      const centerY = getCenterY(bounds);
      const text = line.text.replace(/\p{Cc}/gu, ' ').trim();
      if (text !== '' && centerY >= top && centerY < bottom) {
        pageLines.push({ ...line, text, bounds });
      }
    }
  }
  return pageLines;
}

/** Runs OCR on `image` in its current rotation. */
export async function recognizeLines(
  dependencies: OcrDependencies,
  image: PageImage,
): Promise<OcrReading> {
  const lines = await recognizeStrips(dependencies, image);
  let characterCount = 0;
  let confidenceSum = 0;
  let score = 0;
  for (const line of lines) {
    const lineCharacterCount = countAlphanumerics(line.text);
    const confidence = isUpright(line) ? (line.confidence ?? 1) : 0;
    characterCount += lineCharacterCount;
    confidenceSum += lineCharacterCount * confidence;
    score += lineCharacterCount * confidence ** 2;
  }
  return { image, lines, confidence: confidenceSum / Math.max(1, characterCount), score };
}

export function hasHorizontalText({ confidence }: OcrReading): boolean {
  return confidence >= MIN_HORIZONTAL_CONFIDENCE;
}

/** Lists the rotations to try. If most `lines` are horizontal, 180 degrees is the likeliest. */
function listOtherRotations(lines: readonly RecognizedLine[]): Rotation[] {
  const horizontalLines = lines.filter(({ bounds }) => bounds.width > bounds.height);
  return horizontalLines.length > lines.length / 2 ? [180, 90, 270] : [90, 270, 180];
}

/** Runs OCR on `page` in each rotation that could score higher, and returns the best reading. */
export async function recognizeUprightLines(
  dependencies: OcrDependencies,
  page: PageImage,
): Promise<OcrReading> {
  let bestReading = await recognizeLines(dependencies, page);
  for (const rotation of listOtherRotations(bestReading.lines)) {
    if (bestReading.confidence >= MIN_UPRIGHT_CONFIDENCE) break;
    const image = rotatePageBy(page, rotation);
    const isPerpendicular = (image.rotation - bestReading.image.rotation) % 180 !== 0;
    if (isPerpendicular && hasHorizontalText(bestReading)) continue;
    const reading = await recognizeLines(dependencies, image);
    if (reading.score > MIN_SCORE_GAIN * bestReading.score) bestReading = reading;
  }
  return bestReading;
}
