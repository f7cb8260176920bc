import type { ReactNode } from 'react';

import { useSimulatedWatch } from './useSimulatedWatch';
import { WatchApp } from './WatchApp';
import { WatchControlList } from './WatchControlList';
import { WatchMessageScreen } from './WatchMessageScreen';
import styles from './watch.module.css';
import type { WatchStatus } from './watchChannel';

function WatchDisplay({ status }: { status: WatchStatus | null }): ReactNode {
  if (!status) return <WatchMessageScreen icon="cellphone" message="Waiting for the phone app" />;
  const { controls, items } = status;
  if (!controls.isPaired) return <WatchMessageScreen icon="link-off" message="Not paired" />;
  if (!controls.isAppInstalled) {
    return <WatchMessageScreen icon="download-outline" message="Wristfolio is not installed" />;
  }
  return <WatchApp items={items} />;
}

/** The simulated watch and its controls. It needs the app running in a window of the same origin. */
export function WatchPanel(): ReactNode {
  const { status, sendCommand } = useSimulatedWatch();

  return (
    <section className={styles.panel} aria-label="Simulated watch">
      <div className={styles.case}>
        <div className={styles.display} data-testid="watch-screen">
          <WatchDisplay status={status} />
        </div>
      </div>
      {status && <WatchControlList status={status} onCommand={sendCommand} />}
    </section>
  );
}
