import { createDependencies } from '@/lib/runtime/createDependencies';
import { createFakeServices } from '@/test/fakes/fakeServices';

// The migrations take longer than most tests, so only the first call in a test file runs them.
let migratedDatabaseBytes: Uint8Array | undefined;

/** Returns the fake services together with an empty, migrated database. No worker is running. */
export async function createTestDependencies() {
  const services = await createFakeServices(migratedDatabaseBytes);
  const dependencies = await createDependencies(services);
  migratedDatabaseBytes ??= services.sqlDriver.exportBytes();
  return { ...services, ...dependencies };
}
