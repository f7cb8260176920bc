import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';
import { pathToFileURL } from 'node:url';

import { device } from './fakeExpoFileSystem';

/** Gives each test of the calling file an empty app container with free space. */
export function setUpContainer() {
  beforeEach(() => {
    device.containerPath = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'wristfolio-container-'));
    device.availableByteCount = 1e9;
  });
  afterEach(() => fs.rmSync(device.containerPath, { recursive: true }));
}

/** Writes `content` to `path`, which is relative to the container. Returns the file's URI. */
export function writeContainerFile(path, content = 'content') {
  const absolutePath = nodePath.join(device.containerPath, path);
  fs.mkdirSync(nodePath.dirname(absolutePath), { recursive: true });
  fs.writeFileSync(absolutePath, content);
  return pathToFileURL(absolutePath).href;
}

export function hasContainerFile(path) {
  return fs.existsSync(nodePath.join(device.containerPath, path));
}
