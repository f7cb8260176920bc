import { createDependencies } from '@/lib/runtime/createDependencies';
import { createFakeServices } from '@/test/fakes/fakeServices';

/** Returns the fake services together with a migrated database. No worker is running. */
export async function createTestDependencies() {
  const services = await createFakeServices();
  return { ...services, ...(await createDependencies(services)) };
}
