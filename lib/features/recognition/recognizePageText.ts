import type { Page } from '@/lib/features/pages/page';
import { getEditedSize, rotatePageBy } from '@/lib/features/pages/pageGeometry';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Rotation } from '@/lib/services/geometry';
import type { RecognizedLine } from '@/lib/services/textRecognizer';

import { appendMissedLines } from './embeddedText';
import { withEngineImage, type EngineImageDependencies } from './engineImage';
import { getCenterY, isUpright } from './lineGeometry';
import { splitIntoStrips } from './strips';
import { arrangeText } from './readingOrder';
import type { RecognizedText } from './recognitionSteps';
import { countAlphanumerics } from './words';

type TextDependencies = EngineImageDependencies & Dependencies<'textRecognizer'>;

const MIN_UPRIGHT_CONFIDENCE = 0.5;
// Another rotation must read clearly better than the page as the owner saved it.
const MIN_SCORE_GAIN = 1.25;

/** Returns the lines with their bounds in pixels of the edited page. */
async function recognizeLines(
  dependencies: TextDependencies,
  page: Page,
): Promise<RecognizedLine[]> {
  const pageLines: RecognizedLine[] = [];
  for (const { image, imageTop, top, bottom } of splitIntoStrips(page)) {
    const { lines, scale } = await withEngineImage(dependencies, image, 1, async (uri, size) => ({
      lines: await dependencies.textRecognizer.recognizeLines(uri, size),
      scale: getEditedSize(image).width / size.width,
    }));
    for (const line of lines) {
      const { x, y, width, height } = line.bounds;
      const bounds = {
        x: x * scale,
        y: y * scale + imageTop,
        width: width * scale,
        height: height * scale,
      };
      const centerY = getCenterY(bounds);
      if (centerY >= top && centerY < bottom) pageLines.push({ ...line, bounds });
    }
  }
  return pageLines;
}

function sumOverCharacters(
  lines: readonly RecognizedLine[],
  getWeight: (line: RecognizedLine) => number,
): number {
  return lines.reduce((sum, line) => sum + countAlphanumerics(line.text) * getWeight(line), 0);
}

function getUprightConfidence(line: RecognizedLine): number {
  return isUpright(line) ? (line.confidence ?? 1) : 0;
}

function readsAsUpright(lines: readonly RecognizedLine[]): boolean {
  const characterCount = sumOverCharacters(lines, () => 1);
  const confidenceSum = sumOverCharacters(lines, getUprightConfidence);
  return characterCount > 0 && confidenceSum >= MIN_UPRIGHT_CONFIDENCE * characterCount;
}

/** The square favors a few certain characters over many doubtful ones. */
function getScore(lines: readonly RecognizedLine[]): number {
  return sumOverCharacters(lines, (line) => getUprightConfidence(line) ** 2);
}

/** Doubtful text in horizontal lines is more likely upside down than sideways. */
function listOtherRotations(lines: readonly RecognizedLine[]): Rotation[] {
  const horizontalLines = lines.filter(({ bounds }) => bounds.width > bounds.height);
  return horizontalLines.length > lines.length / 2 ? [180, 90, 270] : [90, 270, 180];
}

function getMajorityLanguage(lines: readonly RecognizedLine[]): string | null {
  const characterCounts = new Map<string, number>();
  for (const { language, text } of lines) {
    // `und` is the BCP 47 tag for an undetermined language.
    if (!language || language.startsWith('und')) continue;
    characterCounts.set(language, (characterCounts.get(language) ?? 0) + text.length);
  }
  return [...characterCounts].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null;
}

/** Runs OCR. A page that does not read as upright is tried in its other three rotations. */
export async function recognizePageText(
  dependencies: TextDependencies,
  page: Page,
): Promise<RecognizedText> {
  let bestLines = await recognizeLines(dependencies, page);
  for (const rotation of listOtherRotations(bestLines)) {
    if (readsAsUpright(bestLines)) break;
    const lines = await recognizeLines(dependencies, rotatePageBy(page, rotation));
    if (getScore(lines) > MIN_SCORE_GAIN * getScore(bestLines)) bestLines = lines;
  }
  return {
    ocrText: appendMissedLines(arrangeText(bestLines), page),
    ocrLanguage: getMajorityLanguage(bestLines),
  };
}
