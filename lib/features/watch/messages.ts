import { z } from 'zod';

import { WATCH_CODE_FORMATS } from './watchCodeFormat';

// The Swift counterpart of this file is targets/watch/Core/Messages.swift. See
// docs/watch-protocol.md.

export const PROTOCOL_VERSION = 1;

/** The limit on one upsert's JSON, in UTF-8 bytes. */
export const MAX_ITEM_BYTES = 4_000_000;
/** The limit on the sum of the upserts that the watch holds. */
export const MAX_TOTAL_BYTES = 25_000_000;

const itemIdSchema = z.string().min(1);
const revisionSchema = z.int().positive();

export const transferMetadataSchema = z.object({ itemId: itemIdSchema, revision: revisionSchema });

const pageSchema = z.object({
  /** The page's zero-based index in its document. Consecutive tiles of one page share it. */
  idx: z.int32().nonnegative(),
  jpegBase64: z.base64().min(1),
  w: z.int32().positive(),
  h: z.int32().positive(),
});

const moduleMatrixSchema = z
  .object({ columnCount: z.int32().positive(), rows: z.array(z.string().regex(/^[01]+$/)).min(1) })
  .refine(({ columnCount, rows }) => rows.every((row) => row.length === columnCount), {
    error: 'Each of rows must have columnCount modules',
  });

/** The fields of `Pass` that the watch shows. */
const passSchema = z.object({
  heading: z.string().nullish(),
  title: z.string(),
  route: z
    .object({ origin: z.string(), destination: z.string(), transitType: z.string() })
    .nullish(),
  date: z.iso.date().nullish(),
  /** `HH:MM`. It is shown as it is, and orders the passes of one day. */
  time: z.string().nullish(),
  passenger: z.string().nullish(),
  gate: z.string().nullish(),
  seat: z.string().nullish(),
});

const codeSchema = z.object({
  format: z.enum(WATCH_CODE_FORMATS),
  value: z.string(),
  label: z.string(),
  moduleMatrix: moduleMatrixSchema,
  /** A boarding pass code has one for each leg, and a ticket one for each day. */
  passes: z.array(passSchema).optional(),
});

/** The length of the prefix of `text` or `pages` that belongs to a clip. See itemContent.ts. */
const clipSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), lineCount: z.int32().positive() }),
  z.object({ kind: z.literal('picture'), tileCount: z.int32().positive() }),
]);

// Every field that was added after the first release is optional, and `version` is still 1, so
// that a phone and a watch of different releases accept each other's messages.
export const upsertMessageSchema = z.object({
  op: z.literal('upsert'),
  version: z.literal(PROTOCOL_VERSION),
  itemId: itemIdSchema,
  revision: revisionSchema,
  title: z.string(),
  /** In milliseconds since the Unix epoch. */
  updatedAt: z.int(),
  pages: z.array(pageSchema),
  text: z.string().optional(),
  notes: z.string().optional(),
  /** The most useful code is first. */
  codes: z.array(codeSchema).optional(),
  clips: z.array(clipSchema).optional(),
  isPinned: z.boolean().optional(),
  /** The day of a ticket. The watch uses it if no code has a pass with a date. */
  date: z.iso.date().optional(),
});

export const removeMessageSchema = z.object({
  op: z.literal('remove'),
  itemId: itemIdSchema,
  revision: revisionSchema,
});

export const manifestMessageSchema = z.object({
  op: z.literal('manifest'),
  revision: revisionSchema,
  itemIds: z.array(itemIdSchema),
});

const REJECTION_REASONS = [
  // The ack's `storedRevision` is higher than its `requestRevision`.
  'stale',
  'tooLarge',
  'storageFull',
  'writeFailed',
  'malformed',
  'unsupportedVersion',
] as const;

const ackMessageSchema = z.object({
  /** The item's id. */
  ack: itemIdSchema,
  /** True only if the watch now holds exactly `requestRevision`. */
  ok: z.boolean(),
  /** A reason added by a later watch app reads as `writeFailed`, so that the rejection counts. */
  reason: z.enum(REJECTION_REASONS).optional().catch('writeFailed'),
  requestRevision: revisionSchema,
  /** The revision of the stored item, its removal or the manifest that omits it; otherwise 0. */
  storedRevision: z.int().nonnegative(),
});

const inventoryMessageSchema = z.object({
  op: z.literal('inventory'),
  /** The revision of each stored item, by item id. */
  items: z.record(itemIdSchema, revisionSchema),
  /** The highest revision of any stored item, removal or manifest; otherwise 0. */
  highestRevision: z.int().nonnegative(),
  /** The items that an earlier watch app stored, without the fields that it did not support. */
  outdatedItemIds: z.array(itemIdSchema).optional(),
});

const watchMessageSchema = z.union([ackMessageSchema, inventoryMessageSchema]);

export type WatchPage = z.infer<typeof pageSchema>;
export type WatchPass = z.infer<typeof passSchema>;
export type WatchCode = z.infer<typeof codeSchema>;
export type UpsertMessage = z.infer<typeof upsertMessageSchema>;
export type RemoveMessage = z.infer<typeof removeMessageSchema>;
export type ManifestMessage = z.infer<typeof manifestMessageSchema>;
export type RejectionReason = (typeof REJECTION_REASONS)[number];
export type AckMessage = z.infer<typeof ackMessageSchema>;
export type InventoryMessage = z.infer<typeof inventoryMessageSchema>;
/** A message from the watch to the phone. `'ack' in message` discriminates the union. */
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** Returns null if `json` is not JSON or does not match `schema`. */
export function parseMessage<Message>(schema: z.ZodType<Message>, json: string): Message | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // Malformed input is an expected result, which each caller handles.
    return null;
  }
}

/** Returns null if `json` is neither an ack nor an inventory. */
export function parseWatchMessage(json: string): WatchMessage | null {
  return parseMessage(watchMessageSchema, json);
}
