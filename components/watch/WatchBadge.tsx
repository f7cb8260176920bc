import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { watchStrings } from '@/lib/i18n/strings';
import { useGetWatchItemStatusQuery } from '@/lib/store/watchApi';

import { STATUS_STYLES } from './statusStyles';

export function WatchBadge({ documentId }: { documentId: string }): ReactNode {
  // `data` would keep the previous document's status in a recycled list row.
  const { currentData: status } = useGetWatchItemStatusQuery(documentId);
  if (!status) return null;
  return (
    <Badge icon="watch" label={watchStrings.badge[status]} color={STATUS_STYLES[status].color} />
  );
}
