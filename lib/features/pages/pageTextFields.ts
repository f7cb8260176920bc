import { z } from 'zod';

import type { Rectangle } from '@/lib/services/geometry';

import { walletPassSchema } from './walletPass';

export const boundsSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

const pageLineSchema = z.object({
  text: z.string(),
  /** In fractions of the edited page. */
  bounds: boundsSchema,
  /** The reading that is not shown, where the text layer and OCR differ. */
  alternateText: z.string().optional(),
});

const textLayerSchema = z.object({
  /** The text of the PDF page or the drawing that is the source image. Null for an image. */
  embeddedText: z.string().nullable(),
  /** One for each line of `embeddedText`, in fractions of the source image. Null in version 1. */
  embeddedBounds: z.array(boundsSchema).nullable(),
  /** `bounds` are in fractions of the source image. */
  linkAnnotations: z.array(z.object({ url: z.string(), bounds: boundsSchema })),
  /** That PDF page's size in points, oriented as the source image. Null for an image and in version 1. */
  pdfPageSize: z
    .object({ width: z.number().positive(), height: z.number().positive() })
    .nullable()
    .default(null),
  /**
   * True if the app drew the source image. `embeddedText` is then exact, and OCR does not run. A
   * Wallet page loses the flag when its saved crop changes.
   */
  isDrawn: z.boolean().default(false),
  /** The pass that the source image was drawn from. A crop keeps it, as it keeps the pass's code. */
  walletPass: walletPassSchema.nullable().default(null),
});

/** Parses `running` as `pending`, because no step is running for a copied or restored page. */
export const recognitionStatusSchema = z
  .enum(['pending', 'running', 'done', 'failed'])
  .overwrite((status) => (status === 'running' ? 'pending' : status));

/** A page's text, and the status of the recognition steps that no screen shows. */
export const pageTextFieldsSchema = textLayerSchema.extend({
  ocrLanguage: z.string().nullable(),
  /** The text that is shown and copied. */
  ocrText: z.string(),
  /** The `alternateText` of every line, for the search index. */
  alternateText: z.string(),
  /** The lines of `ocrText`, in order. Empty for a version 1 page until its background OCR. */
  lines: z.array(pageLineSchema),
  /** The `rotation` at which OCR read the source image upright. Null if that is unknown. */
  uprightRotation: z.literal([0, 90, 180, 270]).nullable(),
  backgroundOcrStatus: recognitionStatusSchema,
  backgroundCodeScanStatus: recognitionStatusSchema,
});

export type PageLine = z.infer<typeof pageLineSchema>;
export type TextLayer = z.infer<typeof textLayerSchema>;
export type PageTextFields = z.infer<typeof pageTextFieldsSchema>;

export const EMPTY_TEXT_FIELDS: PageTextFields = {
  embeddedText: null,
  embeddedBounds: null,
  linkAnnotations: [],
  pdfPageSize: null,
  isDrawn: false,
  walletPass: null,
  ocrLanguage: null,
  ocrText: '',
  alternateText: '',
  lines: [],
  uprightRotation: null,
  backgroundOcrStatus: 'done',
  backgroundCodeScanStatus: 'done',
};

type Version1Page = Pick<PageTextFields, 'ocrText' | 'ocrLanguage' | 'embeddedText'> & {
  crop: Rectangle | null;
};

/** Returns the text fields of the version 1 `page`, upgraded as by the database migration. */
export function upgradeVersion1TextFields(page: Version1Page): PageTextFields {
  return {
    ...EMPTY_TEXT_FIELDS,
    ocrText: page.ocrText,
    ocrLanguage: page.ocrLanguage,
    // Version 1 stored no line bounds, so the lines outside a crop cannot be identified.
    embeddedText: page.crop ? null : page.embeddedText,
    backgroundOcrStatus: 'pending',
    backgroundCodeScanStatus: 'pending',
  };
}
