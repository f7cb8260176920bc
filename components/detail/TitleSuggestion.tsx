import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { useAction } from '@/hooks/useAction';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { detailStrings as strings } from '@/lib/i18n/detail';
import { documentFormStrings } from '@/lib/i18n/documentForm';
import { GUTTER, RADIUS } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

interface TitleSuggestionProps {
  documentId: string;
  title: string;
  onDismiss: () => void;
}

export function TitleSuggestion({ documentId, title, onDismiss }: TitleSuggestionProps): ReactNode {
  const palette = usePalette();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();

  async function renameDocument(): Promise<void> {
    await updateDocuments(runtime, [documentId], { title });
    showToast({ message: strings.renamed });
  }

  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={[styles.banner, { backgroundColor: palette.primaryTint }]}>
        <Icon name="auto-fix" size={20} color="primaryText" />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {strings.suggestedTitle}
          </AppText>
          <AppText variant="controlStrong" numberOfLines={2}>
            {title}
          </AppText>
        </View>
        <Button
          label={strings.useSuggestedTitle}
          accessibilityLabel={documentFormStrings.useTitle(title)}
          variant="plain"
          isCompact
          isPending={isPending}
          onPress={() => runAction(renameDocument)}
        />
        <IconButton
          label={strings.dismissSuggestedTitle}
          icon="close"
          color="textSecondary"
          onPress={onDismiss}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginTop: 6,
    paddingLeft: 12,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingHorizontal: 10, paddingVertical: 6 },
});
