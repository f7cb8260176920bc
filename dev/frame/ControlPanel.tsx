import type { ReactNode } from 'react';

import { AppLogo } from '@/components/AppLogo';
import { Button } from '@/components/Button';
import { chooseFiles, DOCUMENT_TYPES } from '@/dev/services/pickers';

import { getAppControls } from './appControls';
import { DeviceStateControls } from './DeviceStateControls';
import styles from './frame.module.css';
import { LoadSamplesButton } from './LoadSamplesButton';

async function shareChosenFiles(): Promise<void> {
  getAppControls().shareFiles(await chooseFiles({ accept: DOCUMENT_TYPES, multiple: true }));
}

function leaveAndReturn(): void {
  for (const state of ['inactive', 'background', 'active'] as const) {
    getAppControls().setLifecycleState(state);
  }
}

export function ControlPanel(): ReactNode {
  return (
    <section className={styles.controls} aria-label="Phone controls">
      <header>
        <AppLogo size={40} />
        <h1>Wristfolio preview</h1>
      </header>
      <p>The phone app, running in this browser. Your files stay on this computer.</p>
      <LoadSamplesButton />
      <Button
        label="Share a file"
        icon="export-variant"
        variant="tinted"
        onPress={() => void shareChosenFiles()}
      />
      <p>You can also drop a PDF or an image on this window.</p>
      <DeviceStateControls />
      <Button
        label="Deliver the next reminder"
        icon="bell-outline"
        variant="tinted"
        onPress={() => getAppControls().deliverNextNotification()}
      />
      <Button
        label="Leave the app and return"
        icon="gesture-swipe-up"
        variant="tinted"
        onPress={leaveAndReturn}
      />
    </section>
  );
}
