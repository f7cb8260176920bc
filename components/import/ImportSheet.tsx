import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { useAddPages } from '@/hooks/useAddPages';
import { useRuntime } from '@/hooks/useRuntime';
import { addCodeStrings, captureStrings, commonStrings, importStrings } from '@/lib/i18n/strings';
import { getAddCodeRoute } from '@/lib/navigation/routes';
import type { IncomingFile } from '@/lib/services/fileStore';

interface ImportSheetProps {
  onClose: () => void;
  /** The draft that receives the pages. Without it, a new draft opens in Page Review. */
  draftId?: string;
  /** Adds a Scan row, which makes this the "Add pages" sheet. */
  onScan?: () => void;
}

export function ImportSheet({ onClose, draftId, onScan }: ImportSheetProps): ReactNode {
  const { filePicker, photoPicker } = useRuntime();
  const router = useRouter();
  const { runAction } = useAction();
  const addPages = useAddPages(draftId);

  function importPickedFiles(pickFiles: () => Promise<IncomingFile[]>): void {
    void runAction(async () => {
      const files = await pickFiles();
      if (files.length === 0) return;
      onClose();
      addPages(files, 'files');
    });
  }

  return (
    <Sheet title={onScan ? captureStrings.addPages : commonStrings.import} onClose={onClose}>
      <RowGroup>
        {onScan && (
          <ActionRow
            label={commonStrings.scan}
            description={captureStrings.scanDescription}
            icon="line-scan"
            color="primaryText"
            hasChevron
            onPress={onScan}
          />
        )}
        <ActionRow
          label={importStrings.files}
          description={importStrings.filesDescription}
          icon="file-pdf-box"
          color="danger"
          hasChevron
          onPress={() => importPickedFiles(() => filePicker.pickDocuments())}
        />
        <ActionRow
          label={importStrings.photos}
          description={importStrings.photosDescription}
          icon="image-multiple-outline"
          color="success"
          hasChevron
          onPress={() => importPickedFiles(() => photoPicker.pickPhotos())}
        />
        {draftId === undefined && (
          <ActionRow
            label={addCodeStrings.title}
            description={addCodeStrings.importDescription}
            icon="barcode"
            color="violet"
            hasChevron
            onPress={() => {
              onClose();
              router.navigate(getAddCodeRoute());
            }}
          />
        )}
      </RowGroup>
      <Button label={commonStrings.cancel} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
