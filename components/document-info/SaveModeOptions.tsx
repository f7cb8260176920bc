import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PagePicture } from '@/components/PagePicture';
import { ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { SaveMode } from '@/lib/features/drafts/draft';
import type { DocumentPlan } from '@/lib/features/drafts/separateDocuments';
import { captureStrings as strings } from '@/lib/i18n/capture';
import { commonStrings } from '@/lib/i18n/common';

const MAX_LISTED_DOCUMENT_COUNT = 5;

interface SaveModeOptionsProps {
  plans: readonly DocumentPlan[];
  mode: SaveMode;
  onChange: (mode: SaveMode) => void;
}

/** Offers one document for each file, and lists the documents that this would create. */
export function SaveModeOptions({ plans, mode, onChange }: SaveModeOptionsProps): ReactNode {
  const unlistedCount = plans.length - MAX_LISTED_DOCUMENT_COUNT;
  return (
    <RowGroup>
      <ToggleRow
        role="switch"
        label={strings.saveSeparately}
        description={strings.saveSeparatelyDescription(plans.length)}
        icon="file-multiple-outline"
        color="violet"
        isChecked={mode.isSeparate}
        onChange={(isSeparate) => onChange({ ...mode, isSeparate })}
      />
      {mode.isSeparate && (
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
              {strings.moreDocuments(unlistedCount)}
            </AppText>
          )}
        </View>
      )}
    </RowGroup>
  );
}

function PlanSummary({ plan: { title, pages } }: { plan: DocumentPlan }): ReactNode {
  return (
    <View style={styles.summary}>
      {pages[0] && (
        <PagePicture
          page={pages[0]}
          variant="thumbnail"
          contentFit="cover"
          style={styles.picture}
        />
      )}
      <View style={styles.text}>
        <AppText variant="control" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {commonStrings.pageCount(pages.length)}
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
