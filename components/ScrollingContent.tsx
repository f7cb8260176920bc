import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';
import { GUTTER } from '@/lib/theme/metrics';

/** The body of a screen that is not a list. */
export function ScrollingContent({ children }: { children: ReactNode }): ReactNode {
  const scrollProps = useFocusedFieldScroll();
  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 8, padding: GUTTER, paddingTop: 12 } });
