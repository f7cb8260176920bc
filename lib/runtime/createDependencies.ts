import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { openDatabase } from '@/lib/database/openDatabase';
import type { AllDependencies } from '@/lib/foundation/dependencies';
import type { LibraryEventMap } from '@/lib/foundation/libraryEvents';
import type { Services } from '@/lib/services/services';

export async function createDependencies({
  sqlDriver,
  ...services
}: Services): Promise<AllDependencies> {
  return {
    ...services,
    database: await openDatabase(sqlDriver, services.logger),
    events: mitt<LibraryEventMap>(),
    storageMutex: new Mutex(),
  };
}
