import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';

import type { SelectionProps } from './selectionProps';

const MIN_CODE_COUNT_FOR_SELECT_ALL = 3;

export function CodesHeader({
  options: { codes },
  selection,
  onChange,
}: SelectionProps): ReactNode {
  const areAllSelected = selection.codeIds.length === codes.length;

  function toggleAllCodes(): void {
    onChange({ codeChoices: Object.fromEntries(codes.map(({ id }) => [id, !areAllSelected])) });
  }

  return (
    <SectionHeader
      label={
        codes.length === 0
          ? watchStrings.codes
          : watchStrings.formatCodesHeader(selection.codeIds.length, codes.length)
      }
      trailing={
        codes.length >= MIN_CODE_COUNT_FOR_SELECT_ALL && (
          <Button
            label={areAllSelected ? commonStrings.selectNone : commonStrings.selectAll}
            accessibilityLabel={
              areAllSelected ? watchStrings.selectNoCodes : watchStrings.selectAllCodes
            }
            variant="plain"
            isCompact
            onPress={toggleAllCodes}
          />
        )
      }
    />
  );
}
