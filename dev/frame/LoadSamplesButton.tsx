import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';

import { waitForAppControls } from './appControls';

export function LoadSamplesButton(): ReactNode {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function loadSamples(): Promise<void> {
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      const controls = await waitForAppControls();
      await controls.loadSamples();
    } catch (error) {
      setErrorMessage(String(error));
    }
    setIsPending(false);
  }

  return (
    <>
      <Button
        label="Load sample documents"
        icon="file-multiple-outline"
        isPending={isPending}
        onPress={() => void loadSamples()}
      />
      {errorMessage && (
        <AppText role="alert" variant="secondary" color="danger">
          {errorMessage}
        </AppText>
      )}
    </>
  );
}
