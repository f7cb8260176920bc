import type { Database } from '@/lib/database/database';
import { getPreference, setPreference } from '@/lib/database/preferences';

import { listRunningSteps, setStepStatuses, type RunningStep } from './recognitionSteps';

const INTERRUPTIONS_KEY = 'recognitionInterruptions';

export const MAX_INTERRUPTION_COUNT = 3;

/**
 * Marks as failed, and returns, each step that was `running` at `MAX_INTERRUPTION_COUNT` launches.
 * Otherwise a page that crashes a native engine would crash the app at every launch.
 */
export async function failRepeatedlyInterruptedSteps(database: Database): Promise<RunningStep[]> {
  const runningSteps = await listRunningSteps(database);
  if (runningSteps.length === 0) return [];

  return database.runTransaction(async (transaction) => {
    const json = await getPreference(transaction, INTERRUPTIONS_KEY);
    const previousCounts = JSON.parse(json ?? '{}') as Record<string, number>;
    const counts: Record<string, number> = {};
    const failedSteps: RunningStep[] = [];

    for (const runningStep of runningSteps) {
      const { pageId, step } = runningStep;
      const stepKey = `${pageId}:${step}`;
      const count = (previousCounts[stepKey] ?? 0) + 1;
      if (count < MAX_INTERRUPTION_COUNT) {
        counts[stepKey] = count;
      } else {
        await setStepStatuses(transaction, pageId, { [step]: 'failed' });
        failedSteps.push(runningStep);
      }
    }
    await setPreference(transaction, INTERRUPTIONS_KEY, JSON.stringify(counts));
    return failedSteps;
  });
}
