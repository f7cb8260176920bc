import type { Mutex } from 'async-mutex';

import type { Database } from '@/lib/database/database';
import type { Services } from '@/lib/services/services';

import type { LibraryEvents } from './libraryEvents';

export interface AllDependencies extends Omit<Services, 'databaseFiles' | 'sqlDriver'> {
  database: Database;
  events: LibraryEvents;
  /**
   * Held from writing a file until the database refers to it, and while deleting files, so that
   * clean-up never sees a new file as unreferenced. It is not reentrant. Acquire it before a
   * transaction, never inside one.
   */
  storageMutex: Mutex;
}

/** Declares the dependencies that a function uses: `Dependencies<'database' | 'clock'>`. */
export type Dependencies<Name extends keyof AllDependencies> = Pick<AllDependencies, Name>;
