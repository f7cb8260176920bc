import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PagePicture } from '@/components/PagePicture';
import { ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { listUsedFiles, type Draft, type SaveMode } from '@/lib/features/drafts/draft';
import type { DocumentPlan } from '@/lib/features/drafts/separateDocuments';
import { captureStrings as strings, commonStrings } from '@/lib/i18n/strings';

const MAX_LISTED_DOCUMENT_COUNT = 5;

interface SaveModeOptionsProps {
  plans: readonly DocumentPlan[];
  draft: Draft;
  onChange: (mode: SaveMode) => void;
}

function describePlans(draft: Draft, planCount: number): string {
  const files = listUsedFiles(draft, draft.pages);
  const scanCount = files.filter(({ sourceType }) => sourceType === 'scan').length;
  if (scanCount === 0 || draft.isRecovered) return strings.formatSeparateFiles(planCount);
  return scanCount === files.length
    ? strings.formatSeparatePages(planCount)
    : strings.formatSeparateParts(planCount);
}

/**
 * Offers to save each file or scanned page of `draft` separately, and lists the resulting `plans`.
 */
export function SaveModeOptions({ plans, draft, onChange }: SaveModeOptionsProps): ReactNode {
  const mode = draft.saveMode;
  const hasFileName = draft.files.some(({ sourceType }) => sourceType !== 'scan');
  const unlistedCount = plans.length - MAX_LISTED_DOCUMENT_COUNT;
  return (
    <RowGroup>
      <ToggleRow
        role="switch"
        label={strings.saveSeparately}
        description={describePlans(draft, plans.length)}
        icon="file-multiple-outline"
        color="violet"
        isChecked={mode.isSeparate}
        onChange={(isSeparate) => onChange({ ...mode, isSeparate })}
      />
      {mode.isSeparate && hasFileName && (
        <ToggleRow
          role="switch"
          label={strings.useFileNames}
          icon="form-textbox"
          color="primaryText"
          isChecked={mode.usesFileNames}
          onChange={(usesFileNames) => onChange({ ...mode, usesFileNames })}
        />
      )}
      {mode.isSeparate && (
        <View style={styles.list}>
          {plans.slice(0, MAX_LISTED_DOCUMENT_COUNT).map((plan) => (
            <PlanSummary key={plan.id} plan={plan} />
          ))}
          {unlistedCount > 0 && (
            <AppText variant="secondary" color="textSecondary">
              {strings.formatMoreDocuments(unlistedCount)}
            </AppText>
          )}
        </View>
      )}
    </RowGroup>
  );
}

function PlanSummary({ plan: { title, pages } }: { plan: DocumentPlan }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.summary}>
      {!isLargeText && pages[0] && (
        <PagePicture
          page={pages[0]}
          variant="thumbnail"
          contentFit="cover"
          style={styles.picture}
        />
      )}
      <View style={styles.text}>
        {/* Not truncated: numbered titles differ only in their suffix. */}
        <AppText variant="control">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {commonStrings.formatPageCount(pages.length)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, padding: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { width: 40, height: 52 },
  text: { flex: 1 },
});
