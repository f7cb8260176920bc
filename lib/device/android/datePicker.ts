import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { createPickerDate } from '@/lib/device/pickerDate';
import { getLocalDate, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { DialogDatePicker } from '@/lib/services/datePicker';

export function createDatePicker(appLifecycle: AppLifecycle): DialogDatePicker {
  return {
    kind: 'dialog',
    pickDate(initialDate) {
      let unsubscribe = (): void => {};
      const result = new Promise<CalendarDate | null>((resolve, reject) => {
        // The dialog would stay above the app lock. It cannot be dismissed in the background,
        // where the activity's state is already saved.
        unsubscribe = appLifecycle.subscribe((state) => {
          if (state === 'active') DateTimePickerAndroid.dismiss('date').catch(reject);
        });
        DateTimePickerAndroid.open({
          mode: 'date',
          value: createPickerDate(initialDate),
          onValueChange: (_event, pickedDate) => resolve(getLocalDate(pickedDate.getTime())),
          onDismiss: () => resolve(null),
          onError: reject,
        });
      });
      return result.finally(unsubscribe);
    },
  };
}
