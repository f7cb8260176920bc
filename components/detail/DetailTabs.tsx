import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { detailStrings as strings } from '@/lib/i18n/strings';
import type { DetailTab } from '@/lib/navigation/routes';
import { useGetDocumentCodesQuery } from '@/lib/store/passesApi';
import { GUTTER } from '@/lib/theme/metrics';

interface DetailTabsProps {
  documentId: string;
  tab: DetailTab;
  onChange: (tab: DetailTab) => void;
  isCarouselShown: boolean;
  /** Null if the page strip above the tabs has its own button. */
  onToggleCarousel: (() => void) | null;
}

export function DetailTabs({
  documentId,
  tab,
  onChange,
  isCarouselShown,
  onToggleCarousel,
}: DetailTabsProps): ReactNode {
  const { codeCount } = useGetDocumentCodesQuery(documentId, {
    selectFromResult: ({ currentData }) => ({ codeCount: currentData?.rankedCodes.length ?? 0 }),
  });

  return (
    <View style={[styles.bar, !onToggleCarousel && { paddingRight: GUTTER }]}>
      <View style={styles.tabs}>
        <SegmentedControl
          label={strings.tabs}
          role="tab"
          options={[
            { value: 'text', label: strings.textTab },
            { value: 'codes', label: strings.formatCodesTab(codeCount) },
            { value: 'info', label: strings.infoTab },
          ]}
          value={tab}
          onChange={onChange}
        />
      </View>
      {onToggleCarousel && (
        <IconButton
          label={isCarouselShown ? strings.hidePages : strings.showPages}
          icon={isCarouselShown ? 'chevron-double-up' : 'chevron-double-down'}
          color="textSecondary"
          onPress={onToggleCarousel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingTop: 10,
    paddingBottom: 4,
  },
  tabs: { flex: 1 },
});
