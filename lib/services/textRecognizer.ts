import type { Rectangle, Size } from './geometry';

export interface RecognizedLine {
  text: string;
  /** In pixels of the image. */
  bounds: Rectangle;
  /** From 0 to 1, or null if the engine gives none. */
  confidence: number | null;
  /** A BCP 47 tag, or null if the engine gives none. */
  language: string | null;
}

export interface TextRecognizer {
  /** `uri` is an opaque image of `imageSize` without EXIF orientation. Lines are in any order. */
  recognizeLines(uri: string, imageSize: Size): Promise<RecognizedLine[]>;
}
