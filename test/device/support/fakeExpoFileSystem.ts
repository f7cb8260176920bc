// expo-file-system over a temporary directory. It keeps the library's preconditions: a parent
// directory must exist, a missing entry cannot be deleted, and Android parses each URI strictly.
import fs from 'node:fs';
import nodePath from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import zlib from 'node:zlib';

export const device = { containerPath: '', availableByteCount: 0 };

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

function parseUri(uri) {
  if (/[[\]|^ ]/.test(uri)) throw new Error(`Illegal character in ${uri}`);
  return fileURLToPath(uri);
}

const formatUri = (path) => pathToFileURL(path).href.replace(/[[\]|^]/g, encodeURIComponent);

class Entry {
  constructor(...segments) {
    this.uri = Paths.join(...segments);
    this.path = parseUri(this.uri);
    this.name = nodePath.basename(this.path);
  }
  get parentDirectory() {
    return new Directory(formatUri(nodePath.dirname(this.path)));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isDirectory();
  }
  get size() {
    return this.list().reduce((total, entry) => total + entry.size, 0);
  }
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const uri = formatUri(nodePath.join(this.path, entry.name));
      return entry.isDirectory() ? new Directory(uri) : new File(uri);
    });
  }
}

export class File extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isFile();
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  create({ intermediates, overwrite }) {
    if (intermediates) fs.mkdirSync(nodePath.dirname(this.path), { recursive: true });
    // Like iOS, it reports no error when a full disk prevents the file's creation.
    if (device.availableByteCount > 0)
      fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(bytes) {
    if (device.availableByteCount === 0) throw new Error('No space left on device');
    fs.writeFileSync(this.path, bytes);
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async copy(destination, { overwrite }) {
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

const getContainerDirectory = (name) => new Directory(formatUri(`${device.containerPath}/${name}`));

export const Paths = {
  basename: (uri) => uri.split('/').pop(),
  join: (...segments) => segments.map((segment) => segment.uri ?? segment).join('/'),
  get document() {
    return getContainerDirectory('Documents');
  },
  get cache() {
    return getContainerDirectory('Caches');
  },
  get appleSharedContainers() {
    return { 'group.app.wristfolio': getContainerDirectory('AppGroup') };
  },
  get availableDiskSpace() {
    return device.availableByteCount;
  },
};

export const readDirectoryAsync = async (uri) => fs.readdirSync(parseUri(uri));

export async function getInfoAsync(uri) {
  const entry = [new File(uri), new Directory(uri)].find(({ exists }) => exists);
  return entry ? { exists: true, size: entry.size } : { exists: false };
}

export async function deleteAsync(uri, { idempotent }) {
  fs.rmSync(parseUri(uri), { recursive: true, force: idempotent });
}

/** Stands in for `modules/file-access`. */
export const fakeFileAccess = {
  async appendRange(sourceUri, offset, length, destinationUri) {
    const bytes = fs.readFileSync(parseUri(sourceUri)).subarray(offset, offset + length);
    fs.appendFileSync(parseUri(destinationUri), bytes);
    return { byteCount: bytes.length, crc32: zlib.crc32(bytes), readError: null };
  },
  getAvailableByteCount: async () => device.availableByteCount,
};
