import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AnimatedList } from '@/components/AnimatedList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { Row } from '@/components/Row';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { CountedCategory } from '@/lib/features/categories/category';
import { createCategory, renameCategory } from '@/lib/features/categories/editCategories';
import { categoryStrings as strings, commonStrings } from '@/lib/i18n/strings';
import { useListCategoriesQuery } from '@/lib/store/categoriesApi';
import { useGetDocumentCountQuery } from '@/lib/store/libraryListApi';
import { GUTTER } from '@/lib/theme/metrics';

import { CategoryNameSheet } from './CategoryNameSheet';
import { CategoryRow } from './CategoryRow';
import { DeleteCategorySheet } from './DeleteCategorySheet';

export function CategoriesScreen(): ReactNode {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { data: categories, isError, refetch } = useListCategoriesQuery();
  const [isAdding, setIsAdding] = useState(false);
  const [categoryToRename, setCategoryToRename] = useState<CountedCategory | null>(null);
  const [categoryToDelete, setCategoryToDelete] = useState<CountedCategory | null>(null);
  const openAddSheet = (): void => setIsAdding(true);

  async function addCategory(name: string): Promise<void> {
    await createCategory(runtime, name);
    showToast({ message: strings.added });
  }

  function renderContent(): ReactNode {
    if (isError) return <LoadFailedState onRetry={refetch} />;
    if (!categories) return <LoadingState />;
    if (categories.length === 0) {
      return (
        <EmptyState icon="folder-outline" title={strings.emptyTitle} message={strings.emptyMessage}>
          <Button label={strings.newCategory} icon="plus" onPress={openAddSheet} />
        </EmptyState>
      );
    }
    return (
      <AnimatedList
        data={categories}
        initialNumToRender={15}
        windowSize={5}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CategoryRow
            category={item}
            isFirst={index === 0}
            isLast={index === categories.length - 1}
            onRename={setCategoryToRename}
            onDelete={setCategoryToDelete}
          />
        )}
        ListFooterComponent={<UncategorizedCard categories={categories} />}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <ScreenScaffold
      title={commonStrings.categories}
      leading="menu"
      actions={
        <IconButton label={strings.add} icon="plus" color="primaryText" onPress={openAddSheet} />
      }
    >
      {renderContent()}
      {isAdding && <CategoryNameSheet onSubmit={addCategory} onClose={() => setIsAdding(false)} />}
      {categoryToRename && (
        <CategoryNameSheet
          currentName={categoryToRename.name}
          onSubmit={(name) => renameCategory(runtime, categoryToRename.id, name)}
          onClose={() => setCategoryToRename(null)}
        />
      )}
      {categoryToDelete && (
        <DeleteCategorySheet
          category={categoryToDelete}
          onClose={() => setCategoryToDelete(null)}
        />
      )}
    </ScreenScaffold>
  );
}

function UncategorizedCard({ categories }: { categories: readonly CountedCategory[] }): ReactNode {
  const { data: documentCount = 0 } = useGetDocumentCountQuery();
  const categorizedCount = categories.reduce((sum, category) => sum + category.documentCount, 0);
  return (
    <Card style={styles.uncategorized}>
      <Row
        label={commonStrings.uncategorized}
        description={commonStrings.formatDocumentCount(
          Math.max(0, documentCount - categorizedCount),
        )}
        icon="folder-hidden"
        color="textSecondary"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  uncategorized: { marginTop: 10 },
});
