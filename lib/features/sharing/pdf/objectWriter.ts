import { strToU8, zlibSync } from 'fflate';

import type { ExportOutput } from '@/lib/features/sharing/exportOutput';
import type { FileReader } from '@/lib/services/fileStore';

/** An indirect reference, such as "12 0 R". */
export type Reference = string;

/** Each `write` method takes the entries of a dictionary, and returns the object's reference. */
export interface ObjectWriter {
  /** Returns a reference for an object that is referred to before it is written. */
  reserveReference(): Reference;
  writeDictionary(entries: string, reservedReference?: Reference): Promise<Reference>;
  /** If `stream` is a `FileReader`, its bytes do not pass through JavaScript. */
  writeStream(entries: string, stream: Uint8Array | FileReader): Promise<Reference>;
  writeCompressedStream(entries: string, content: string | Uint8Array): Promise<Reference>;
  /** Writes the cross-reference table and the trailer with `trailerEntries`. */
  finish(trailerEntries: string): Promise<void>;
}

/** Writes the header of a PDF to `output`, then its objects. It retains only their byte offsets. */
export async function createObjectWriter(output: ExportOutput): Promise<ObjectWriter> {
  const objectOffsets: number[] = [];
  let byteCount = 0;

  async function writeChunk(chunk: string | Uint8Array): Promise<void> {
    const bytes = encodeContent(chunk);
    await output.write(bytes);
    byteCount += bytes.length;
  }

  function reserveReference(): Reference {
    objectOffsets.push(0);
    return `${objectOffsets.length} 0 R`;
  }

  function startObject(reference: Reference, entries: string, suffix: string): Promise<void> {
    const objectNumber = parseInt(reference, 10);
    objectOffsets[objectNumber - 1] = byteCount;
    return writeChunk(`${objectNumber} 0 obj\n<< ${entries} >>\n${suffix}\n`);
  }

  async function writeStream(entries: string, stream: Uint8Array | FileReader): Promise<Reference> {
    const reference = reserveReference();
    const isFile = 'read' in stream;
    const length = isFile ? stream.byteCount : stream.length;
    await startObject(reference, `${entries} /Length ${length}`, 'stream');
    await (isFile ? output.copyFrom(stream, 0, length) : output.write(stream));
    byteCount += length;
    await writeChunk('\nendstream\nendobj\n');
    return reference;
  }

  // The comment's non-ASCII bytes mark the file as binary.
  await writeChunk('%PDF-1.4\n%âãÏÓ\n');

  return {
    reserveReference,
    async writeDictionary(entries, reference = reserveReference()) {
      await startObject(reference, entries, 'endobj');
      return reference;
    },
    writeStream,
    writeCompressedStream: (entries, content) =>
      writeStream(
        `${entries} /Filter /FlateDecode`,
        zlibSync(encodeContent(content), { level: 3 }),
      ),
    finish(trailerEntries) {
      // Each entry of the table is exactly 20 bytes long.
      const entries = objectOffsets.map(
        (offset) => `${String(offset).padStart(10, '0')} 00000 n \n`,
      );
      const entryCount = entries.length + 1;
      return writeChunk(
        `xref\n0 ${entryCount}\n0000000000 65535 f \n${entries.join('')}` +
          `trailer\n<< /Size ${entryCount} ${trailerEntries} >>\nstartxref\n${byteCount}\n%%EOF\n`,
      );
    },
  };
}

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content;
}
