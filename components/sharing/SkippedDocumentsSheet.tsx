import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { SharedDocument } from '@/lib/features/sharing/shareSelection';
import { commonStrings, sharingStrings as strings } from '@/lib/i18n/strings';

const MAX_LISTED_DOCUMENT_COUNT = 50;

interface SkippedDocumentsSheetProps {
  documents: readonly SharedDocument[];
  onClose: () => void;
}

export function SkippedDocumentsSheet({
  documents,
  onClose,
}: SkippedDocumentsSheetProps): ReactNode {
  const unlistedCount = documents.length - MAX_LISTED_DOCUMENT_COUNT;
  return (
    <Sheet
      title={strings.formatSkippedHeading(documents.length)}
      onClose={onClose}
      footer={<Button label={commonStrings.done} waitsForSheet onPress={onClose} />}
    >
      <AppText color="textSecondary">{strings.skippedMessage}</AppText>
      <RowGroup>
        {documents.slice(0, MAX_LISTED_DOCUMENT_COUNT).map(({ id, title }) => (
          <Row key={id} label={title} icon="file-alert-outline" color="warning" />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <AppText color="textSecondary">{strings.formatUnlistedCount(unlistedCount)}</AppText>
      )}
    </Sheet>
  );
}
