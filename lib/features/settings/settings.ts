import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Dependencies } from '@/lib/foundation/dependencies';

const SETTINGS_KEY = 'settings';

// All settings share one value, so concurrent updates would overwrite each other's changes.
const updateMutex = new Mutex();

const settingsSchema = z.object({
  syncQuality: z.enum(['standard', 'compact']).catch('standard'),
  /** The time at which this device last shared a backup. A restore does not change it. */
  lastBackupTime: z.number().nullable().catch(null),
  diagnosticsEnabled: z.boolean().catch(false),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  librarySort: z.enum(['newest', 'title', 'recentlyOpened', 'documentDate']).catch('newest'),
  libraryLayout: z.enum(['list', 'grid']).catch('list'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SyncQuality = Settings['syncQuality'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export async function getSettings({
  settingsStore,
}: Dependencies<'settingsStore'>): Promise<Settings> {
  const json = await settingsStore.getItem(SETTINGS_KEY);
  return settingsSchema.parse(JSON.parse(json ?? '{}'));
}

export async function updateSettings(
  dependencies: Dependencies<'settingsStore' | 'events'>,
  changes: Partial<Settings>,
): Promise<void> {
  await updateMutex.runExclusive(async () => {
    const settings = { ...(await getSettings(dependencies)), ...changes };
    await dependencies.settingsStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
  });
  dependencies.events.emit('settingsChanged');
}
