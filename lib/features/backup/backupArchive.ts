import type { z } from 'zod';

import type { FileReader } from '@/lib/services/fileStore';

import { BackupRefusedError } from './backupError';
import {
  BACKUP_VERSION,
  DOCUMENT_FILE_NAME,
  documentRecordSchema,
  MANIFEST_FILE_NAME,
  manifestSchema,
  versionSchema,
  type DocumentRecord,
  type Manifest,
} from './backupFormat';
import { readZipDirectory, type ZipEntry } from './zip/zipDirectory';
import { readZipText } from './zip/zipEntry';

export interface BackupArchive {
  manifest: Manifest;
  /** One entry name prefix per document, with its trailing slash. */
  documentDirectories: string[];
  readDocument(directory: string): Promise<DocumentRecord>;
  getEntry(name: string): ZipEntry;
}

function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new BackupRefusedError('damaged', `A JSON entry is invalid: ${String(error)}`);
  }
}

/** Checks that `reader` holds a backup that this version can read. */
export async function openBackupArchive(reader: FileReader): Promise<BackupArchive> {
  const entries = await readZipDirectory(reader);
  // A backup that was unpacked and zipped again has everything inside one more directory.
  const findEntries = (fileName: string): ZipEntry[] =>
    [...entries.values()].filter(({ name }) => `/${name}`.endsWith(`/${fileName}`));

  const [manifestEntry] = findEntries(MANIFEST_FILE_NAME);
  if (!manifestEntry) throw new BackupRefusedError('foreign', `${MANIFEST_FILE_NAME} is missing`);
  const manifestJson = await readZipText(reader, manifestEntry);
  const { version } = parseJson(manifestJson, versionSchema);
  if (version > BACKUP_VERSION) {
    throw new BackupRefusedError('newerVersion', `version ${version} is above ${BACKUP_VERSION}`);
  }

  const manifest = parseJson(manifestJson, manifestSchema);
  const documentDirectories = findEntries(DOCUMENT_FILE_NAME).map(({ name }) =>
    name.slice(0, -DOCUMENT_FILE_NAME.length),
  );
  if (documentDirectories.length !== manifest.documentCount) {
    throw new BackupRefusedError(
      'damaged',
      `documentCount is ${manifest.documentCount}, but the archive has ${documentDirectories.length}`,
    );
  }

  function getEntry(name: string): ZipEntry {
    const entry = entries.get(name);
    if (!entry) throw new BackupRefusedError('damaged', 'A file that a document lists is missing');
    return entry;
  }

  return {
    manifest,
    documentDirectories,
    getEntry,
    readDocument: async (directory) =>
      parseJson(
        await readZipText(reader, getEntry(directory + DOCUMENT_FILE_NAME)),
        documentRecordSchema,
      ),
  };
}
