import { strToU8, Zip, ZipPassThrough } from 'fflate';

import type { FileReader, FileWriter } from '@/lib/services/fileStore';

import { CHUNK_BYTE_COUNT } from './zipLimits';

// Info-ZIP's unzip garbles non-ASCII names in an archive that declares MS-DOS, fflate's default.
const UNIX_HOST_SYSTEM = 3;
const REGULAR_FILE_ATTRIBUTES = 0o100644 << 16;

export interface ZipWriter {
  addText(name: string, text: string): Promise<void>;
  /** Copies the file in chunks, and awaits `onChunk` after each. */
  addFile(name: string, reader: FileReader, onChunk: () => Promise<void>): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/** Stores entries uncompressed: images and PDFs, which are nearly all the bytes, do not shrink. */
export function createZipWriter(output: FileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      if (chunk.length > 0) await output.write(chunk);
    }
  }

  function startEntry(name: string): ZipPassThrough {
    const entry = new ZipPassThrough(name);
    entry.os = UNIX_HOST_SYSTEM;
    entry.attrs = REGULAR_FILE_ATTRIBUTES;
    zip.add(entry);
    return entry;
  }

  return {
    async addText(name, text) {
      startEntry(name).push(strToU8(text), true);
      await flushChunks();
    },
    async addFile(name, reader, onChunk) {
      const entry = startEntry(name);
      for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTE_COUNT) {
        entry.push(
          await reader.read(offset, Math.min(CHUNK_BYTE_COUNT, reader.byteCount - offset)),
        );
        await flushChunks();
        await onChunk();
      }
      entry.push(new Uint8Array(0), true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
