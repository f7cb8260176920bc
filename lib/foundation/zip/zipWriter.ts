import { strToU8, Zip, ZipPassThrough } from 'fflate';

import type { FileWriter } from '@/lib/services/fileStore';

// Info-ZIP's unzip garbles non-ASCII names in an archive that declares MS-DOS, fflate's default.
const UNIX_HOST_SYSTEM = 3;
const REGULAR_FILE_ATTRIBUTES = 0o100644 << 16;

export interface ZipWriter {
  addText(name: string, text: string): Promise<void>;
  /** Adds an entry with the chunks that `writeContent` writes, and returns that function's result. */
  addEntry<Result>(
    name: string,
    writeContent: (write: FileWriter['write']) => Promise<Result>,
  ): Promise<Result>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/** Stores entries uncompressed: images and PDFs, which are nearly all the bytes, do not shrink. */
export function createZipWriter(output: Pick<FileWriter, 'write'>): ZipWriter {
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
    async addEntry(name, writeContent) {
      const entry = startEntry(name);
      const result = await writeContent((chunk) => {
        entry.push(chunk);
        return flushChunks();
      });
      entry.push(new Uint8Array(0), true);
      await flushChunks();
      return result;
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
