import type { IncomingFile } from '@/lib/services/fileStore';

const temporaryBlobs = new Map<string, Blob>();

/** Reads a stored or a temporary file. */
export async function readBlob(uri: string): Promise<Blob> {
  const temporaryBlob = temporaryBlobs.get(uri);
  if (temporaryBlob) return temporaryBlob;
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`ENOENT: no file at ${uri}`);
  return response.blob();
}

/** The preview's temporary files are object URLs. */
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
