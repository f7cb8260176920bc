import type { IncomingFile } from '@/lib/services/fileStore';

const temporaryBlobs = new Map<string, Blob>();

/** Reads the stored or temporary file at `uri`. */
export async function readBlob(uri: string): Promise<Blob> {
  const temporaryBlob = temporaryBlobs.get(uri);
  if (temporaryBlob) return temporaryBlob;
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`ENOENT: no file at ${uri}`);
  return response.blob();
}

/** Returns an object URL for `blob`, which stands in for a temporary file. */
export function createTemporaryUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryBlobs.set(uri, blob);
  return uri;
}

export function createIncomingFile(file: File): IncomingFile {
  return { name: file.name, uri: createTemporaryUri(file) };
}

export function deleteTemporaryUri(uri: string): void {
  temporaryBlobs.delete(uri);
  URL.revokeObjectURL(uri);
}

export function deleteAllTemporaryUris(): void {
  for (const uri of temporaryBlobs.keys()) deleteTemporaryUri(uri);
}
