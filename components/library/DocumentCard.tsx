import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import type { LibraryItem } from '@/lib/features/library/libraryItems';
import type { Settings } from '@/lib/features/settings/settings';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { libraryStrings } from '@/lib/i18n/strings';
import { RADIUS } from '@/lib/theme/metrics';

import { GridCardBody } from './GridCardBody';
import { ListCardBody } from './ListCardBody';
import { useCardContent, type CardContent } from './useCardContent';

export type CardAction = 'open' | 'showActions' | 'toggleFavorite';

interface DocumentCardProps {
  item: LibraryItem;
  layout: Settings['libraryLayout'];
  today: CalendarDate;
  isGroupedByMonth: boolean;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  onAction: (action: CardAction, item: LibraryItem) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: libraryStrings.moreActions }];

/** Compares `previousProps` and `nextProps` by value, because each query creates new item objects. */
function arePropsEqual(previousProps: DocumentCardProps, nextProps: DocumentCardProps): boolean {
  return copyWithStructuralSharing(previousProps, nextProps) === previousProps;
}

function formatAccessibilityLabel(
  { title, snippet, isFavorite }: LibraryItem,
  content: CardContent,
): string {
  const labelParts = [
    title,
    content.pageCountLabel,
    content.dateLabel,
    content.amountLabel,
    snippet && `${content.snippetSourceLabel} ${snippet.text}`,
    content.categoryName,
    isFavorite && libraryStrings.favorite,
    content.watchStatus && libraryStrings.watchStatuses[content.watchStatus],
    ...content.statusBadges.map(({ label }) => label),
  ];
  return labelParts.filter(Boolean).join(', ');
}

export const DocumentCard = memo(function DocumentCard({
  item,
  layout,
  today,
  isGroupedByMonth,
  isSelected,
  onAction,
}: DocumentCardProps): ReactNode {
  const palette = usePalette();
  const content = useCardContent(item, today, isGroupedByMonth);
  const { title, isFavorite } = item;
  const isSelecting = isSelected !== undefined;
  const isGrid = layout === 'grid';
  const Body = isGrid ? GridCardBody : ListCardBody;

  return (
    <Card
      style={[
        styles.card,
        isSelected && { borderColor: palette.primaryText, backgroundColor: palette.primaryTint },
      ]}
    >
      <Touchable
        testID="document-card"
        label={formatAccessibilityLabel(item, content)}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onAction('showActions', item)}
        onPress={() => onAction('open', item)}
        onLongPress={() => onAction('showActions', item)}
        style={styles.touchTarget}
      >
        <Body item={item} content={content} />
      </Touchable>
      {/* A sibling of the card's button: screen readers cannot reach a control inside another. */}
      <View style={[styles.accessory, !isGrid && !item.snippet && styles.centeredAccessory]}>
        {isGrid && (
          <View style={[styles.accessoryBackground, { backgroundColor: palette.surface }]} />
        )}
        {isSelecting ? (
          <View style={styles.checkMark}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={24}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            />
          </View>
        ) : (
          <IconButton
            label={
              isFavorite
                ? libraryStrings.formatUnfavoriteLabel(title)
                : libraryStrings.formatFavoriteLabel(title)
            }
            icon={isFavorite ? 'star' : 'star-outline'}
            color={isFavorite ? 'favorite' : 'textSecondary'}
            onPress={() => onAction('toggleFavorite', item)}
          />
        )}
      </View>
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  // The cards of a grid row share its height.
  card: { flexGrow: 1 },
  touchTarget: { flexGrow: 1 },
  accessory: { position: 'absolute', top: 0, right: 0, pointerEvents: 'box-none' },
  centeredAccessory: { bottom: 0, justifyContent: 'center' },
  accessoryBackground: {
    position: 'absolute',
    inset: 7,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  checkMark: { padding: 10, pointerEvents: 'none' },
});
