import { useEffect, useState, type ReactNode } from 'react';

import { loadOnce } from './engines/loadOnce';
import styles from './frame/frame.module.css';
import { acquireLock } from './services/acquireLock';

const acquireAppLock = loadOnce(() => acquireLock('app'));

/** Renders `children` once no other tab runs the app. Two instances would share one library. */
export function SingleTabGate({ children }: { children: ReactNode }): ReactNode {
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => void acquireAppLock().then(() => setHasLock(true)), []);

  if (hasLock) return children;
  return (
    <div className={`splash ${styles.otherTabNotice}`}>
      <p>Wristfolio is open in another tab. Close that tab to continue here.</p>
    </div>
  );
}
