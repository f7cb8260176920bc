import { useEffect, useState, type ReactNode } from 'react';

import { DeferredNavigation } from '@/components/shell/DeferredNavigation';
import { useLockState } from '@/hooks/useLockState';
import { useRuntime } from '@/hooks/useRuntime';
import { reminderStrings } from '@/lib/i18n/strings';
import { getDocumentRoute } from '@/lib/navigation/routes';

/** Opens the document of a tapped reminder, once the app is unlocked. */
export function ReminderListener(): ReactNode {
  const { notifier } = useRuntime();
  const isLocked = useLockState().status === 'locked';
  const [documentId, setDocumentId] = useState<string | null>(null);

  useEffect(() => notifier.subscribeToTaps(setDocumentId), [notifier]);

  if (documentId === null || isLocked) return null;
  return (
    <DeferredNavigation
      key={documentId}
      href={getDocumentRoute(documentId, { tab: 'info' })}
      waitingMessage={reminderStrings.documentWaiting}
      onNavigate={() => setDocumentId(null)}
    />
  );
}
