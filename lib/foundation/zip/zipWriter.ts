import { strToU8 } from 'fflate';

import type { Dependencies } from '@/lib/foundation/dependencies';
import type { CopyResult, FileWriter } from '@/lib/services/fileStore';

import {
  encodeDataDescriptor,
  encodeDirectoryHeader,
  encodeEndRecords,
  encodeLocalHeader,
  getDosDateTime,
} from './zipRecords';

type Write = FileWriter['write'];
type EntryContent = Pick<CopyResult, 'byteCount' | 'crc32'>;

export interface ZipWriter {
  addText(name: string, text: string): Promise<void>;
  /** Adds the entry `name` with the chunks that `writeContent` writes. */
  addEntry(name: string, writeContent: (write: Write) => Promise<void>): Promise<void>;
  /**
   * Adds the entry `name`, whose content `appendContent` appends directly to the output file.
   * Returns the result of `appendContent`.
   */
  addCopiedEntry<Content extends EntryContent>(
    name: string,
    appendContent: () => Promise<Content>,
  ): Promise<Content>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/**
 * Passes a ZIP archive to `write`. Entries are uncompressed, because images and PDFs, which are
 * nearly all of the bytes, are already compressed. fflate's writer would checksum every byte in
 * JavaScript.
 */
export function createZipWriter(
  { checksum, clock }: Dependencies<'checksum' | 'clock'>,
  write: Write,
): ZipWriter {
  const dosDateTime = getDosDateTime(clock.getTime());
  const directoryHeaders: Uint8Array[] = [];
  let offset = 0;

  function writeRecord(bytes: Uint8Array): Promise<void> {
    offset += bytes.length;
    return write(bytes);
  }

  const addCopiedEntry: ZipWriter['addCopiedEntry'] = async (name, appendContent) => {
    const header = { name: strToU8(name), dosDateTime, headerOffset: offset };
    await writeRecord(encodeLocalHeader(header));
    const content = await appendContent();
    offset += content.byteCount;
    const entry = { ...header, ...content };
    await writeRecord(encodeDataDescriptor(entry));
    directoryHeaders.push(encodeDirectoryHeader(entry));
    return content;
  };

  const addEntry: ZipWriter['addEntry'] = async (name, writeContent) => {
    await addCopiedEntry(name, async () => {
      const crc32 = checksum.createCrc32();
      let byteCount = 0;
      await writeContent((chunk) => {
        crc32.update(chunk);
        byteCount += chunk.length;
        return write(chunk);
      });
      return { byteCount, crc32: crc32.getValue() };
    });
  };

  return {
    addText: (name, text) => addEntry(name, (writeChunk) => writeChunk(strToU8(text))),
    addEntry,
    addCopiedEntry,
    async finish() {
      const directoryOffset = offset;
      for (const header of directoryHeaders) await writeRecord(header);
      const entryCount = directoryHeaders.length;
      await write(encodeEndRecords(entryCount, directoryOffset, offset - directoryOffset));
    },
  };
}
