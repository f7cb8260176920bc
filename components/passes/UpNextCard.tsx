import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePalette } from '@/hooks/usePalette';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import type { PassGroup } from '@/lib/features/passes/codeEntries';
import { selectLeadingFields } from '@/lib/features/passes/leadingFields';
import { findNextPassDay } from '@/lib/features/passes/pass';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatPassTitle, formatUpcomingDate, listGroupFields } from '@/lib/i18n/passes';
import { passStrings as strings } from '@/lib/i18n/strings';
import { getPassRoute } from '@/lib/navigation/routes';
import { useGetWatchItemStatusQuery } from '@/lib/store/watchApi';
import { IconSet } from '@/lib/theme/iconSet';
import { RADIUS } from '@/lib/theme/metrics';
import { getCardColors } from '@/lib/theme/passColors';

import { PassFields } from './PassFields';
import { PassSurface } from './PassSurface';
import { PassTitle } from './PassTitle';

// These fit one row of a 320-point screen. More would truncate the time.
const FIELD_LIMITS = { maxFieldCount: 3, maxCharacterCount: 18 };

interface UpNextCardProps {
  group: PassGroup;
  today: CalendarDate;
  width: number;
}

export function UpNextCard({ group, today, width }: UpNextCardProps): ReactNode {
  const router = useRouter();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const [{ id, code, pass }] = group;
  const { currentData: watchStatus } = useGetWatchItemStatusQuery(code.documentId);
  const colors = getCardColors(pass);
  const date = findNextPassDay(pass, today) ?? today;
  const heading = [formatUpcomingDate(date, today), pass.heading].filter(Boolean).join(' · ');
  const fields = selectLeadingFields(listGroupFields(group), FIELD_LIMITS);
  const description = [
    formatPassTitle(pass),
    heading,
    ...fields.map(({ label, value }) => `${label} ${value}`),
  ].join(', ');

  return (
    <Touchable
      testID="up-next-card"
      label={strings.formatShowLabel(description)}
      onPress={() => router.navigate(getPassRoute(date, id))}
      style={{ width }}
    >
      <PassSurface pass={pass} style={styles.card}>
        <View>
          <View style={styles.headingRow}>
            <AppText
              variant="caption"
              numberOfLines={1}
              style={[styles.fill, { color: colors.foreground }]}
            >
              {heading}
            </AppText>
            {watchStatus === 'sent' && (
              <IconSet aria-hidden name="watch" size={16} color={colors.foreground} />
            )}
          </View>
          <PassTitle pass={pass} isCompact />
        </View>
        <View style={styles.fieldsRow}>
          <View style={styles.fill}>
            <PassFields
              fields={fields}
              colors={colors}
              maxLineCount={1}
              style={!isLargeText && styles.fieldLine}
            />
          </View>
          {!isLargeText && (
            <View style={[styles.codeTile, { backgroundColor: palette.paper }]}>
              <Icon
                name={isLinearFormat(code.format) ? 'barcode' : 'qrcode'}
                size={26}
                color="ink"
              />
            </View>
          )}
        </View>
      </PassSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 6, padding: 14 },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fieldsRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  fill: { flex: 1 },
  fieldLine: { flexWrap: 'nowrap' },
  codeTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
