import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePalette } from '@/hooks/usePalette';
import { selectLeadingFields } from '@/lib/features/passes/leadingFields';
import type { Pass } from '@/lib/features/passes/pass';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatPassDays, listPassFields } from '@/lib/i18n/passes';
import { passStrings as strings } from '@/lib/i18n/strings';
import { formatCalendarDate } from '@/lib/i18n/values';
import { RADIUS } from '@/lib/theme/metrics';
import { getCardColors } from '@/lib/theme/passColors';

import { PassFields } from './PassFields';
import { PassSurface } from './PassSurface';
import { PassTitle } from './PassTitle';

export const PASS_CARD_PADDING = 16;

// The remaining fields are shown below the code, so that the code stays in the viewport.
const LEADING_FIELD_LIMITS = { maxFieldCount: 4, maxCharacterCount: 50 };

interface PassCardProps {
  pass: Pass;
  today: CalendarDate;
  /** The code's image. At a large font scale it precedes the text, to stay in the viewport. */
  children: ReactNode;
}

/**
 * Returns the notice for a pass that `isVoided` or whose `expiryDate` is before `today`, or null.
 */
function getInvalidNotice(
  { date, expiryDate, isVoided }: Pass,
  today: CalendarDate,
): string | null {
  if (isVoided) return strings.voided;
  // `expiryDate` was converted in the time zone of the import, and can be one day before `date`.
  const isExpired = expiryDate !== null && expiryDate < today && (date === null || date < today);
  return isExpired ? strings.formatExpired(formatCalendarDate(expiryDate)) : null;
}

export function PassCard({ pass, today, children }: PassCardProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const colors = getCardColors(pass);
  const textStyle = { color: colors.foreground };
  const fields = listPassFields(pass);
  const leadingFields = selectLeadingFields(fields, LEADING_FIELD_LIMITS);
  const trailingFields = fields.filter((field) => !leadingFields.includes(field));
  const heading = pass.heading === pass.title ? null : pass.heading;
  const date = formatPassDays(pass, today);
  const invalidNotice = getInvalidNotice(pass, today);

  return (
    <PassSurface pass={pass} style={styles.card}>
      {invalidNotice !== null && (
        <View style={[styles.notice, { backgroundColor: palette.dangerFill }]}>
          <AppText variant="secondaryStrong" color="onFill" style={styles.note}>
            {invalidNotice}
          </AppText>
        </View>
      )}
      {isLargeText && children}
      <View style={styles.header}>
        {(heading !== null || date !== null) && (
          <View style={styles.headingRow}>
            {heading !== null && (
              <AppText
                variant="controlStrong"
                numberOfLines={1}
                style={[styles.heading, textStyle]}
              >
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
        <PassFields fields={leadingFields} colors={colors} style={styles.leadingFields} />
      </View>
      {!isLargeText && children}
      <PassFields fields={trailingFields} colors={colors} />
      {pass.isFromWallet && (
        <AppText variant="secondary" style={[styles.note, textStyle]}>
          {pass.route ? strings.travelAsIssued : strings.asIssued}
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
  notice: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS.page },
  note: { textAlign: 'center' },
});
