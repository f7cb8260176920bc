import type { z } from 'zod';

import { readZipDirectory, type ZipEntry } from '@/lib/foundation/zip/zipDirectory';
import {
  hasSupportedCompression,
  MAX_ENTRY_BYTE_COUNT,
  readZipText,
  type ZipSource,
} from '@/lib/foundation/zip/zipEntry';
import { DamagedEntryError, UnreadableZipError } from '@/lib/foundation/zip/zipErrors';
import type { Logger } from '@/lib/services/logger';

import { InvalidBackupError } from './backupError';
import {
  BACKUP_VERSION,
  DOCUMENT_FILE_NAME,
  documentFileSchema,
  DOCUMENTS_DIRECTORY,
  getPageBaseName,
  MANIFEST_FILE_NAME,
  manifestSchema,
  pageRecordSchema,
  version1PageSchema,
  version1PagesSchema,
  versionSchema,
  type DocumentFile,
  type Manifest,
} from './backupFormat';
import type { PageRecordReader } from './libraryRecords';
import { skipDamagedEntry, type Omission } from './omissions';

export interface ArchivedDocument extends DocumentFile {
  /** The prefix of the document's entry names, with its trailing slash. */
  directory: string;
  /** The size of the document's JSON entries. */
  jsonByteCount: number;
}

export interface BackupArchive {
  source: ZipSource;
  categories: Manifest['categories'];
  /** The documents whose `document.json` is intact. They hold no page's text. */
  documents: ArchivedDocument[];
  omissions: Omission[];
  /** Returns undefined if the archive has no usable entry for the source file at `path`. */
  findFileEntry(document: ArchivedDocument, path: string): ZipEntry | undefined;
  openPageRecords(document: ArchivedDocument): Promise<PageRecordReader>;
}

type ZipEntries = ReadonlyMap<string, ZipEntry>;

const DIRECTORY_NAME_PATTERN = /([^/]*?) ?(?:\(([\w-]+)\))?\/$/;

function parseValue<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new DamagedEntryError(`A JSON entry has ${result.error.issues.length} invalid fields`);
}

/**
 * Parses `value` with `schema`. Throws `InvalidBackupError` if its version is above
 * `BACKUP_VERSION`.
 */
function parseVersionedValue<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const { version } = parseValue(value, versionSchema);
  if (version > BACKUP_VERSION)
    throw new InvalidBackupError('newerVersion', `version ${version} is above ${BACKUP_VERSION}`);
  return parseValue(value, schema);
}

async function readEntries({ reader }: ZipSource): Promise<ZipEntries> {
  try {
    return await readZipDirectory(reader);
  } catch (error) {
    if (!(error instanceof UnreadableZipError)) throw error;
    throw new InvalidBackupError(error.reason, error.message);
  }
}

async function readJson(source: ZipSource, entry: ZipEntry | undefined): Promise<unknown> {
  if (!entry) throw new DamagedEntryError('A JSON entry is missing');
  const json = await readZipText(source, entry);
  try {
    return JSON.parse(json);
  } catch {
    // The parser's message quotes the document's content.
    throw new DamagedEntryError(`The entry at offset ${entry.headerOffset} is not JSON`);
  }
}

/**
 * Returns the manifest's directory in `entries`. A re-zipped backup often has a wrapping directory.
 */
function findRootDirectory(entries: ZipEntries): string {
  const [name, ...otherNames] = [...entries.keys()].filter((entryName) =>
    `/${entryName}`.endsWith(`/${MANIFEST_FILE_NAME}`),
  );
  if (name === undefined)
    throw new InvalidBackupError('foreign', `${MANIFEST_FILE_NAME} is missing`);
  if (otherNames.length > 0)
    throw new InvalidBackupError('severalBackups', `${otherNames.length + 1} manifests were found`);
  return name.slice(0, -MANIFEST_FILE_NAME.length);
}

