import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ImportSheet } from '@/components/import/ImportSheet';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useAction } from '@/hooks/useAction';
import { useAddPages } from '@/hooks/useAddPages';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDraftSession } from '@/hooks/useDraftSession';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { captureStrings as strings, commonStrings } from '@/lib/i18n/strings';

import { useScanner } from './useScanner';

const STATES = {
  opening: {
    icon: 'line-scan',
    color: 'primaryText',
    title: strings.scannerOpeningTitle,
    message: strings.scannerOpeningMessage,
  },
  denied: {
    icon: 'camera-off-outline',
    color: 'warning',
    title: strings.cameraDeniedTitle,
    message: strings.cameraDeniedMessage,
  },
  unavailable: {
    icon: 'camera-outline',
    color: 'warning',
    title: strings.scannerUnavailableTitle,
    message: strings.scannerUnavailableMessage,
  },
} as const;

export function ScanScreen(): ReactNode {
  const { cameraPermission, photoPicker } = useRuntime();
  const draftId = useDraftSession()?.draft.id;
  const addPages = useAddPages(draftId);
  const goBack = useGoBack();
  const { runAction } = useAction();
  const [isImportOpen, setIsImportOpen] = useState(false);
  const status = useScanner((files) => (files.length > 0 ? addPages(files, 'camera') : goBack()));
  useAnnouncement(STATES[status].title);

  async function takePhoto(): Promise<void> {
    const files = await photoPicker.takePhoto();
    // Unlike the scanner's pages, this photo has not been straightened.
    if (files.length > 0) addPages(files, 'files');
  }

  return (
    <ScreenScaffold title={commonStrings.scan} leading="close">
      <EmptyState {...STATES[status]}>
        {status === 'denied' && (
          <Button
            label={strings.openSettings}
            icon="cog-outline"
            onPress={() => void runAction(() => cameraPermission.openSettings())}
          />
        )}
        {status === 'unavailable' && (
          <Button
            label={strings.takePhoto}
            icon="camera-outline"
            onPress={() => void runAction(takePhoto)}
          />
        )}
        {status !== 'opening' && (
          <Button
            label={commonStrings.import}
            icon="tray-arrow-down"
            variant="tinted"
            onPress={() => setIsImportOpen(true)}
          />
        )}
      </EmptyState>
      {isImportOpen && <ImportSheet draftId={draftId} onClose={() => setIsImportOpen(false)} />}
    </ScreenScaffold>
  );
}
