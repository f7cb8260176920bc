import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SuggestionBanner } from '@/components/titles/SuggestionBanner';
import { useApplyReview } from '@/components/titles/useApplyReview';
import { useAction } from '@/hooks/useAction';
import { detailStrings as strings, documentFormStrings } from '@/lib/i18n/strings';
import { GUTTER } from '@/lib/theme/metrics';

interface TitleSuggestionProps {
  documentId: string;
  title: string;
}

export function TitleSuggestion({ documentId, title }: TitleSuggestionProps): ReactNode {
  const applyReview = useApplyReview();
  const { runAction, isPending } = useAction();

  return (
    <View style={styles.frame}>
      <SuggestionBanner
        action={{
          label: strings.useSuggestedTitle,
          accessibilityLabel: documentFormStrings.formatUseTitle(title),
          isPending,
          onPress: () =>
            runAction(() => applyReview({ titles: [{ documentId, title }], dismissedIds: [] })),
        }}
        dismissLabel={strings.dismissSuggestedTitle}
        onDismiss={() => runAction(() => applyReview({ titles: [], dismissedIds: [documentId] }))}
      >
        <AppText variant="caption" color="textSecondary">
          {strings.suggestedTitle}
        </AppText>
        <AppText variant="controlStrong" numberOfLines={2}>
          {title}
        </AppText>
      </SuggestionBanner>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { marginHorizontal: GUTTER, marginTop: 6 } });
