import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { usePalette } from '@/hooks/usePalette';

import styles from './frame.module.css';

export const FRAME_INSETS = { top: 50, bottom: 28, left: 0, right: 0 };

/** The status bar and the home indicator. They are drawn in the app's window, in its theme. */
export function SystemBars(): ReactNode {
  const palette = usePalette();
  return (
    <div aria-hidden className={styles.systemBars} style={{ color: palette.text }}>
      <style>{`:root { --inset-top: ${FRAME_INSETS.top}px; --inset-bottom: ${FRAME_INSETS.bottom}px }`}</style>
      <div className={styles.statusBar}>
        <span>9:41</span>
        <span className={styles.cameraCutout} />
        <span>
          <Icon name="signal-cellular-3" size={16} />
          <Icon name="wifi" size={16} />
          <Icon name="battery" size={16} />
        </span>
      </div>
      <div className={styles.homeIndicator} />
    </div>
  );
}
