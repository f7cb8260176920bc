import { expect, type Page } from '@playwright/test';

import { WATCH_CHANNEL_NAME, type WatchControls } from '../../../../dev/watch/watchChannel';

/** `stall` makes a call wait forever, and `fail` makes it reject. */
type Fault = 'stall' | 'fail';

// The shortest time for which a toast is shown.
const MIN_HELD_TIMER_DELAY_MS = 2500;

function dropLongTimers(minDelayMs: number) {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...parameters) =>
    delayMs >= minDelayMs ? 0 : setTimeout(callback, delayMs, ...parameters);
}

/** Runs in the page. The SQLite worker never receives `sql`, so its caller waits forever. */
function dropStatement(sql: string) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, transferables) {
    if (message.argumentList?.some(({ value }) => value === sql)) window.isStatementDropped = true;
    else postMessage.call(this, message, transferables);
  };
}

async function deleteDatabaseDirectory() {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry('database', { recursive: true });
}

/** Holds the running app in states that are transient, or that no user action can produce. */
export class Simulator {
  constructor(private readonly page: Page) {}

  /** Resolves with the rows of `sql`. It emits no event. */
  runSql(sql: string, parameters: unknown[] = []) {
    return this.page.evaluate(
      (statement) => window.preview.runtime.database.query(statement.sql, statement.parameters),
      { sql, parameters },
    );
  }

  async getDocumentId(title: string): Promise<string> {
    const [{ id }] = await this.runSql('SELECT id FROM documents WHERE title = ?', [title]);
    return id;
  }

  /** Runs `sql` with the document's id as `?1`, and notifies the app of the change. */
  async changeDocument(title: string, sql: string) {
    const documentId = await this.getDocumentId(title);
    await this.runSql(sql, [documentId]);
    await this.page.evaluate(
      (id) => window.preview.runtime.events.emit('documentsChanged', { documentIds: [id] }),
      documentId,
    );
  }

  /** Stops the workers, and gives `status` to both steps of the pages from `firstPageIndex` on. */
  async setRecognitionStatus(title: string, status: 'pending' | 'failed', firstPageIndex = 0) {
    await this.page.evaluate(() => window.preview.runtime.stopBackgroundWork());
    await this.changeDocument(
      title,
      `UPDATE pages SET ocr_status = '${status}', code_scan_status = '${status}', ocr_text = ''
       WHERE document_id = ?1 AND order_index >= ${firstPageIndex}`,
    );
  }

  /** Applies `fault` to `methodPath`, such as `fileStore.openWriter`, after `passingCallCount` calls. */
  injectFault(methodPath: string, fault: Fault, passingCallCount = 0) {
    return this.page.evaluate(
      (options) => {
        const [serviceName, methodName] = options.methodPath.split('.');
        const service = window.preview.runtime[serviceName];
        const method = service[methodName];
        if (!method) throw new Error(`The runtime has no method ${options.methodPath}`);
        let callCount = 0;
        service[methodName] = (...parameters) => {
          if (callCount++ < options.passingCallCount) return method(...parameters);
          if (options.fault === 'stall') return new Promise(() => undefined);
          return Promise.reject(new Error(`Injected fault in ${options.methodPath}`));
        };
      },
      { methodPath, fault, passingCallCount },
    );
  }

  /** Applies `fault` to every database read, and invalidates the cached reads. */
  async breakReads(fault: Fault) {
    await this.injectFault('database.query', fault);
    await this.injectFault('database.runTransaction', fault);
    await this.page.evaluate(() =>
      window.preview.runtime.events.emit('databaseReplaced', { cause: 'deletion' }),
    );
  }

  /** Keeps each later toast on screen until the next one replaces it. */
  holdToasts() {
    return this.page.evaluate(dropLongTimers, MIN_HELD_TIMER_DELAY_MS);
  }

  /** `holdToasts` from the start of each later launch. */
  holdLaunchToasts() {
    return this.page.addInitScript(dropLongTimers, MIN_HELD_TIMER_DELAY_MS);
  }

  /** Replaces the database with one of format version 1, and stalls its upgrade at the last step. */
  async stallUpgrade() {
    await this.page.addInitScript(dropStatement, 'PRAGMA user_version = 2');
    await this.page.goto('/favicon.svg');
    // The SQLite worker keeps its files locked briefly after its page has unloaded.
    await expect(() => this.page.evaluate(deleteDatabaseDirectory)).toPass();
    // The first launch commits version 1, and the second one upgrades it.
    for (let launchCount = 0; launchCount < 2; launchCount++) {
      await this.page.goto('/');
      await this.page.waitForFunction(() => window.isStatementDropped);
    }
  }

  /** Waits until no page image is being rendered. It times out while a file operation is stalled. */
  waitForPageImages() {
    return expect(this.page.locator('[aria-busy="true"]')).toHaveCount(0);
  }

  setWatchControls(changes: Partial<WatchControls>) {
    return this.page.evaluate(
      ({ channelName, command }) => new BroadcastChannel(channelName).postMessage(command),
      { channelName: WATCH_CHANNEL_NAME, command: { type: 'setControls', changes } },
    );
  }
}
