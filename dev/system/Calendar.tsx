import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { addDays, addMonths, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatCalendarDate } from '@/lib/i18n/values';
import type { CalendarProps, InlineDatePicker } from '@/lib/services/datePicker';
import { GUTTER, RADIUS } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

const WEEKDAY_COUNT = 7;
const CELL_COUNT = 6 * WEEKDAY_COUNT;

function formatDatePart(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString(undefined, { ...options, timeZone: 'UTC' });
}

/** Stands in for the inline calendar of iOS, with `date` selected. Weeks start on Sunday. */
function Calendar({ date, onChange }: CalendarProps): ReactNode {
  const palette = usePalette();
  const [monthStart, setMonthStart] = useState(`${date.slice(0, 7)}-01`);
  const gridStart = addDays(monthStart, -new Date(monthStart).getUTCDay());
  const days = Array.from({ length: CELL_COUNT }, (_value, index) => addDays(gridStart, index));

  // As on iOS, moving to another month keeps the selected day of the month.
  function moveByMonths(monthCount: number): void {
    setMonthStart(addMonths(monthStart, monthCount));
    onChange(addMonths(date, monthCount));
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          label="Previous year"
          icon="chevron-double-left"
          onPress={() => moveByMonths(-12)}
        />
        <IconButton label="Previous month" icon="chevron-left" onPress={() => moveByMonths(-1)} />
        <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.month}>
          {formatDatePart(monthStart, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton label="Next month" icon="chevron-right" onPress={() => moveByMonths(1)} />
        <IconButton
          label="Next year"
          icon="chevron-double-right"
          onPress={() => moveByMonths(12)}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, WEEKDAY_COUNT).map((day) => (
          <View key={day} style={styles.cell}>
            <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
              {formatDatePart(day, { weekday: 'short' })}
            </AppText>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        {days.map((day) =>
          day.slice(0, 7) === monthStart.slice(0, 7) ? (
            <Touchable
              key={day}
              role="radio"
              label={formatCalendarDate(day)}
              aria-checked={day === date}
              onPress={() => onChange(day)}
              style={[styles.cell, styles.dayCell]}
            >
              <View style={[styles.day, day === date && { backgroundColor: palette.primaryFill }]}>
                <AppText
                  color={day === date ? 'onFill' : 'text'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {Number(day.slice(8))}
                </AppText>
              </View>
            </Touchable>
          ) : (
            <View key={day} style={[styles.cell, styles.dayCell]} />
          ),
        )}
      </View>
    </View>
  );
}

export const datePicker: InlineDatePicker = { kind: 'inline', Calendar };

const styles = StyleSheet.create({
  // At 320 points, seven touch targets need part of the gutter.
  calendar: { marginHorizontal: 4 - GUTTER, gap: 4 },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  dayCell: { height: 44 },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
