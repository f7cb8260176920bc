import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createPickerDate } from '@/lib/device/pickerDate';
import { getLocalDate } from '@/lib/foundation/values/calendarDate';
import type { CalendarProps, InlineDatePicker } from '@/lib/services/datePicker';

// The default range of Android's picker. Without a range, the year wheel goes back to the year 1.
const MIN_DATE = createPickerDate('1900-01-01');
const MAX_DATE = createPickerDate('2100-12-31');

function Calendar({ date, onChange, colorScheme, accentColor }: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={createPickerDate(date)}
      minimumDate={MIN_DATE}
      maximumDate={MAX_DATE}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, pickedDate) => onChange(getLocalDate(pickedDate.getTime()))}
      style={styles.calendar}
    />
  );
}

export const datePicker: InlineDatePicker = { kind: 'inline', Calendar };

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
