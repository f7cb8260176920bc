import { createDatabase } from '@/lib/database/database';
import { createDependencies } from '@/lib/runtime/createDependencies';

import { runCleanups } from './cleanups';
import { createTestDependencies } from './testDependencies';

export const FAULT_KINDS = ['storageFull', 'kill'] as const;

type FaultKind = (typeof FAULT_KINDS)[number];

/** Wraps the file store and the database so that write number `faultIndex`, from 0, fails. */
function injectFault(services, kind: FaultKind, faultIndex: number) {
  const { databaseFiles, fileStore, settingsStore, sqlDriver } = services;
  let writeCount = 0;
  const hasFired = () => writeCount > faultIndex;

  // After a kill, every write fails. On a full disk, only those succeed for which `freesSpace` holds.
  function guardWrite(write, freesSpace = (..._arguments) => false) {
    return async (...writeArguments) => {
      const writeIndex = writeCount++;
      if (kind === 'kill' && hasFired()) throw new Error('The process was killed');
      if (writeIndex === faultIndex || (hasFired() && !freesSpace(...writeArguments))) {
        throw new Error('ENOSPC: no space left on device');
      }
      return write(...writeArguments);
    };
  }

  return {
    hasFired,
    services: {
      ...services,
      databaseFiles: {
        createReplacement: guardWrite(databaseFiles.createReplacement),
        swapInReplacement: guardWrite(databaseFiles.swapInReplacement),
        delete: guardWrite(databaseFiles.delete, () => true),
      },
      fileStore: {
        ...fileStore,
        writeBytes: guardWrite(fileStore.writeBytes),
        copy: guardWrite(fileStore.copy),
        move: guardWrite(fileStore.move),
        moveIn: guardWrite(fileStore.moveIn),
        delete: guardWrite(fileStore.delete, () => true),
        clearExternalCopies: guardWrite(fileStore.clearExternalCopies, () => true),
        async openWriter(path) {
          const writer = await guardWrite(fileStore.openWriter)(path);
          return {
            ...writer,
            write: guardWrite(writer.write),
            copyFrom: guardWrite(writer.copyFrom),
          };
        },
      },
      settingsStore: {
        ...settingsStore,
        setItem: guardWrite(settingsStore.setItem),
        clear: guardWrite(settingsStore.clear, () => true),
      },
      sqlDriver: {
        ...sqlDriver,
        run: guardWrite(sqlDriver.run),
        execute: guardWrite(sqlDriver.execute, (sql) => sql === 'ROLLBACK'),
      },
    },
  };
}

/**
 * Runs a scenario once for each file or database write of `act`, with that write failing, and once
 * without a fault. Each run has a new store. Resolves with the number of writes that were failed.
 *
 * - `arrange(dependencies)` fills the store and returns a context.
 * - `act(dependencies, context)` receives the failing dependencies.
 * - `assert(dependencies, context, { error, hasFired })` receives the reopened store, before any
 *   orphaned file is deleted. `error` is what `act` rejected with, or null.
 */
export async function runWithEachFault(kind: FaultKind, { arrange, act, assert }) {
  for (let faultIndex = 0; ; faultIndex++) {
    const dependencies = await createTestDependencies();
    const context = await arrange(dependencies);
    const { services, hasFired } = injectFault(dependencies, kind, faultIndex);
    const database = createDatabase(services.sqlDriver, services.logger);

    const error = await act({ ...services, database }, context).then(
      () => null,
      (reason) => reason,
    );

    // SQLite rolls back the transaction of a killed process. SAVEPOINT opens one if none was left open.
    if (kind === 'kill') await dependencies.sqlDriver.execute('SAVEPOINT reopen; ROLLBACK');
    const reopenedDependencies = { ...dependencies, ...(await createDependencies(dependencies)) };
    try {
      await assert(reopenedDependencies, context, { error, hasFired: hasFired() });
    } catch (failure) {
      failure.message = `With ${kind} at write ${faultIndex}: ${failure.message}`;
      throw failure;
    }
    await runCleanups();
    if (!hasFired()) return faultIndex;
  }
}
