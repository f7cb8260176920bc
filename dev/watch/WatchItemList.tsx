import type { ReactNode } from 'react';

import type { UpsertMessage } from '@/lib/features/watch/messages';

import { orderItems } from './core/itemOrder';
import { listItemScreens } from './core/itemScreens';
import { APP_NAME, watchStrings } from './core/watchStrings';
import { useWatchTime } from './useWatchTime';
import styles from './watch.module.css';
import { WatchCard } from './WatchCard';
import { WatchMessageScreen } from './WatchMessageScreen';
import { WatchRow } from './WatchRow';
import { WatchStatusBar } from './WatchStatusBar';

interface WatchItemListProps {
  items: UpsertMessage[];
  onOpen: (itemId: string) => void;
}

export function WatchItemList({ items, onOpen }: WatchItemListProps): ReactNode {
  const now = useWatchTime();

  if (items.length === 0) {
    return (
      <WatchMessageScreen
        title={APP_NAME}
        icon="cellphone-arrow-down"
        message={watchStrings.emptyListTitle}
      />
    );
  }
  return (
    <div className={styles.screen}>
      <WatchStatusBar title={APP_NAME} />
      <div className={styles.list}>
        {orderItems(items, now).map(({ item, card }) => {
          const rowProps = { testId: 'watch-item', onClick: () => onOpen(item.itemId) };
          if (card) return <WatchCard key={item.itemId} {...rowProps} card={card} />;
          const kind = item.isPinned ? 'pinned' : (listItemScreens(item, now)[0]?.kind ?? 'empty');
          return <WatchRow key={item.itemId} {...rowProps} kind={kind} title={item.title} />;
        })}
      </div>
    </div>
  );
}
