import type { ReactNode } from 'react';

import { AppLogo } from '@/components/AppLogo';
import { Button } from '@/components/Button';
import { chooseFiles, DOCUMENT_TYPES } from '@/dev/services/pickers';

import { shareWithApp, waitForAppControls } from './appControls';
import { DeviceStateControls } from './DeviceStateControls';
import styles from './frame.module.css';
import { LoadSamplesButton } from './LoadSamplesButton';

async function shareChosenFiles(): Promise<void> {
  await shareWithApp(await chooseFiles({ accept: DOCUMENT_TYPES, multiple: true }));
}

async function deliverNextNotification(): Promise<void> {
  const controls = await waitForAppControls();
  controls.deliverNextNotification();
}

async function simulateAppSwitch(): Promise<void> {
  const controls = await waitForAppControls();
  for (const state of ['inactive', 'background', 'active'] as const) {
    controls.setLifecycleState(state);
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
        onPress={() => void deliverNextNotification()}
      />
      <Button
        label="Leave the app and return"
        icon="gesture-swipe-up"
        variant="tinted"
        onPress={() => void simulateAppSwitch()}
      />
    </section>
  );
}
