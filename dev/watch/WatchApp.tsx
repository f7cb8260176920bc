import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import type { UpsertMessage } from '@/lib/features/watch/messages';

import styles from './watch.module.css';
import { WatchFace } from './WatchFace';
import { WatchItemList } from './WatchItemList';
import { WatchItemView } from './WatchItemView';

type Route = 'face' | 'list' | { itemId: string; isFromWidget: boolean };

/** Shows what the SwiftUI app and the widget in targets/ show for the same `items`. */
export function WatchApp({ items }: { items: UpsertMessage[] }): ReactNode {
  const [route, setRoute] = useState<Route>('list');
  const itemRoute = typeof route === 'object' ? route : null;
  const openItem = items.find(({ itemId }) => itemId === itemRoute?.itemId);
  if (itemRoute && !openItem) setRoute('list');

  return (
    <>
      {route === 'face' && (
        <WatchFace
          items={items}
          onWidgetClick={(itemId) => setRoute(itemId ? { itemId, isFromWidget: true } : 'list')}
        />
      )}
      {route === 'list' && (
        <WatchItemList
          items={items}
          onOpen={(itemId) => setRoute({ itemId, isFromWidget: false })}
        />
      )}
      {itemRoute && openItem && (
        <WatchItemView
          key={openItem.revision}
          item={openItem}
          isFromWidget={itemRoute.isFromWidget}
          onBack={() => setRoute('list')}
        />
      )}
      <div className={styles.faceButton}>
        <IconButton
          label={route === 'face' ? 'Open the watch app' : 'Show the watch face'}
          icon={route === 'face' ? 'apps' : 'clock-outline'}
          onPress={() => setRoute(route === 'face' ? 'list' : 'face')}
        />
      </div>
    </>
  );
}
