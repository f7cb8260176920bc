import fs from 'node:fs';

import { MIGRATIONS } from '@/lib/database/migrations';
import { getFormatVersion, openDatabase } from '@/lib/database/openDatabase';
import { createFakeServices } from '@/test/fakes/fakeServices';

const VERSION_1_BYTES = fs.readFileSync('test/fixtures/format-1/library.db');
const [VERSION_1_STEPS, VERSION_2_STEPS] = MIGRATIONS;

async function listFractions({ sqlDriver, logger }) {
  const fractions = [];
  await openDatabase(sqlDriver, logger, { onUpgradeProgress: (value) => fractions.push(value) });
  return fractions;
}

/** Runs the first `stepCount` steps of the upgrade to version 2, and never commits them. */
async function killUpgradeAfterSteps({ sqlDriver, logger }, stepCount) {
  await new Promise((reportSuspension) => {
    function suspendUpgrade() {
      reportSuspension();
      return new Promise(() => {});
    }
    const steps = [...VERSION_2_STEPS.slice(0, stepCount), suspendUpgrade];
    void openDatabase(sqlDriver, logger, { migrations: [VERSION_1_STEPS, steps] });
  });
  // SQLite rolls back the transaction of a killed process.
  await sqlDriver.execute('ROLLBACK');
}

it('reports progress before each step of an upgrade', async () => {
  const services = await createFakeServices(VERSION_1_BYTES);

  expect(await listFractions(services)).toEqual(
    VERSION_2_STEPS.map((_step, index) => index / VERSION_2_STEPS.length),
  );
});

it('reports no progress for a new database', async () => {
  expect(await listFractions(await createFakeServices())).toEqual([]);
});

it.each(VERSION_2_STEPS.map((_step, index) => index + 1))(
  'upgrades on the next launch after a kill that follows step %i',
  async (stepCount) => {
    const { sqlDriver, logger } = await createFakeServices(VERSION_1_BYTES);
    const countPages = () => sqlDriver.query('SELECT count(*) FROM pages');
    const expectedCount = await countPages();
    await killUpgradeAfterSteps({ sqlDriver, logger }, stepCount);

    await openDatabase(sqlDriver, logger);

    expect([await getFormatVersion(sqlDriver), await countPages()]).toEqual([2, expectedCount]);
  },
);
