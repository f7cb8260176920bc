import type { Transaction } from '@/lib/database/database';

import { migrateToVersion1 } from './001';
import { VERSION_2_STEPS } from './002';

/** Runs with foreign keys off, so a deleted row does not cascade and a table can be rebuilt. */
type MigrationStep = (transaction: Transaction) => Promise<void>;

/** Its steps run in one transaction, and each one advances the upgrade's progress. */
export type Migration = readonly MigrationStep[];

/** Entry `n` upgrades `user_version` from `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [[migrateToVersion1], VERSION_2_STEPS];
