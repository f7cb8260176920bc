import type { Rectangle, Size } from './geometry';

export interface RecognizedLine {
  text: string;
  /** In pixels of the image. */
  bounds: Rectangle;
  /** The baseline's clockwise angle in degrees, from -180 to 180, if the engine gives one. */
  angle?: number;
  /** From 0 to 1, or null if the engine gives none. */
  confidence: number | null;
  /** A BCP 47 tag, or null if the engine gives none. */
  language: string | null;
}

export interface TextRecognizer {
  /** `uri` is an opaque image of `imageSize` without EXIF orientation. Lines are in any order. */
  recognizeLines(uri: string, imageSize: Size): Promise<RecognizedLine[]>;
}
