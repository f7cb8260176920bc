import { type ReactNode, useState } from 'react';

import { SMALLEST_WATCH_SCREEN } from '@/lib/features/watch/codeLayout';

import { DEFAULT_WATCH_SCREEN, ScreenSizeContext } from './ScreenSizeContext';
import { useSimulatedWatch } from './useSimulatedWatch';
import { WatchApp } from './WatchApp';
import { WatchControlList } from './WatchControlList';
import { WatchMessageScreen } from './WatchMessageScreen';
import styles from './watch.module.css';
import type { WatchStatus } from './watchChannel';

/** CSS pixels for each pixel of the watch. */
const DISPLAY_SCALE = 0.626;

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
  const [isSmallest, setIsSmallest] = useState(false);
  const screenSize = isSmallest ? SMALLEST_WATCH_SCREEN : DEFAULT_WATCH_SCREEN;
  const width = Math.round(screenSize.width * DISPLAY_SCALE);
  const height = Math.round(screenSize.height * DISPLAY_SCALE);

  return (
    <section className={styles.panel} aria-label="Simulated watch">
      <div className={styles.case}>
        <div className={styles.display} style={{ width, height }} data-testid="watch-screen">
          <ScreenSizeContext value={screenSize}>
            <WatchDisplay status={status} />
          </ScreenSizeContext>
        </div>
      </div>
      {status && (
        <WatchControlList
          status={status}
          onCommand={sendCommand}
          isSmallest={isSmallest}
          onSmallestChange={setIsSmallest}
        />
      )}
    </section>
  );
}
