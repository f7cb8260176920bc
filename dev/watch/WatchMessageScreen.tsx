import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconSet } from '@/lib/theme/iconSet';

import styles from './watch.module.css';
import { WatchStatusBar } from './WatchStatusBar';

interface WatchMessageScreenProps {
  icon: IconName;
  message: string;
  detail?: string;
  title?: string;
  onBack?: () => void;
}

export function WatchMessageScreen(props: WatchMessageScreenProps): ReactNode {
  const { icon, message, detail, title, onBack } = props;
  return (
    <div className={styles.screen}>
      <WatchStatusBar title={title} onBack={onBack} />
      <div className={styles.message}>
        <IconSet aria-hidden name={icon} size={56} color="#60A5FA" />
        <p className={styles.messageText}>{message}</p>
        {detail && <p className={styles.detail}>{detail}</p>}
      </div>
    </div>
  );
}
