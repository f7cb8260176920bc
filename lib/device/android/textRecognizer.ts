import mlKit, { TextRecognitionScript, type TextLine } from '@react-native-ml-kit/text-recognition';
import { getLocales } from 'expo-localization';

import type { RecognizedLine, TextRecognizer } from '@/lib/services/textRecognizer';

import { parseLanguageTag } from '../languageTag';
import { getLineAngle } from '../lineAngle';

// Each of these models also reads Latin text.
const SCRIPTS_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
  zh: TextRecognitionScript.CHINESE,
  yue: TextRecognitionScript.CHINESE,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  hi: TextRecognitionScript.DEVANAGARI,
  mr: TextRecognitionScript.DEVANAGARI,
  ne: TextRecognitionScript.DEVANAGARI,
  sa: TextRecognitionScript.DEVANAGARI,
};

function getDeviceScript(): TextRecognitionScript {
  const [{ languageCode }] = getLocales();
  return SCRIPTS_BY_LANGUAGE[languageCode ?? ''] ?? TextRecognitionScript.LATIN;
}

/** If ML Kit omits `frame`, the line keeps its `text` and gets empty bounds at the origin. */
function mapLine({ text, frame, cornerPoints, recognizedLanguages }: TextLine): RecognizedLine {
  const { left = 0, top = 0, width = 0, height = 0 } = frame ?? {};
  return {
    text,
    bounds: { x: left, y: top, width, height },
    // The corners run clockwise from the top left of the text, at any rotation.
    angle: cornerPoints && getLineAngle(cornerPoints[3], cornerPoints[2]),
    confidence: null,
    language: parseLanguageTag(recognizedLanguages[0]?.languageCode),
  };
}

export const textRecognizer: TextRecognizer = {
  async recognizeLines(uri) {
    const { blocks } = await mlKit.recognize(uri, getDeviceScript());
    return blocks.flatMap((block) => block.lines).map(mapLine);
  },
};
