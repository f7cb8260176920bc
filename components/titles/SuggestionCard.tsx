import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PagePicture } from '@/components/PagePicture';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TitleSuggestion } from '@/lib/features/titles/suggestionRows';
import { titleStrings } from '@/lib/i18n/strings';
import { formatSuggestionDetails } from '@/lib/i18n/titles';
import { useListPageImagesQuery } from '@/lib/store/documentsApi';

interface SuggestionCardProps {
  suggestion: TitleSuggestion;
  isChecked: boolean;
  isDisabled: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

function FirstPagePicture({ documentId }: { documentId: string }): ReactNode {
  const { currentData: [page] = [] } = useListPageImagesQuery(documentId);
  if (!page) return <View style={styles.thumbnail} />;
  return <PagePicture page={page} variant="thumbnail" style={styles.thumbnail} />;
}

export function SuggestionCard({
  suggestion,
  isChecked,
  isDisabled,
  onToggle,
  onEdit,
}: SuggestionCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { documentId, title } = suggestion;
  const details = formatSuggestionDetails(suggestion);

  return (
    <Card testID="suggestion-card" style={styles.card}>
      <Touchable
        label={titleStrings.formatEditLabel(title)}
        accessibilityHint={details}
        disabled={isDisabled}
        onPress={onEdit}
        style={styles.content}
      >
        {!isLargeText && <FirstPagePicture documentId={documentId} />}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={isLargeText ? 4 : 2} style={styles.title}>
              {title}
            </AppText>
            <Icon name="pencil-outline" size={16} color="textSecondary" />
          </View>
          <AppText variant="secondary" color="textSecondary">
            {details}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        label={title}
        role="checkbox"
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? 'primaryText' : 'textSecondary'}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: 8 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8 },
  thumbnail: { width: 46, height: 62 },
  text: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
  checkbox: { width: 52, alignItems: 'center', justifyContent: 'center' },
});