/** Maps each directory below `parentDirectory` that holds a file to the size of its JSON entries. */
function measureDirectories(entries: ZipEntries, parentDirectory: string): Map<string, number> {
  const jsonByteCounts = new Map<string, number>();
  for (const { name, byteCount } of entries.values()) {
    const directory = name.slice(0, name.lastIndexOf('/') + 1);
    if (!name.startsWith(parentDirectory) || directory === parentDirectory || directory === name)
      continue;
    const isReadableJson = name.endsWith('.json') && byteCount <= MAX_ENTRY_BYTE_COUNT;
    const totalByteCount = jsonByteCounts.get(directory) ?? 0;
    jsonByteCounts.set(directory, isReadableJson ? totalByteCount + byteCount : totalByteCount);
  }
  return jsonByteCounts;
}

/**
 * Lists the documents that `manifest` counts or `damagedDirectories` name, and that `documentIds`
 * lacks.
 */
function listDocumentOmissions(
  manifest: Manifest | null,
  documentIds: ReadonlySet<string>,
  damagedDirectories: readonly string[],
): Omission[] {
  const omissions = damagedDirectories.flatMap((directory): Omission[] => {
    const [, title = '', id = ''] = DIRECTORY_NAME_PATTERN.exec(directory) ?? [];
    return id === '' || documentIds.has(id) ? [] : [{ type: 'document', title }];
  });
  const missingCount = (manifest?.documentCount ?? 0) - documentIds.size - omissions.length;
  return missingCount > 0
    ? [...omissions, { type: 'unidentifiedDocuments', count: missingCount }]
    : omissions;
}

/**
 * Reads the manifest and every `document.json`, and awaits `reportProgress` with the fraction that is
 * read. Rejects with `InvalidBackupError` if nothing in `source` can be restored.
 */
export async function openBackupArchive(
  source: ZipSource,
  logger: Logger,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<BackupArchive> {
  const entries = await readEntries(source);
  const rootDirectory = findRootDirectory(entries);
  if (![...entries.values()].every(hasSupportedCompression))
    throw new InvalidBackupError('unsupportedCompression', 'An entry is not stored or deflated');

  const readEntry = <Value>(
    name: string,
    parse: (value: unknown) => Value,
  ): Promise<Value | null> =>
    skipDamagedEntry(logger, async () => parse(await readJson(source, entries.get(name))));

  const manifest = await readEntry(rootDirectory + MANIFEST_FILE_NAME, (value) =>
    parseVersionedValue(value, manifestSchema),
  );
  const directories = [...measureDirectories(entries, `${rootDirectory}${DOCUMENTS_DIRECTORY}/`)];
  const documents: ArchivedDocument[] = [];
  const damagedDirectories: string[] = [];
  for (const [index, [directory, jsonByteCount]] of directories.entries()) {
    await reportProgress(index / directories.length);
    const file = await readEntry(directory + DOCUMENT_FILE_NAME, (value) =>
      parseVersionedValue(value, documentFileSchema),
    );
    if (file) documents.push({ ...file, directory, jsonByteCount });
    else damagedDirectories.push(directory);
  }

  const documentIds = new Set(documents.map(({ id }) => id));
  const omissions = listDocumentOmissions(manifest, documentIds, damagedDirectories);
  if (!manifest) omissions.push({ type: 'categories' });
  if (documents.length === 0 && omissions.length > 0)
    throw new InvalidBackupError('damaged', `No ${DOCUMENT_FILE_NAME} can be read`);

  return {
    source,
    categories: manifest?.categories ?? [],
    documents,
    omissions,
    findFileEntry({ directory, fileNames }, path) {
      const fileName = fileNames[path];
      const entry = fileName === undefined ? undefined : entries.get(directory + fileName);
      const isUsable = entry && entry.byteCount > 0 && entry.byteCount <= MAX_ENTRY_BYTE_COUNT;
      return isUsable ? entry : undefined;
    },
    async openPageRecords({ directory, version }) {
      if (version > 1) {
        return (pageIndex) =>
          readEntry(`${directory}${getPageBaseName(pageIndex)}.json`, (value) =>
            parseValue(value, pageRecordSchema),
          );
      }
      const file = await readEntry(directory + DOCUMENT_FILE_NAME, (value) =>
        parseValue(value, version1PagesSchema),
      );
      return (pageIndex) =>
        skipDamagedEntry(logger, async () =>
          parseValue(file?.pages[pageIndex], version1PageSchema),
        );
    },
  };
}
