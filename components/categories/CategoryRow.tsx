import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { usePalette } from '@/hooks/usePalette';
import type { CountedCategory } from '@/lib/features/categories/category';
import { categoryStrings } from '@/lib/i18n/categories';
import { commonStrings } from '@/lib/i18n/common';
import { getCategoryColor } from '@/lib/theme/categoryColor';
import { RADIUS } from '@/lib/theme/metrics';

interface CategoryRowProps {
  category: CountedCategory;
  isFirst: boolean;
  isLast: boolean;
  onRename: (category: CountedCategory) => void;
  onDelete: (category: CountedCategory) => void;
}

/** The rows of a virtualized list have no common parent, so each draws its part of the card. */
export const CategoryRow = memo(function CategoryRow({
  category,
  isFirst,
  isLast,
  onRename,
  onDelete,
}: CategoryRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: palette.surface, borderColor: palette.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <Row
        label={category.name}
        description={commonStrings.documentCount(category.documentCount)}
        icon="folder-outline"
        color={getCategoryColor(category.id)}
        trailing={
          <View style={styles.actions}>
            <IconButton
              label={categoryStrings.renameNamed(category.name)}
              icon="pencil-outline"
              color="textSecondary"
              onPress={() => onRename(category)}
            />
            <IconButton
              label={categoryStrings.deleteNamed(category.name)}
              icon="trash-can-outline"
              color="textSecondary"
              onPress={() => onDelete(category)}
            />
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  actions: { flexDirection: 'row', marginRight: -6 },
});
