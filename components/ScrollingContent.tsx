import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';
import { GUTTER } from '@/lib/theme/metrics';

interface ScrollingContentProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The body of a screen that is not a list. It keeps the focused field of `children` visible. */
export function ScrollingContent({ children, contentStyle }: ScrollingContentProps): ReactNode {
  const scrollProps = useFocusedFieldScroll();
  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 8, padding: GUTTER, paddingTop: 12 } });
