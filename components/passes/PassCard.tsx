import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Pass } from '@/lib/features/passes/pass';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatPassDate, listPassFields, passStrings as strings } from '@/lib/i18n/passes';
import { getCardColors } from '@/lib/theme/passColors';

import { PassFields } from './PassFields';
import { PassSurface } from './PassSurface';
import { PassTitle } from './PassTitle';

export const PASS_CARD_PADDING = 16;

// Further fields go under the code, so that they do not push it off the screen.
const MAX_LEADING_FIELD_COUNT = 4;

interface PassCardProps {
  pass: Pass;
  today: CalendarDate;
  /** The code's image. It comes first if large text would push it off the screen. */
  children: ReactNode;
}

function getWalletNote({ isVoided, route }: Pass): string {
  if (isVoided) return strings.voided;
  return route ? strings.travelAsIssued : strings.asIssued;
}

export function PassCard({ pass, today, children }: PassCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const colors = getCardColors(pass);
  const textStyle = { color: colors.foreground };
  const fields = listPassFields(pass);
  const heading = pass.heading === pass.title ? null : pass.heading;
  const date = pass.date && formatPassDate(pass.date, today);

  return (
    <PassSurface pass={pass} style={styles.card}>
      {isLargeText && children}
      <View style={styles.header}>
        {(heading !== null || date !== null) && (
          <View style={styles.headingRow}>
            {heading !== null && (
              <AppText variant="controlStrong" style={[styles.heading, textStyle]}>
                {heading}
              </AppText>
            )}
            {date !== null && (
              <AppText variant="controlStrong" style={textStyle}>
                {date}
              </AppText>
            )}
          </View>
        )}
        <PassTitle pass={pass} />
        <PassFields
          fields={fields.slice(0, MAX_LEADING_FIELD_COUNT)}
          colors={colors}
          style={styles.leadingFields}
        />
      </View>
      {!isLargeText && children}
      <PassFields fields={fields.slice(MAX_LEADING_FIELD_COUNT)} colors={colors} />
      {pass.isFromWallet && (
        <AppText variant="secondary" style={[styles.note, textStyle]}>
          {getWalletNote(pass)}
        </AppText>
      )}
    </PassSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: PASS_CARD_PADDING },
  header: { gap: 6 },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  heading: { flexShrink: 1 },
  leadingFields: { justifyContent: 'space-between' },
  note: { textAlign: 'center' },
});
