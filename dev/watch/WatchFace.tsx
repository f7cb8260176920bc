import type { ReactNode } from 'react';

import type { UpsertMessage } from '@/lib/features/watch/messages';

import { findWidgetItem } from './core/itemOrder';
import { APP_NAME, watchLocale, watchStrings } from './core/watchStrings';
import { formatClockTime, useWatchTime } from './useWatchTime';
import styles from './watch.module.css';
import { WatchCard } from './WatchCard';

const EMPTY_CARD = {
  heading: APP_NAME,
  title: watchStrings.emptyWidgetTitle,
  detail: watchStrings.emptyWidgetDetail,
};

const weekdayFormat = new Intl.DateTimeFormat(watchLocale, { weekday: 'short', timeZone: 'UTC' });

interface WatchFaceProps {
  items: UpsertMessage[];
  /** `itemId` is undefined if the widget is empty. */
  onWidgetClick: (itemId: string | undefined) => void;
}

/** Shows the Smart Stack with the widget of targets/watch-widget for `items`. */
export function WatchFace({ items, onWidgetClick }: WatchFaceProps): ReactNode {
  const now = useWatchTime();
  const date = new Date(now.date);
  const widgetItem = findWidgetItem(items, now);

  return (
    <div className={styles.face}>
      <span className={styles.faceDate}>
        {weekdayFormat.format(date)} {date.getUTCDate()}
      </span>
      <span className={styles.faceTime}>{formatClockTime(now)}</span>
      <WatchCard
        testId="watch-widget"
        card={widgetItem?.card ?? EMPTY_CARD}
        isEmpty={!widgetItem}
        onClick={() => onWidgetClick(widgetItem?.itemId)}
      />
      <div className={styles.otherWidget} />
    </div>
  );
}
