import { MANIFEST_FILE_NAME } from '@/lib/features/backup/backupFormat';
import {
  ImportError,
  MAX_FILE_BYTE_COUNT,
  MAX_PAGE_COUNT,
} from '@/lib/features/drafts/importError';
import type { WalletFormat } from '@/lib/features/pages/walletPass';
import {
  readZipDirectory,
  type ByteSource,
  type ZipEntry,
} from '@/lib/foundation/zip/zipDirectory';
import { readZipBytes, type ZipSource } from '@/lib/foundation/zip/zipEntry';
import { UnreadableZipError } from '@/lib/foundation/zip/zipErrors';

/** The files of one pass. Names are in lowercase, and relative to its `pass.json`. */
export interface PassFiles {
  names: string[];
  /** Rejects if the file is missing, corrupt or larger than `maxByteCount`. */
  read(name: string, maxByteCount: number): Promise<Uint8Array>;
}

export interface WalletArchive {
  format: WalletFormat;
  passCount: number;
  openPass(passIndex: number): Promise<PassFiles>;
}

// The uncompressed size. A pass with artwork for every scale and language has a few megabytes.
const MAX_PASS_BYTE_COUNT = 30e6;

// A pass that was unpacked and zipped again has a top directory, and from macOS resource forks.
const PASS_JSON_PATTERN = /^(\.\/)?([^/]+\/)?pass\.json$/i;
const NESTED_PASS_PATTERN = /^(\.\/)?([^/]+\/)?[^/]+\.pkpass$/i;
const RESOURCE_FORK_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

async function listEntries(reader: ByteSource): Promise<ZipEntry[]> {
  try {
    const entries = [...(await readZipDirectory(reader)).values()];
    return entries.filter(({ name }) => !RESOURCE_FORK_PATTERN.test(name));
  } catch (error) {
    if (!(error instanceof UnreadableZipError)) throw error;
    throw new ImportError(error.reason === 'passwordProtected' ? 'password' : 'damaged');
  }
}

/**
 * Throws `ImportError` if the declared sizes of `entries` exceed `maxByteCount` in total. Reading
 * an entry fails once it exceeds its declared size, so those sizes are upper bounds.
 */
function assertTotalByteCount(entries: readonly ZipEntry[], maxByteCount: number): void {
  const byteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  if (byteCount > maxByteCount) throw new ImportError('oversizedPass');
}

function createPassFiles(
  source: ZipSource<ByteSource>,
  entries: readonly ZipEntry[],
  jsonEntry: ZipEntry,
): PassFiles {
  const directory = jsonEntry.name.slice(0, jsonEntry.name.lastIndexOf('/') + 1);
  const passEntries = entries.filter(({ name }) => name.startsWith(directory));
  assertTotalByteCount(passEntries, MAX_PASS_BYTE_COUNT);
  const entriesByName = new Map(
    passEntries.map((entry) => [entry.name.slice(directory.length).toLowerCase(), entry]),
  );
  return {
    names: [...entriesByName.keys()],
    async read(name, maxByteCount) {
      const entry = entriesByName.get(name);
      if (!entry) throw new RangeError(`name is not among the pass's ${entriesByName.size} names`);
      assertTotalByteCount([entry], maxByteCount);
      return readZipBytes(source, entry);
    },
  };
}

async function openNestedPass(source: ZipSource<ByteSource>, entry: ZipEntry): Promise<PassFiles> {
  assertTotalByteCount([entry], MAX_PASS_BYTE_COUNT);
  const bytes = await readZipBytes(source, entry);
  const reader: ByteSource = {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
  const entries = await listEntries(reader);
  const jsonEntry = entries.find(({ name }) => PASS_JSON_PATTERN.test(name));
  if (!jsonEntry) throw new ImportError('invalidPass');
  return createPassFiles({ ...source, reader }, entries, jsonEntry);
}

/**
 * Reads only the directory of the ZIP file `source`. Rejects with `ImportError` if the file is
 * damaged, exceeds a limit or holds no pass.
 */
export async function openWalletArchive(source: ZipSource<ByteSource>): Promise<WalletArchive> {
  const entries = await listEntries(source.reader);
  const jsonEntries = entries.filter(({ name }) => PASS_JSON_PATTERN.test(name));
  const isBundle = jsonEntries.length === 0;
  const passEntries = isBundle
    ? entries.filter(({ name }) => NESTED_PASS_PATTERN.test(name))
    : jsonEntries;
  if (passEntries.length === 0) {
    if (entries.some(({ name }) => name.endsWith(MANIFEST_FILE_NAME)))
      throw new ImportError('backup');
    const isSigned = ['manifest.json', 'signature'].every((name) =>
      entries.some((entry) => entry.name === name),
    );
    throw new ImportError(isSigned ? 'invalidPass' : 'unsupported');
  }
  if (passEntries.length > MAX_PAGE_COUNT) throw new ImportError('tooManyPasses');
  assertTotalByteCount(entries, MAX_FILE_BYTE_COUNT);

  return {
    format: isBundle || passEntries.length > 1 ? 'pkpasses' : 'pkpass',
    passCount: passEntries.length,
    async openPass(passIndex) {
      const entry = passEntries[passIndex];
      if (!entry) {
        throw new RangeError(`passIndex ${passIndex} is outside 0..${passEntries.length - 1}`);
      }
      return isBundle ? openNestedPass(source, entry) : createPassFiles(source, entries, entry);
    },
  };
}
