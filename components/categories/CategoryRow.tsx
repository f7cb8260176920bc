import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { CountedCategory } from '@/lib/features/categories/category';
import { categoryStrings, commonStrings } from '@/lib/i18n/strings';
import { getCategoryColor } from '@/lib/theme/categoryColor';

interface CategoryRowProps {
  category: CountedCategory;
  isFirst: boolean;
  isLast: boolean;
  onRename: (category: CountedCategory) => void;
  onDelete: (category: CountedCategory) => void;
}

export const CategoryRow = memo(function CategoryRow({
  category,
  isFirst,
  isLast,
  onRename,
  onDelete,
}: CategoryRowProps): ReactNode {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Row
        label={category.name}
        description={commonStrings.formatDocumentCount(category.documentCount)}
        icon="folder-outline"
        color={getCategoryColor(category.colorIndex)}
        trailing={
          <View style={styles.actions}>
            <IconButton
              label={categoryStrings.formatRenameLabel(category.name)}
              icon="pencil-outline"
              color="textSecondary"
              onPress={() => onRename(category)}
            />
            <IconButton
              label={categoryStrings.formatDeleteLabel(category.name)}
              icon="trash-can-outline"
              color="textSecondary"
              onPress={() => onDelete(category)}
            />
          </View>
        }
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -6 },
});
