import type { ReactNode } from 'react';

import { IconSet } from '@/lib/theme/iconSet';

import { FittedLine } from './FittedLine';
import { formatClockTime, useWatchTime } from './useWatchTime';
import styles from './watch.module.css';

interface WatchStatusBarProps {
  title?: string;
  onBack?: () => void;
  /** The bar lies on the white of a code's screen. */
  isOnWhite?: boolean;
}

export function WatchStatusBar({ title = '', onBack, isOnWhite }: WatchStatusBarProps): ReactNode {
  const now = useWatchTime();
  return (
    <div className={isOnWhite ? styles.whiteStatusBar : styles.statusBar}>
      {onBack && (
        <button className={styles.backButton} aria-label="Back" onClick={onBack}>
          <IconSet aria-hidden name="chevron-left" size={22} color="currentColor" />
        </button>
      )}
      <FittedLine className={styles.barTitle} text={title} />
      <span className={styles.clock}>{formatClockTime(now)}</span>
    </div>
  );
}
