import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PagePicture } from '@/components/PagePicture';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { getEditedSize, scaleSize } from '@/lib/features/pages/pageGeometry';
import { pageEditorStrings as strings } from '@/lib/i18n/strings';
import { PAGE_FILTERS } from '@/lib/services/imageProcessor';
import { RADIUS, SHADOWS } from '@/lib/theme/metrics';

import { ToolLayout, type ToolProps } from './ToolLayout';

export function FilterTool({ onEdit, ...layoutProps }: ToolProps): ReactNode {
  const { page, pages } = layoutProps;
  const palette = usePalette();
  const editedSize = getEditedSize(page);
  const isAppliedToAll = pages.every(({ filter }) => filter === page.filter);
  const appliedMessage = strings.formatAppliedToAll(pages.length);

  function applyToAllPages(): void {
    onEdit({ type: 'setFilter', pageIds: pages.map(({ id }) => id), filter: page.filter });
    AccessibilityInfo.announceForAccessibility(appliedMessage);
  }

  return (
    <ToolLayout
      {...layoutProps}
      backgroundColor="surfaceMuted"
      imageSize={editedSize}
      renderImage={(scale) => (
        <PagePicture
          page={page}
          variant="preview"
          style={[styles.page, scaleSize(editedSize, scale)]}
        />
      )}
    >
      <View role="radiogroup" aria-label={strings.filter} style={styles.options}>
        {PAGE_FILTERS.map((filter) => {
          const isSelected = filter === page.filter;
          return (
            <Touchable
              key={filter}
              label={strings.filterNames[filter]}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onEdit({ type: 'setFilter', pageIds: [page.id], filter })}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && { borderColor: palette.primaryText }]}>
                <PagePicture
                  page={{ ...page, filter }}
                  variant="thumbnail"
                  contentFit="cover"
                  style={styles.thumbnail}
                />
              </View>
              <AppText variant="caption" color={isSelected ? 'primaryText' : 'text'}>
                {strings.filterNames[filter]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {pages.length > 1 && (
        <Button
          label={isAppliedToAll ? appliedMessage : strings.formatApplyToAll(pages.length)}
          variant="plain"
          isCompact
          isDisabled={isAppliedToAll}
          onPress={applyToAllPages}
          style={styles.applyButton}
        />
      )}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  page: { boxShadow: SHADOWS.raised },
  options: { flexDirection: 'row' },
  option: { flex: 1, alignItems: 'center', gap: 4 },
  ring: { borderWidth: 3, borderColor: 'transparent', borderRadius: RADIUS.page + 3 },
  thumbnail: { width: 60, height: 80 },
  applyButton: { marginBottom: -8 },
});
