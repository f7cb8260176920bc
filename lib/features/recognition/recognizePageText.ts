import type { Page, PageImage } from '@/lib/features/pages/page';
import {
  clipToPage,
  createBoundsMapping,
  getUneditedPage,
  scaleBounds,
} from '@/lib/features/pages/pageBounds';
import { getEditedSize, rotatePageBy } from '@/lib/features/pages/pageGeometry';
import type { EmbeddedLine } from '@/lib/features/pages/textLayer';
import type { RecognizedLine } from '@/lib/services/textRecognizer';

import { listReadableLines } from './embeddedText';
import { arrangeInFileOrder } from './fileOrder';
import { isUpright, type MergedLine, type TextLine } from './lineGeometry';
import { assignOcrBounds } from './assignOcrBounds';
import { mergeReadings } from './mergeReadings';
import { arrangeLines, joinArrangedLines, type ArrangedLine } from './readingOrder';
import {
  hasHorizontalText,
  recognizeLines,
  recognizeUprightLines,
  type OcrDependencies,
  type OcrReading,
} from './recognizeUprightLines';
import { hasNonLatinScript } from './words';

export type RecognizedText = Pick<
  Page,
  'ocrText' | 'ocrLanguage' | 'alternateText' | 'lines' | 'uprightRotation'
>;

function createPlainText(ocrText: string, ocrLanguage: string | null = null): RecognizedText {
  return { ocrText, ocrLanguage, alternateText: '', lines: [], uprightRotation: null };
}

/** The bounds of `arrangedLines` are in pixels of `image`, another edit of `page`. */
function createPageText(
  page: PageImage,
  image: PageImage,
  arrangedLines: readonly ArrangedLine<MergedLine>[],
): RecognizedText {
  const { width, height } = getEditedSize(image);
  const mapToPage = createBoundsMapping(image, page);
  const lines = arrangedLines.map(({ line: { text, bounds, alternateText } }) => ({
    text,
    bounds: clipToPage(mapToPage(scaleBounds(bounds, 1 / width, 1 / height))),
    ...(alternateText && { alternateText }),
  }));
  const alternateText = lines.flatMap((line) => line.alternateText ?? []).join('\n');
  return { ...createPlainText(joinArrangedLines(arrangedLines)), alternateText, lines };
}

/** Returns the `lines` that have bounds, in pixels of `image`. */
function mapToImage(lines: readonly EmbeddedLine[], image: PageImage): TextLine[] {
  const { width, height } = getEditedSize(image);
  const mapFromSource = createBoundsMapping(getUneditedPage(image), image);
  return lines.flatMap(({ text, bounds }) =>
    bounds ? { text, bounds: scaleBounds(mapFromSource(bounds), width, height) } : [],
  );
}

function joinTexts(lines: readonly { text: string }[]): string {
  return lines.map((line) => line.text).join('\n');
}

/** Returns the text of the text layer of `page`, or null if none of it is readable. */
export function readEmbeddedText(page: Page): RecognizedText | null {
  const lines = listReadableLines(page);
  if (lines.length === 0) return null;
  if (!page.embeddedBounds) return createPlainText(joinTexts(lines));
  const source = getUneditedPage(page);
  const uprightLength = joinTexts(mapToImage(lines, source).filter(isUpright)).length;
  // The cells of a sideways table share a row after a rotation by either 90 or 270 degrees.
  const image = uprightLength > joinTexts(lines).length / 2 ? source : rotatePageBy(source, 90);
  return createPageText(page, image, arrangeInFileOrder(mapToImage(lines, image)));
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

function arrangeReadings(
  page: Page,
  embeddedLines: readonly EmbeddedLine[],
  { image, lines }: OcrReading,
): ArrangedLine<MergedLine>[] {
  if (embeddedLines.length === 0) return arrangeLines(lines);
  if (page.embeddedBounds) return mergeReadings(mapToImage(embeddedLines, image), lines);
  const texts = embeddedLines.map((line) => line.text);
  const orderedLines = arrangeLines(lines).map(({ line }) => line);
  return mergeReadings(assignOcrBounds(texts, orderedLines), lines);
}

/** Runs OCR on `page`, and merges the result with its text layer. */
export async function recognizePageText(
  dependencies: OcrDependencies,
  page: Page,
): Promise<RecognizedText> {
  if (page.isDrawn) return readEmbeddedText(page) ?? createPlainText('');
  const embeddedLines = listReadableLines(page);
  const knownText = joinTexts(embeddedLines) || page.ocrText;
  // If the engine does not support the script, its confidence is low in every rotation.
  const isNonLatin = hasNonLatinScript(knownText);
  const reading = isNonLatin
    ? await recognizeLines(dependencies, page)
    : await recognizeUprightLines(dependencies, page);
  const isUnrecognized =
    reading.lines.length === 0 || (isNonLatin && !hasNonLatinScript(joinTexts(reading.lines)));

  // A stored text can come from another phone's engine, through a backup.
  if (isUnrecognized && embeddedLines.length === 0)
    return createPlainText(knownText, page.ocrLanguage);
  if (reading.lines.length === 0) return readEmbeddedText(page) ?? createPlainText('');
  return {
    ...createPageText(page, reading.image, arrangeReadings(page, embeddedLines, reading)),
    ocrLanguage: isUnrecognized ? null : getMajorityLanguage(reading.lines),
    uprightRotation: !isUnrecognized && hasHorizontalText(reading) ? reading.image.rotation : null,
  };
}
