import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MatchStepper } from '@/components/detail/MatchStepper';
import type { Find } from '@/components/detail/useFind';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_QUERY_LENGTH } from '@/lib/features/search/parseQuery';
import { detailStrings as strings } from '@/lib/i18n/strings';
import { GUTTER } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

interface FindBarProps {
  query: string;
  find: Find | null;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
}

function getStatus({ matches, activeIndex }: Find): string {
  return matches.length > 0
    ? strings.formatMatchPosition(activeIndex + 1, matches.length)
    : strings.noMatches;
}

export function FindBar({ query, find, onChangeQuery, onClose }: FindBarProps): ReactNode {
  const status = find && getStatus(find);
  useAnnouncement(status);

  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.field}>
          <TextField
            label={strings.find}
            isLabelHidden
            placeholder={strings.findPlaceholder}
            value={query}
            onChangeText={onChangeQuery}
            maxLength={MAX_QUERY_LENGTH}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            // A `query` from the Library's search does not open the keyboard.
            autoFocus={query === ''}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              <AppText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1}
                style={styles.status}
              >
                {status}
              </AppText>
            }
          />
        </View>
        <MatchStepper find={find} />
        <IconButton label={strings.closeFind} icon="close" onPress={onClose} />
      </View>
      {find?.isApproximate && (
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.note}
        >
          {strings.approximateMatches}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 6,
  },
  note: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  field: { flex: 1 },
  status: { marginLeft: -16, marginRight: 10 },
});
