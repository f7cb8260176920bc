import { z } from 'zod';

import { getVersion1ColorIndex } from '@/lib/database/migrations/002/categoryColors';
import { upgradeVersion1Image } from '@/lib/database/migrations/002/pageEdits';
import { CATEGORY_COLOR_COUNT } from '@/lib/features/categories/category';
import { CODE_ORIGINS } from '@/lib/features/codes/detectedCode';
import { documentDetailsSchema, NO_DETAILS } from '@/lib/features/details/details';
import {
  boundsSchema,
  pageTextFieldsSchema,
  recognitionStatusSchema,
  upgradeVersion1TextFields,
} from '@/lib/features/pages/pageTextFields';
import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';
import { isConvex } from '@/lib/foundation/math/quadrilateral';
import { CODE_FORMATS } from '@/lib/services/codeDetector';
import { PAGE_FILTERS } from '@/lib/services/imageProcessor';

// Export and restore copy exactly the fields of these schemas. To add a field, add it here, with a
// `.default()` for the backups that lack it.

export const BACKUP_VERSION = 2;
export const MANIFEST_FILE_NAME = 'wristfolio-backup.json';
export const DOCUMENTS_DIRECTORY = 'documents';
export const DOCUMENT_FILE_NAME = 'document.json';

/** Returns the entry name, without an extension, of the image and the record of `pageIndex`. */
export function getPageBaseName(pageIndex: number): string {
  return `page-${String(pageIndex + 1).padStart(3, '0')}`;
}

// Ids and source paths become file names on the phone, so neither can hold a separator.
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const sourcePathSchema = z
  .string()
  .regex(new RegExp(`^${SOURCES_DIRECTORY}/[\\w-]{1,64}\\.\\w{1,8}$`));
const timeSchema = z.int().min(0).max(8.64e15);

/** The manifest and each `document.json` state their version, except `document.json` in version 1. */
export const versionSchema = z.object({ version: z.int().positive().default(1) });

const categorySchema = z
  .object({
    id: idSchema,
    name: z.string().min(1),
    colorIndex: z.int().min(0).lt(CATEGORY_COLOR_COUNT).optional(),
    createdAt: timeSchema,
  })
  .transform((category) => ({
    ...category,
    colorIndex: category.colorIndex ?? getVersion1ColorIndex(category.id),
  }));

export const manifestSchema = versionSchema.extend({
  createdAt: timeSchema,
  documentCount: z.int(),
  categories: z.array(categorySchema),
});

const rotatedSourceSchema = z.object({
  id: idSchema,
  sourcePath: sourcePathSchema,
  sourceWidth: z.int().positive(),
  sourceHeight: z.int().positive(),
  rotation: z.literal([0, 90, 180, 270]),
});

const pointSchema = z.object({ x: z.int().min(0), y: z.int().min(0) });
const cornersSchema = z
  .tuple([pointSchema, pointSchema, pointSchema, pointSchema])
  .refine((corners) => isConvex(corners));

const pageImageSchema = z.union([
  rotatedSourceSchema.extend({
    corners: cornersSchema.nullable(),
    filter: z.enum(PAGE_FILTERS),
    isRotationManual: z.boolean(),
  }),
  rotatedSourceSchema.extend({ crop: boundsSchema.nullable() }).transform(upgradeVersion1Image),
]);

/** A document without its recognition results. Two copies are compared by these fields. */
export const documentRecordSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  hasDefaultTitle: z.boolean(),
  categoryId: idSchema.nullable(),
  notes: z.string(),
  isFavorite: z.boolean(),
  sourceType: z.enum(['scan', 'pdf', 'image', 'mixed']),
  originalPath: sourcePathSchema.nullable(),
  isEdited: z.boolean(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  lastOpenedAt: timeSchema.nullable(),
  isSuggestionDismissed: z.boolean().default(false),
  details: documentDetailsSchema.default(NO_DETAILS),
  /** For comparing copies. The codes themselves are in the page records. */
  typedCodeKeys: z.array(z.string()).default([]),
  pages: z.array(pageImageSchema).min(1),
});

export const documentFileSchema = documentRecordSchema.extend({
  ...versionSchema.shape,
  /** Maps each source path to the name of its file in the document's directory of the archive. */
  fileNames: z.record(sourcePathSchema, z.string()),
});

const codeSchema = z.object({
  id: idSchema,
  origin: z.enum(CODE_ORIGINS).default('detected'),
  format: z.enum(CODE_FORMATS),
  value: z.string(),
  payloadBase64: z.base64().nullable(),
  symbologyIdentifier: z.string().nullable(),
  eciMarkers: z
    .array(z.object({ offset: z.int().min(0), eci: z.int().min(0).max(999_999) }))
    .optional(),
  isUrl: z.boolean(),
  bounds: boundsSchema,
});

/** The recognition results of one page. */
export const pageRecordSchema = z.object({
  codeScanStatus: recognitionStatusSchema,
  ocrStatus: recognitionStatusSchema,
  codes: z.array(codeSchema),
  ...pageTextFieldsSchema.shape,
});

/** Version 1 has no page records: it stores their fields in the `pages` of `document.json`. */
export const version1PagesSchema = z.object({ pages: z.array(z.unknown()) });

/** Upgrades a version 1 page as the database migration does. */
export const version1PageSchema = pageRecordSchema
  .pick({
    codeScanStatus: true,
    ocrStatus: true,
    codes: true,
    ocrLanguage: true,
    ocrText: true,
    embeddedText: true,
  })
  .extend({ crop: boundsSchema.nullable() })
  .transform(({ crop, ...page }): PageRecord => {
    // Version 1 kept the codes from before a crop until a rescan succeeded.
    const hasStaleCodes = crop !== null && page.codeScanStatus !== 'done' && page.codes.length > 0;
    return {
      ...page,
      ...upgradeVersion1TextFields({ ...page, crop }),
      ...(hasStaleCodes && { codes: [], codeScanStatus: 'pending' }),
    };
  });

export type Manifest = z.infer<typeof manifestSchema>;
export type DocumentRecord = z.infer<typeof documentRecordSchema>;
export type DocumentFile = z.infer<typeof documentFileSchema>;
export type PageRecord = z.infer<typeof pageRecordSchema>;
