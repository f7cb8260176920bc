import { getSettings, updateSettings } from '@/lib/features/settings/settings';
import { createTestDependencies } from '@/test/support/testDependencies';

it('keeps the changes of two concurrent updates', async () => {
  const dependencies = await createTestDependencies();

  await Promise.all([
    updateSettings(dependencies, { appearance: 'dark' }),
    updateSettings(dependencies, { libraryLayout: 'grid' }),
  ]);

  expect(await getSettings(dependencies)).toMatchObject({
    appearance: 'dark',
    libraryLayout: 'grid',
  });
});
