/** A file outside the store: a temporary copy made by a picker, the scanner or the share action. */
export interface IncomingFile {
  uri: string;
  name: string;
  /** If present, no file exists at `uri` until `write` has resolved. */
  deferredCopy?: {
    /** The size that the original's provider reports, or 0 if it reports none. */
    byteCount: number;
    /** Leaves no file if it rejects. */
    write(): Promise<void>;
  };
}

export interface FileReader {
  readonly uri: string;
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface CopyResult {
  /** The bytes that were appended: fewer than requested if the source ended or could not be read. */
  byteCount: number;
  crc32: number;
  /** The message of the read that ended the copy, or null. */
  readError: string | null;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** Appends `length` bytes of `reader` from `offset`, off the JavaScript thread. Only a failed write rejects. */
  copyFrom(reader: FileReader, offset: number, length: number): Promise<CopyResult>;
  close(): Promise<void>;
}

/**
 * The app's private files. Every `path` is relative to the app's directory, which iOS moves on an
 * update or restore. A method that creates a file also creates its parent directories and replaces
 * an existing file. Writes are not atomic: write to a temporary path, then `move`.
 */
export interface FileStore {
  /** Returns the URI of `path`. It is valid until the app exits, and must not be persisted. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Returns the size of a file, the total size of a directory, or 0 if `path` does not exist. */
  getByteCount(path: string): Promise<number>;
  /**
   * Returns the time of the last write to `path` in milliseconds since the Unix epoch, or 0 if
   * unknown.
   */
  getModificationTime(path: string): Promise<number>;
  getAvailableByteCount(): Promise<number>;
  /** Returns the entries' names, or none if `directoryPath` does not exist. The root is `''`. */
  list(directoryPath: string): Promise<string[]>;
  /** Creates the directory at `path` and its parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Encodes the file at `path` off the JavaScript thread, without line breaks. */
  readBase64(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Opens the `IncomingFile` or other temporary file at `uri`. Rejects if it does not exist. */
  openIncoming(uri: string): Promise<FileReader>;
  /** Deletes the temporary file at `uri`. A missing file is not an error. */
  deleteIncoming(uri: string): Promise<void>;
  /** Moves the temporary file at `uri` to `destinationPath` in the store. */
  moveIn(uri: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
  /** Deletes the copies kept outside the store: picker, scanner and image caches, the app group. */
  clearExternalCopies(): Promise<void>;
}
