import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { useGetWatchItemStatusQuery } from '@/lib/store/watchApi';

const BADGES = {
  pending: { label: 'Pending', color: 'warning' },
  sent: { label: 'On watch', color: 'success' },
  failed: { label: 'Failed', color: 'danger' },
} as const;

export function WatchBadge({ documentId }: { documentId: string }): ReactNode {
  // `data` would keep the previous document's status in a recycled list row.
  const { currentData: status } = useGetWatchItemStatusQuery(documentId);
  return status ? <Badge icon="watch" {...BADGES[status]} /> : null;
}
