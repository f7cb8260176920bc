import { type ReactNode, useState } from 'react';

import type { UpsertMessage } from '@/lib/features/watch/messages';

import { getItemSummary, listItemScreens } from './itemScreens';
import styles from './watch.module.css';
import { WatchItemView } from './WatchItemView';
import { WatchMessageScreen } from './WatchMessageScreen';
import { WatchRow } from './WatchRow';
import { WatchStatusBar } from './WatchStatusBar';

const APP_NAME = 'Wristfolio';

/** Shows what the SwiftUI app in targets/watch/Views shows for the same items. */
export function WatchApp({ items }: { items: UpsertMessage[] }): ReactNode {
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const openItem = items.find(({ itemId }) => itemId === openItemId);
  if (openItemId !== null && !openItem) setOpenItemId(null);

  if (openItem) {
    return (
      <WatchItemView key={openItem.revision} item={openItem} onBack={() => setOpenItemId(null)} />
    );
  }
  if (items.length === 0) {
    return (
      <WatchMessageScreen
        title={APP_NAME}
        icon="cellphone-arrow-down"
        message="Send items from your phone"
      />
    );
  }
  return (
    <div className={styles.screen}>
      <WatchStatusBar title={APP_NAME} />
      <div className={styles.list}>
        {items.map((item) => (
          <WatchRow
            key={item.itemId}
            testId="watch-item"
            kind={listItemScreens(item)[0]?.kind ?? 'empty'}
            title={item.title}
            detail={getItemSummary(item)}
            onClick={() => setOpenItemId(item.itemId)}
          />
        ))}
      </div>
    </div>
  );
}
