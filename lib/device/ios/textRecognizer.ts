import type { Point, Size } from '@/lib/services/geometry';
import type { RecognizedLine, TextRecognizer } from '@/lib/services/textRecognizer';
import type { TextRecognizerModule, VisionLine } from '@/modules/text-recognizer';

import { parseLanguageTag } from '../languageTag';
import { getLineAngle } from '../lineAngle';

function mapLine(line: VisionLine, imageSize: Size, language: string): RecognizedLine {
  const convertToPixels = ({ x, y }: Point): Point => ({
    x: x * imageSize.width,
    y: (1 - y) * imageSize.height,
  });
  const { x, y, width, height } = line.boundingBox;
  return {
    text: line.text,
    bounds: {
      ...convertToPixels({ x, y: y + height }),
      width: width * imageSize.width,
      height: height * imageSize.height,
    },
    angle: getLineAngle(convertToPixels(line.bottomLeft), convertToPixels(line.bottomRight)),
    confidence: line.confidence,
    language: parseLanguageTag(language),
  };
}

export function createTextRecognizer(nativeModule: TextRecognizerModule): TextRecognizer {
  return {
    async recognizeLines(uri, imageSize) {
      const { lines, language } = await nativeModule.recognizeText(uri);
      return lines.map((line) => mapLine(line, imageSize, language));
    },
  };
}
