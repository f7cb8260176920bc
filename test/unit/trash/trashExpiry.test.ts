import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';
import { DAY_MS } from '@/lib/features/trash/retention';
import { trashDocuments } from '@/lib/features/trash/trashActions';
import { createTrashExpiry } from '@/lib/features/trash/trashExpiry';
import { listTrashItems } from '@/lib/features/trash/trashItems';
import { registerCleanup } from '@/test/support/cleanups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies);
  await trashDocuments(dependencies, [document.id]);
});

async function startExpiry() {
  const expiry = createTrashExpiry(dependencies);
  registerCleanup(expiry.stop);
  await expiry.start();
  await expiry.waitUntilIdle();
  return expiry;
}

/** Moves the clock by each of `dayCounts` in turn, and launches the app after each move. */
async function launchAfterEachStep(dayCounts) {
  for (const dayCount of dayCounts) {
    dependencies.clock.advance(dayCount * DAY_MS);
    await (await startExpiry()).stop();
  }
}

async function listRemainingDayCounts() {
  const { items } = await listTrashItems(dependencies.database);
  return items.map(({ remainingDayCount }) => remainingDayCount);
}

const repeatStep = (dayCount, stepCount) => Array(stepCount).fill(dayCount);

it.each([
  ['29 daily launches', repeatStep(1, 29), [1]],
  ['30 daily launches', repeatStep(1, 30), []],
  ['4 weekly launches', repeatStep(7, 4), [2]],
  ['6 weekly launches', repeatStep(7, 6), []],
  ['a jump of a year', [365], [23]],
  ['a jump of a year and further launches', [365, 0, 0, 0], [23]],
  ['a jump of a year and its correction', [2, 365, -365], [28]],
  ['a jump back and its correction', [2, -365, 365], [28]],
  ['a jump back', [-365], [30]],
  ['a jump of a year with two days left', [...repeatStep(7, 4), 365, 0], [1]],
  ['a jump forward and 23 daily launches', [365, ...repeatStep(1, 23)], []],
  ['a jump back and 37 daily launches', [-365, ...repeatStep(1, 37)], []],
])('has the expected remainingDayCount after %s', async (_name, dayCounts, expectedDayCounts) => {
  await launchAfterEachStep(dayCounts);

  expect(await listRemainingDayCounts()).toEqual(expectedDayCounts);
});

it('deletes the files of an expired document', async () => {
  await launchAfterEachStep(repeatStep(1, 30));

  expect(await dependencies.fileStore.list(SOURCES_DIRECTORY)).toEqual([]);
});

it('counts down while the app keeps running', async () => {
  const expiry = await startExpiry();

  dependencies.clock.advance(DAY_MS);
  await expiry.waitUntilIdle();

  expect(await listRemainingDayCounts()).toEqual([29]);
});

it('counts down on a return to the foreground', async () => {
  const { appLifecycle, clock } = dependencies;
  const expiry = await startExpiry();
  // The system suspends timers in the background, so only the time moves.
  jest.spyOn(clock, 'getTime').mockReturnValue(clock.getTime() + DAY_MS);

  appLifecycle.emit('active');
  await expiry.waitUntilIdle();

  expect(await listRemainingDayCounts()).toEqual([29]);
});
