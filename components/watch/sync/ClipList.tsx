import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useClipText } from '@/components/watch/clip/useClipText';
import { getClipKey, locateClips, removeClip, type LocatedClip } from '@/lib/features/watch/clip';
import { truncateText } from '@/lib/foundation/text/truncateText';
import { normalizeLine } from '@/lib/foundation/text/typedText';
import { clipStrings as strings } from '@/lib/i18n/strings';

import type { SelectionProps } from './selectionProps';

const EXCERPT_LENGTH = 60;

/** Lists `selection.clips`. Renders nothing if there are none. */
export function ClipList({ options, selection, onChange }: SelectionProps): ReactNode {
  const clips = locateClips(selection.clips, options.pages);
  if (clips.length === 0) return null;
  return (
    <>
      <SectionHeader label={strings.formatHeader(clips.length)} />
      <RowGroup>
        {clips.map((locatedClip, index) => (
          <ClipRow
            key={getClipKey(locatedClip.clip)}
            {...locatedClip}
            documentId={options.libraryDocument.id}
            clipNumber={index + 1}
            onRemove={() => onChange({ clips: removeClip(selection.clips, locatedClip.clip) })}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface ClipRowProps extends LocatedClip {
  documentId: string;
  clipNumber: number;
  onRemove: () => void;
}

function ClipRow({ documentId, clip, pageIndex, clipNumber, onRemove }: ClipRowProps): ReactNode {
  const excerpt = truncateText(normalizeLine(useClipText(documentId, clip)), EXCERPT_LENGTH);
  return (
    <Row
      label={strings.formatRowLabel(clipNumber, pageIndex + 1)}
      description={excerpt || strings.kinds.picture}
      icon="selection-drag"
      color="primaryText"
      trailing={
        <IconButton
          label={strings.formatRemoveLabel(clipNumber)}
          icon="close"
          color="textSecondary"
          onPress={onRemove}
        />
      }
    />
  );
}
