import { imageDimensionsFromData } from 'image-dimensions';

import {
  ImportError,
  MAX_FILE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
} from '@/lib/features/drafts/importError';
import type { WalletFormat } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Checksum } from '@/lib/services/checksum';
import type { FileReader } from '@/lib/services/fileStore';

type ImageHeader = NonNullable<ReturnType<typeof imageDimensionsFromData>>;

/** Also the extension of the stored file. */
export type FileFormat =
  'pdf' | 'jpg' | 'tif' | WalletFormat | Exclude<ImageHeader['type'], 'jpeg'>;

const HEADER_BYTE_COUNT = 64 * 1024;
// Color profiles, thumbnails and depth maps can precede the size of a JPEG or HEIF image.
const EXTENDED_HEADER_BYTE_COUNTS = [1024 * 1024, 16 * 1024 * 1024];
// Little-endian and big-endian, and the same for BigTIFF.
const TIFF_SIGNATURES = ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'];
const ZIP_SIGNATURE = 'PK\x03\x04';

function hasSignature(bytes: Uint8Array, signature: string, offset: number): boolean {
  return [...signature].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
}

/**
 * True if `%PDF-` occurs anywhere in `bytes`. PDF viewers accept a prefix, such as mail headers.
 */
function hasPdfHeader(bytes: Uint8Array): boolean {
  const percentSign = '%'.charCodeAt(0);
  return bytes.some((byte, offset) => byte === percentSign && hasSignature(bytes, '%PDF-', offset));
}

async function readImageHeader(reader: FileReader, bytes: Uint8Array): Promise<ImageHeader | null> {
  let header = imageDimensionsFromData(bytes);
  const isJpeg = hasSignature(bytes, '\xff\xd8\xff', 0);
  if (!isJpeg && !hasSignature(bytes, 'ftyp', 4)) return header ?? null;

  for (const byteCount of EXTENDED_HEADER_BYTE_COUNTS) {
    header ??= imageDimensionsFromData(await reader.read(0, Math.min(byteCount, reader.byteCount)));
  }
  if (!header) throw new ImportError(isJpeg ? 'damaged' : 'unsupported');
  return header;
}

async function readFormat(reader: FileReader, checksum: Checksum): Promise<FileFormat> {
  if (reader.byteCount === 0) throw new ImportError('empty');
  if (reader.byteCount > MAX_FILE_BYTE_COUNT) throw new ImportError('tooManyBytes');

  const bytes = await reader.read(0, Math.min(HEADER_BYTE_COUNT, reader.byteCount));
  // The limits of a TIFF's pages are checked when it is opened.
  if (TIFF_SIGNATURES.some((signature) => hasSignature(bytes, signature, 0))) return 'tif';
  if (hasSignature(bytes, ZIP_SIGNATURE, 0)) {
    // The ZIP code loads on first use.
    const { openWalletArchive } = await import('@/lib/features/wallet/walletArchive');
    return (await openWalletArchive({ reader, checksum })).format;
  }
  const image = await readImageHeader(reader, bytes);
  if (image) {
    if (image.width * image.height > MAX_IMAGE_PIXEL_COUNT) throw new ImportError('tooManyPixels');
    return image.type === 'jpeg' ? 'jpg' : image.type;
  }
  if (hasPdfHeader(bytes)) return 'pdf';
  throw new ImportError('unsupported');
}

/**
 * Detects the format of the incoming file at `uri` from its header, without decoding it. Rejects
 * with `ImportError` if it is not a PDF, an image or a Wallet file, or if it exceeds a limit.
 */
export async function detectFileFormat(
  { checksum, fileStore }: Dependencies<'checksum' | 'fileStore'>,
  uri: string,
): Promise<FileFormat> {
  const reader = await fileStore.openIncoming(uri);
  try {
    return await readFormat(reader, checksum);
  } finally {
    await reader.close();
  }
}
