import { useEffect, type CSSProperties, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { acceptDroppedFiles } from '@/dev/services/sharing';
import { WatchPanel } from '@/dev/watch/WatchPanel';

import { shareWithApp } from './appControls';
import { ControlPanel } from './ControlPanel';
import styles from './frame.module.css';
import { HostPage } from './HostPage';

const PHONE_HEIGHT_WITH_MARGINS = 900;

/** The phone in a frame, between its controls and the simulated watch. */
export function Workbench(): ReactNode {
  const scale = Math.min(1, useWindowDimensions().height / PHONE_HEIGHT_WITH_MARGINS);

  useEffect(() => acceptDroppedFiles((files) => void shareWithApp(files)), []);

  return (
    <HostPage>
      <ControlPanel />
      <div className={styles.phone} style={{ '--scale': scale } as CSSProperties}>
        <iframe title="Phone" src={location.href} />
      </div>
      <WatchPanel />
    </HostPage>
  );
}
