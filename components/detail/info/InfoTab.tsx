import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DocumentInfoFields } from '@/components/document-form/DocumentInfoFields';
import { RowGroup } from '@/components/RowGroup';
import { ScrollingContent } from '@/components/ScrollingContent';
import { SectionHeader } from '@/components/SectionHeader';
import { WatchBadge } from '@/components/watch/WatchBadge';
import type { DocumentInfo, LibraryDocument } from '@/lib/features/documents/document';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import { formatDateTime, formatNumber } from '@/lib/i18n/format';
import { detailStrings } from '@/lib/i18n/strings';
import type { DetailParameters } from '@/lib/navigation/routes';
import { useGetWatchItemStatusQuery } from '@/lib/store/watchApi';

import { DetailsGroup } from './DetailsGroup';

const { properties: strings } = detailStrings;

interface InfoTabProps {
  document: LibraryDocument;
  control: Control<DocumentInfo>;
  titleSuggestion: string | null;
}

export function InfoTab({ document, control, titleSuggestion }: InfoTabProps): ReactNode {
  const { currentData: watchStatus } = useGetWatchItemStatusQuery(document.id);
  const { tab, query } = useLocalSearchParams<DetailParameters>();
  // `DetailsGroup` would move a note that a search matched out of the viewport.
  const isNoteMatch = tab === 'info' && Boolean(query);
  const sourceType = getWalletFormat(document.originalPath ?? '') ? 'wallet' : document.sourceType;
  return (
    <ScrollingContent contentStyle={styles.content}>
      {!isNoteMatch && <DetailsGroup documentId={document.id} />}
      <DocumentInfoFields control={control} titleSuggestion={titleSuggestion} />
      {isNoteMatch && <DetailsGroup documentId={document.id} />}
      <View>
        <SectionHeader label={strings.title} />
        <RowGroup>
          <PropertyRow label={strings.source} value={strings.sourceTypes[sourceType]} />
          <PropertyRow label={detailStrings.pages} value={formatNumber(document.pageCount)} />
          <PropertyRow label={strings.created} value={formatDateTime(document.createdAt)} />
          <PropertyRow label={strings.updated} value={formatDateTime(document.updatedAt)} />
          <PropertyRow
            label={strings.watch}
            value={watchStatus ? <WatchBadge documentId={document.id} /> : strings.notSynced}
          />
        </RowGroup>
      </View>
    </ScrollingContent>
  );
}

function PropertyRow({ label, value }: { label: string; value: ReactNode }): ReactNode {
  return (
    <View accessible style={styles.propertyRow}>
      <AppText variant="control" color="textSecondary">
        {label}
      </AppText>
      {typeof value === 'string' ? <AppText variant="control">{value}</AppText> : value}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 2 },
  propertyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    padding: 12,
  },
});
