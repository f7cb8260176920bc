// The fields are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.

export interface StoredEntry {
  name: Uint8Array;
  /** The MS-DOS date in the high 16 bits, and the MS-DOS time in the low ones. */
  dosDateTime: number;
  crc32: number;
  /** Below 4 GiB. */
  byteCount: number;
  headerOffset: number;
}

export const SIGNATURES = {
  localHeader: 0x04034b50,
  dataDescriptor: 0x08074b50,
  directoryHeader: 0x02014b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
  endRecord: 0x06054b50,
};
export const STORED_METHOD = 0;
export const ZIP64_EXTRA_FIELD_ID = 1;
/** Marks a 32-bit field whose value is stored in a ZIP64 record. */
export const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_COUNT_PLACEHOLDER = 0xffff;

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
// Info-ZIP's unzip garbles non-ASCII names in an archive that declares MS-DOS as its host.
const UNIX_VERSION_MADE_BY = (3 << 8) | ZIP64_VERSION;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
// Bit 3: the checksum and sizes follow the content. Bit 11: the name is UTF-8.
const FLAGS = (1 << 3) | (1 << 11);
const FIRST_DOS_YEAR = 1980;

// Each returns the little-endian bytes of `value`. A `Uint8Array` keeps the low 8 bits of each.
const encodeUint16 = (value: number): number[] => [value, value >>> 8];
const encodeUint32 = (value: number): number[] => [value, value >>> 8, value >>> 16, value >>> 24];
const encodeUint64 = (value: number): number[] => [
  ...encodeUint32(value),
  ...encodeUint32(value / 2 ** 32),
];

/** Joins `fields`, then `name` and `extraField`. */
function joinFields(
  fields: readonly number[][],
  name: ArrayLike<number> = [],
  extraField: readonly number[] = [],
): Uint8Array {
  const fieldBytes = fields.flat();
  const record = new Uint8Array(fieldBytes.length + name.length + extraField.length);
  record.set(fieldBytes);
  record.set(name, fieldBytes.length);
  record.set(extraField, fieldBytes.length + name.length);
  return record;
}

/** Encodes `time` in the phone's time zone, as file managers expect. */
export function getDosDateTime(time: number): number {
  const date = new Date(time);
  const yearCount = Math.max(0, date.getFullYear() - FIRST_DOS_YEAR);
  const dosDate = (yearCount << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  const dosTime = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return dosDate * 2 ** 16 + dosTime;
}

function listSizeFields(entry: Pick<StoredEntry, 'crc32' | 'byteCount'>): number[][] {
  return [encodeUint32(entry.crc32), encodeUint32(entry.byteCount), encodeUint32(entry.byteCount)];
}

/** Lists the fields of `entry` that the local header and the directory header share. */
function listEntryFields(entry: StoredEntry, extraFieldLength: number): number[][] {
  return [
    encodeUint16(entry.headerOffset < ZIP64_PLACEHOLDER ? BASE_VERSION : ZIP64_VERSION),
    encodeUint16(FLAGS),
    encodeUint16(STORED_METHOD),
    encodeUint32(entry.dosDateTime),
    ...listSizeFields(entry),
    encodeUint16(entry.name.length),
    encodeUint16(extraFieldLength),
  ];
}

export function encodeLocalHeader(entry: Omit<StoredEntry, 'crc32' | 'byteCount'>): Uint8Array {
  const entryFields = listEntryFields({ ...entry, crc32: 0, byteCount: 0 }, 0);
  return joinFields([encodeUint32(SIGNATURES.localHeader), ...entryFields], entry.name);
}

export function encodeDataDescriptor(entry: StoredEntry): Uint8Array {
  return joinFields([encodeUint32(SIGNATURES.dataDescriptor), ...listSizeFields(entry)]);
}

export function encodeDirectoryHeader(entry: StoredEntry): Uint8Array {
  const { headerOffset } = entry;
  const extraField =
    headerOffset < ZIP64_PLACEHOLDER
      ? []
      : [...encodeUint16(ZIP64_EXTRA_FIELD_ID), ...encodeUint16(8), ...encodeUint64(headerOffset)];
  const fields = [
    encodeUint32(SIGNATURES.directoryHeader),
    encodeUint16(UNIX_VERSION_MADE_BY),
    ...listEntryFields(entry, extraField.length),
    encodeUint16(0), // Comment length
    encodeUint16(0), // Disk number
    encodeUint16(0), // Internal attributes
    encodeUint32(REGULAR_FILE_ATTRIBUTES),
    encodeUint32(Math.min(headerOffset, ZIP64_PLACEHOLDER)),
  ];
  return joinFields(fields, entry.name, extraField);
}

/** Encodes what follows a central directory of `entryCount` headers in `byteCount` bytes at `offset`. */
export function encodeEndRecords(
  entryCount: number,
  offset: number,
  byteCount: number,
): Uint8Array {
  const endOffset = offset + byteCount;
  const zip64Fields = [
    encodeUint32(SIGNATURES.zip64EndRecord),
    encodeUint64(44), // The length of the rest of this record
    encodeUint16(UNIX_VERSION_MADE_BY),
    encodeUint16(ZIP64_VERSION),
    encodeUint64(0), // Two disk numbers
    encodeUint64(entryCount),
    encodeUint64(entryCount),
    encodeUint64(byteCount),
    encodeUint64(offset),
    encodeUint32(SIGNATURES.zip64Locator),
    encodeUint32(0), // Disk number
    encodeUint64(endOffset),
    encodeUint32(1), // Disk count
  ];
  const needsZip64 = entryCount >= ZIP64_COUNT_PLACEHOLDER || endOffset >= ZIP64_PLACEHOLDER;
  const countField = encodeUint16(Math.min(entryCount, ZIP64_COUNT_PLACEHOLDER));
  return joinFields([
    ...(needsZip64 ? zip64Fields : []),
    encodeUint32(SIGNATURES.endRecord),
    encodeUint32(0), // Two disk numbers
    countField,
    countField,
    encodeUint32(Math.min(byteCount, ZIP64_PLACEHOLDER)),
    encodeUint32(Math.min(offset, ZIP64_PLACEHOLDER)),
    encodeUint16(0), // Comment length
  ]);
}
