import { lockStrings } from '@/lib/i18n/strings';
import { logError } from '@/lib/services/logger';
import type { Services } from '@/lib/services/services';

import { isLockEnabled } from './lockSetting';

/**
 * Enforces the app lock after a failed launch, when no `AppLock` exists. Resolves to true if
 * `sqlDriver` reads the lock as disabled, or if `authenticator` succeeds or is unavailable.
 */
export async function authorizeRecovery({
  authenticator,
  logger,
  sqlDriver,
}: Pick<Services, 'authenticator' | 'logger' | 'sqlDriver'>): Promise<boolean> {
  try {
    if (!(await isLockEnabled(sqlDriver))) return true;
  } catch (error) {
    logError(logger, 'isLockEnabled', error);
  }
  const result = await authenticator.authenticate(lockStrings.unlockPrompt);
  return result === 'success' || result === 'unavailable';
}
