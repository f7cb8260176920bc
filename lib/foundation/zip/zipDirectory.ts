import { strFromU8 } from 'fflate';

import type { FileReader } from '@/lib/services/fileStore';

import { DamagedEntryError, UnreadableZipError } from './zipErrors';
import { SIGNATURES, ZIP64_EXTRA_FIELD_ID, ZIP64_PLACEHOLDER } from './zipRecords';

// The central directory is parsed here, because fflate's streaming reader ends an entry at the
// first bytes that match a ZIP signature, which large images contain by chance, and its other
// reader loads the entire archive into memory. The offsets are those of PKWARE's APPNOTE.TXT,
// section 4.3.

/** A file, or an archive that is in memory because it was an entry of another. */
export type ByteSource = Pick<FileReader, 'byteCount' | 'read'>;

export interface ZipEntry {
  /** With `/` as its separator, also if a Windows tool wrote `\`. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: SIGNATURES.localHeader, byteCount: 30 };
const DIRECTORY_HEADER = { signature: SIGNATURES.directoryHeader, byteCount: 46 };
const END_RECORD = { signature: SIGNATURES.endRecord, byteCount: 22 };
const ZIP64_LOCATOR = { signature: SIGNATURES.zip64Locator, byteCount: 20 };
const ZIP64_END_RECORD_BYTE_COUNT = 56;
// In the order of their values in the ZIP64 extra field.
const ZIP64_FIELD_NAMES = ['byteCount', 'compressedByteCount', 'headerOffset'] as const;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
// Two entries per page for at least 400,000 pages, which exceeds a phone's storage.
const MAX_DIRECTORY_BYTE_COUNT = 256e6;
// ZipCrypto and AES both set this flag.
const ENCRYPTED_FLAG = 1;
const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

async function readView(reader: ByteSource, offset: number, length: number): Promise<DataView> {
  if (offset + length > reader.byteCount) {
    throw new UnreadableZipError('damaged', `${length} bytes at offset ${offset} are past the end`);
  }
  const bytes = await reader.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(reader: ByteSource): Promise<{ offset: number; byteCount: number }> {
  const maxTailLength = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT;
  const tailLength = Math.min(reader.byteCount, maxTailLength);
  const tail = await readView(reader, reader.byteCount - tailLength, tailLength);

  let endOffset = tailLength - END_RECORD.byteCount;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) {
    const hasZipSignature =
      reader.byteCount >= 4 &&
      (await readView(reader, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
    throw new UnreadableZipError(
      hasZipSignature ? 'truncated' : 'foreign',
      'The ZIP end record is missing',
    );
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readView(
      reader,
      getUint64(tail, locatorOffset + 8),
      ZIP64_END_RECORD_BYTE_COUNT,
    );
    return { byteCount: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return {
    byteCount: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** Replaces each 32-bit placeholder in `entry` with its value from the ZIP64 extra field. */
function applyZip64Field(
  entry: ZipEntry,
  view: DataView,
  startOffset: number,
  endOffset: number,
): void {
  for (
    let offset = startOffset;
    offset < endOffset;
    offset += 4 + view.getUint16(offset + 2, true)
  ) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    let valueOffset = offset + 4;
    for (const field of ZIP64_FIELD_NAMES) {
      if (entry[field] !== ZIP64_PLACEHOLDER) continue;
      entry[field] = getUint64(view, valueOffset);
      valueOffset += 8;
    }
  }
}

function* parseEntries(view: DataView): Generator<ZipEntry> {
  let offset = 0;
  while (offset < view.byteLength) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw new UnreadableZipError('damaged', `No directory header at directory offset ${offset}`);
    }
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const nameLength = view.getUint16(offset + 28, true);
    const extraEndOffset = nameOffset + nameLength + view.getUint16(offset + 30, true);
    const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength);
    const entry: ZipEntry = {
      name: strFromU8(nameBytes).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, view, nameOffset + nameLength, extraEndOffset);
    yield entry;
    offset = extraEndOffset + view.getUint16(offset + 32, true);
  }
}

/**
 * Returns the entries of the archive in `reader` by name. Rejects with `UnreadableZipError` if the
 * directory is invalid, or an entry is encrypted or has a path outside the archive.
 */
export async function readZipDirectory(reader: ByteSource): Promise<Map<string, ZipEntry>> {
  const { offset, byteCount } = await locateDirectory(reader);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new UnreadableZipError('tooLarge', `The central directory has ${byteCount} bytes`);
  }

  const entries = new Map<string, ZipEntry>();
  try {
    for (const entry of parseEntries(await readView(reader, offset, byteCount))) {
      if (UNSAFE_NAME_PATTERN.test(entry.name)) {
        throw new UnreadableZipError(
          'unsafePath',
          `Entry ${entries.size} has a path outside the archive`,
        );
      }
      if (entry.isEncrypted)
        throw new UnreadableZipError('passwordProtected', `Entry ${entries.size} is encrypted`);
      entries.set(entry.name, entry);
    }
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new UnreadableZipError(
      'damaged',
      `Entry ${entries.size} runs past the central directory`,
    );
  }
  return entries;
}

export async function getDataOffset(
  reader: ByteSource,
  { headerOffset }: ZipEntry,
): Promise<number> {
  if (headerOffset + LOCAL_HEADER.byteCount > reader.byteCount)
    throw new DamagedEntryError(`headerOffset ${headerOffset} is past the end`);
  const header = await readView(reader, headerOffset, LOCAL_HEADER.byteCount);
  return (
    headerOffset + LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true)
  );
}
