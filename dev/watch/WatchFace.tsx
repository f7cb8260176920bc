import type { ReactNode } from 'react';

import type { UpsertMessage } from '@/lib/features/watch/messages';

import { findWidgetItem } from './core/itemOrder';
import { formatClockTime, useWatchTime } from './useWatchTime';
import styles from './watch.module.css';
import { WatchCard } from './WatchCard';

const EMPTY_CARD = {
  heading: 'Wristfolio',
  title: 'Nothing up next',
  detail: 'Send a pass or pin an item',
};

const weekdayFormat = new Intl.DateTimeFormat('en-US', { weekday: 'short', timeZone: 'UTC' });

interface WatchFaceProps {
  items: UpsertMessage[];
  /** `itemId` is undefined if the widget is empty. */
  onWidgetClick: (itemId: string | undefined) => void;
}

/** Shows the Smart Stack with the widget of targets/watch-widget. */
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
