import type { ReactNode } from 'react';

import { IconSet } from '@/lib/theme/iconSet';

import styles from './watch.module.css';

const ICONS = {
  pinned: { name: 'pin', color: '#F9A8D4' },
  clip: { name: 'content-cut', color: '#FBBF24' },
  code: { name: 'qrcode', color: '#C4B5FD' },
  page: { name: 'file-document-outline', color: '#60A5FA' },
  text: { name: 'text', color: '#34D399' },
  notes: { name: 'note-text-outline', color: '#FBBF24' },
  empty: { name: 'file-hidden', color: '#A3B1C6' },
} as const;

interface WatchRowProps {
  testId: string;
  kind: keyof typeof ICONS;
  title: string;
  detail?: string;
  onClick: () => void;
}

export function WatchRow({ testId, kind, title, detail, onClick }: WatchRowProps): ReactNode {
  return (
    <button className={styles.row} data-testid={testId} onClick={onClick}>
      <IconSet aria-hidden size={24} {...ICONS[kind]} />
      <span className={styles.rowText}>
        <span className={styles.rowTitle} dir="auto">
          {title}
        </span>
        {detail && <span className={styles.detail}>{detail}</span>}
      </span>
    </button>
  );
}
