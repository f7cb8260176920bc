import { z } from 'zod';

import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';
import { CODE_FORMATS } from '@/lib/services/codeDetector';

export const BACKUP_VERSION = 1;
export const MANIFEST_FILE_NAME = 'wristfolio-backup.json';
export const DOCUMENT_FILE_NAME = 'document.json';

// Ids and source paths become file names on the phone, so neither can hold a separator.
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const sourcePathSchema = z
  .string()
  .regex(new RegExp(`^${SOURCES_DIRECTORY}/[\\w-]{1,64}\\.\\w{1,8}$`));
const timeSchema = z.int().min(0).max(8.64e15);
const statusSchema = z.enum(['pending', 'running', 'done', 'failed']);
const rectangleSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

/** The part of the manifest that every version shares. */
export const versionSchema = z.object({ version: z.int().positive() });

export const manifestSchema = versionSchema.extend({
  createdAt: timeSchema,
  documentCount: z.int(),
  categories: z.array(z.object({ id: idSchema, name: z.string().min(1), createdAt: timeSchema })),
});

const documentSchema = z.object({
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
});

const codeSchema = z.object({
  id: idSchema,
  format: z.enum(CODE_FORMATS),
  value: z.string(),
  payloadBase64: z.base64().nullable(),
  symbologyIdentifier: z.string().nullable(),
  eciMarkers: z
    .array(z.object({ offset: z.int().min(0), eci: z.int().min(0).max(999_999) }))
    .optional(),
  isUrl: z.boolean(),
  bounds: rectangleSchema,
});

const pageSchema = z.object({
  id: idSchema,
  sourcePath: sourcePathSchema,
  sourceWidth: z.int().positive(),
  sourceHeight: z.int().positive(),
  rotation: z.literal([0, 90, 180, 270]),
  crop: rectangleSchema.nullable(),
  codeScanStatus: statusSchema,
  ocrStatus: statusSchema,
  ocrLanguage: z.string().nullable(),
  ocrText: z.string(),
  embeddedText: z.string().nullable(),
  codes: z.array(codeSchema),
});

export const documentRecordSchema = documentSchema.extend({
  pages: z.array(pageSchema).min(1),
  /** Maps each source path to the name of its file in the document's directory of the archive. */
  fileNames: z.record(sourcePathSchema, z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type DocumentRecord = z.infer<typeof documentRecordSchema>;
