import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MAX_QUERY_LENGTH } from '@/lib/features/search/parseQuery';
import { libraryStrings } from '@/lib/i18n/strings';
import { GUTTER } from '@/lib/theme/metrics';

import type { RecentSearches } from './useRecentSearches';

interface SearchBarProps {
  value: string;
  onChange: (value: string) => void;
  recentSearches: RecentSearches;
}

export function SearchBar({ value, onChange, recentSearches }: SearchBarProps): ReactNode {
  const { queries, addQuery, clearQueries } = recentSearches;
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={styles.field}>
        <TextField
          testID="search-input"
          label={libraryStrings.searchLabel}
          isLabelHidden
          role="searchbox"
          icon="magnify"
          placeholder={isLargeText ? libraryStrings.searchLabel : libraryStrings.searchPlaceholder}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => value.trim() && addQuery(value.trim())}
          maxLength={MAX_QUERY_LENGTH}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          trailing={
            value !== '' && (
              <IconButton
                label={libraryStrings.clearSearch}
                icon="close-circle"
                color="textSecondary"
                onPress={() => onChange('')}
              />
            )
          }
        />
      </View>
      {value === '' && queries.length > 0 && (
        <View role="group" aria-label={libraryStrings.recentSearches} style={styles.recentRow}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.recentChips}
          >
            {queries.map((query) => (
              <View key={query} style={styles.recentChip}>
                <Chip label={query} icon="history" onPress={() => onChange(query)} />
              </View>
            ))}
          </ScrollView>
          <IconButton
            label={libraryStrings.clearRecentSearches}
            icon="close"
            color="textSecondary"
            onPress={clearQueries}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER },
  recentRow: { flexDirection: 'row', alignItems: 'center', marginBottom: -6, paddingRight: 8 },
  recentChips: { gap: 8, paddingLeft: GUTTER },
  recentChip: { maxWidth: 200 },
});
