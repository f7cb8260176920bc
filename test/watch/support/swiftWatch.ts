import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';

import { registerCleanup } from '@/test/support/cleanups';

import { MONDAY_MORNING } from './phoneMessages';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

function startDriver(directory: string) {
  const child = spawn('bash', ['test/watch/with-swift', '.build/debug/StoreDriver', directory], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = readline.createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  const exit = once(child, 'exit');

  return {
    async send(command: object) {
      child.stdin.write(`${JSON.stringify(command)}\n`);
      const line = await lines.next();
      if (line.done) throw new Error(`StoreDriver exited: ${(await exit).filter(Boolean)}`);
      return JSON.parse(line.value);
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/** Runs the watch's Swift Core in a process of its own, on an empty directory. */
export function createSwiftWatch() {
  // The directory is inside the project, which is all that a driver under SWIFT_ROOT can see.
  const directory = fs.mkdtempSync(path.join(PROJECT_DIRECTORY, '.build/watch-'));
  const storeDirectory = path.join(directory, 'store');
  const startProcess = () => startDriver(path.relative(PROJECT_DIRECTORY, directory));
  let driver = startProcess();
  let isStorageFull = false;
  registerCleanup(async () => {
    await driver.kill();
    fs.rmSync(directory, { recursive: true });
  });

  return {
    storeDirectory,
    /** Deletes the store's files, as a reinstall does. */
    erase: () => fs.rmSync(storeDirectory, { recursive: true, force: true }),
    /** With `killAtWrite`, the process is killed before that zero-based write, and this rejects. */
    receiveFile: (bytes: Uint8Array, metadata: object, killAtWrite?: number) =>
      driver.send({
        file: {
          base64: Buffer.from(bytes).toString('base64'),
          metadata: JSON.stringify(metadata),
          isStorageFull,
          killAtWrite,
        },
      }),
    receiveUserInfo: (json: string) => driver.send({ userInfo: { json } }),
    async receiveApplicationContext(json: string) {
      await driver.send({ applicationContext: { json } });
    },
    getInventory: () => driver.send({ inventory: {} }),
    getStrings: () => driver.send({ strings: {} }),
    listShownItems: (now = MONDAY_MORNING) => driver.send({ items: { now } }),
    findWidgetItem: (now = MONDAY_MORNING) => driver.send({ widgetItem: { now } }),
    listDarkRectangles: (code: object, screen: object, hasSecondLine = false) =>
      driver.send({ darkRectangles: { code, screen, hasSecondLine } }),
    setStorageFull(value: boolean) {
      isStorageFull = value;
    },
    /** Kills the process, and starts another on the same directory. */
    async restart() {
      await driver.kill();
      driver = startProcess();
    },
    /** Expects that `delivery` ends with the process being killed, and starts another. */
    async restartAfterKill(delivery: Promise<unknown>) {
      await expect(delivery).rejects.toThrow('SIGKILL');
      driver = startProcess();
    },
  };
}
