import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { shellStrings } from '@/lib/i18n/strings';

import { FullScreenMessage } from './FullScreenMessage';

export function UpgradeScreen({ fraction }: { fraction: number }): ReactNode {
  return (
    <FullScreenMessage title={shellStrings.upgradeTitle} message={shellStrings.upgradeMessage}>
      <ProgressBar label={shellStrings.upgradeTitle} fraction={fraction} />
    </FullScreenMessage>
  );
}
