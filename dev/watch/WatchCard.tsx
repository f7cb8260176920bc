import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconSet } from '@/lib/theme/iconSet';

import type { ItemCard } from './core/itemOrder';
import { FittedLine } from './FittedLine';
import styles from './watch.module.css';

const TRANSIT_ICONS: Record<string, IconName> = {
  air: 'airplane',
  train: 'train',
  bus: 'bus',
  boat: 'ferry',
};

interface WatchCardProps {
  testId: string;
  card: ItemCard;
  /** The widget's empty state has no gradient. */
  isEmpty?: boolean;
  onClick: () => void;
}

function CardTitle({ title, route }: ItemCard): ReactNode {
  if (!route) {
    return (
      <span className={styles.rowTitle} dir="auto">
        {title}
      </span>
    );
  }
  const { origin, destination, transitType } = route;
  const icon = TRANSIT_ICONS[transitType] ?? 'arrow-right';
  return (
    <span className={styles.route}>
      <FittedLine text={origin} />
      <IconSet aria-hidden name={icon} size={20} color="white" />
      <FittedLine text={destination} />
    </span>
  );
}

export function WatchCard({ testId, card, isEmpty, onClick }: WatchCardProps): ReactNode {
  return (
    <button
      className={isEmpty ? styles.emptyCard : styles.card}
      data-testid={testId}
      onClick={onClick}
    >
      <FittedLine className={styles.cardHeading} text={card.heading} />
      <CardTitle {...card} />
      {card.detail && <FittedLine className={styles.cardDetail} text={card.detail} />}
    </button>
  );
}
