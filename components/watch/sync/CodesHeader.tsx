import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';

import type { SelectionProps } from './selectionProps';

const MIN_CODE_COUNT_FOR_SELECT_ALL = 3;

export function CodesHeader({
  options: { codes },
  selection,
  onChange,
}: SelectionProps): ReactNode {
  const isLargeText = useIsLargeText();
  const areAllSelected = selection.codeIds.length === codes.length;

  function toggleAllCodes(): void {
    onChange({ codeChoices: Object.fromEntries(codes.map(({ id }) => [id, !areAllSelected])) });
  }

  const label =
    codes.length === 0
      ? watchStrings.codes
      : watchStrings.formatCodesHeader(selection.codeIds.length, codes.length);
  const toggleButton = codes.length >= MIN_CODE_COUNT_FOR_SELECT_ALL && (
    <Button
      label={areAllSelected ? commonStrings.selectNone : commonStrings.selectAll}
      accessibilityLabel={areAllSelected ? watchStrings.selectNoCodes : watchStrings.selectAllCodes}
      variant="plain"
      isCompact
      onPress={toggleAllCodes}
      style={isLargeText && styles.largeTextButton}
    />
  );

  return (
    <>
      <SectionHeader label={label} trailing={!isLargeText && toggleButton} />
      {isLargeText && toggleButton}
    </>
  );
}

const styles = StyleSheet.create({ largeTextButton: { alignSelf: 'flex-start' } });
