import type { ReactNode } from 'react';

import { IconSet } from '@/lib/theme/iconSet';

import styles from './watch.module.css';

interface WatchStatusBarProps {
  title?: string;
  onBack?: () => void;
  /** The bar floats over a page or a code, and leaves it visible. */
  isOverPaper?: boolean;
}

export function WatchStatusBar({ title, onBack, isOverPaper }: WatchStatusBarProps): ReactNode {
  return (
    <div className={isOverPaper ? styles.paperStatusBar : styles.statusBar}>
      {onBack && (
        <button className={styles.backButton} aria-label="Back" onClick={onBack}>
          <IconSet aria-hidden name="chevron-left" size={24} color="white" />
        </button>
      )}
      <span className={styles.barTitle} dir="auto">
        {title}
      </span>
      <span className={styles.clock}>9:41</span>
    </div>
  );
}
