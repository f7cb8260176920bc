import type { Transaction } from '@/lib/database/database';

import { migrateToVersion1 } from './001';
import { migrateToVersion2 } from './002';

/** Runs with foreign keys off, so a deleted row does not cascade and a table can be rebuilt. */
export type Migration = (transaction: Transaction) => Promise<void>;

/** Entry `n` upgrades `user_version` from `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [migrateToVersion1, migrateToVersion2];
