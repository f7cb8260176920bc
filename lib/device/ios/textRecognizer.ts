import type { Rectangle, Size } from '@/lib/services/geometry';
import type { TextRecognizer } from '@/lib/services/textRecognizer';
import type { TextRecognizerModule } from '@/modules/text-recognizer';

import { parseLanguageTag } from '../languageTag';

/** Vision's boxes are normalized, with the origin at the bottom left corner. */
function convertToPixels(boundingBox: Rectangle, imageSize: Size): Rectangle {
  return {
    x: boundingBox.x * imageSize.width,
    y: (1 - boundingBox.y - boundingBox.height) * imageSize.height,
    width: boundingBox.width * imageSize.width,
    height: boundingBox.height * imageSize.height,
  };
}

export function createTextRecognizer(nativeModule: TextRecognizerModule): TextRecognizer {
  return {
    async recognizeLines(uri, imageSize) {
      const { lines, language } = await nativeModule.recognizeText(uri);
      return lines.map(({ text, confidence, boundingBox }) => ({
        text,
        confidence,
        bounds: convertToPixels(boundingBox, imageSize),
        language: parseLanguageTag(language),
      }));
    },
  };
}
