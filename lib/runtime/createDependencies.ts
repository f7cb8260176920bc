import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { observeDamage } from '@/lib/database/damage';
import { openDatabase, type UpgradeListener } from '@/lib/database/openDatabase';
import type { AllDependencies } from '@/lib/foundation/dependencies';
import type { LibraryEventMap } from '@/lib/foundation/libraryEvents';
import type { Services } from '@/lib/services/services';

export async function createDependencies(
  { databaseFiles: _databaseFiles, sqlDriver, ...services }: Services,
  onUpgradeProgress?: UpgradeListener,
): Promise<AllDependencies> {
  const events = mitt<LibraryEventMap>();
  const observedDriver = observeDamage(sqlDriver, () => events.emit('databaseDamaged'));
  return {
    ...services,
    database: await openDatabase(observedDriver, services.logger, { onUpgradeProgress }),
    events,
    storageMutex: new Mutex(),
  };
}
