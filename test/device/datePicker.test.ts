import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { createDatePicker } from '@/lib/device/android/datePicker';
import { datePicker as iosDatePicker } from '@/lib/device/ios/datePicker';
import { createEventSource } from '@/test/fakes/eventSource';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

beforeEach(() => jest.clearAllMocks());

describe('the Android dialog', () => {
  function openDialog() {
    const appLifecycle = createEventSource();
    const result = createDatePicker(appLifecycle).pickDate('2026-03-21');
    const [[options]] = DateTimePickerAndroid.open.mock.calls;
    return { appLifecycle, options, result };
  }

  it('opens at local noon of the initial date', () => {
    expect(openDialog().options.value).toEqual(new Date(2026, 2, 21, 12));
  });

  it('resolves with the picked day', async () => {
    const { options, result } = openDialog();

    options.onValueChange({}, new Date(2028, 1, 29, 12));

    expect(await result).toBe('2028-02-29');
  });

  it('resolves with null on cancel', async () => {
    const { options, result } = openDialog();

    options.onDismiss();

    expect(await result).toBeNull();
  });

  it('closes when the app returns to the foreground, where it would cover the lock', () => {
    const { appLifecycle } = openDialog();

    appLifecycle.emit('active');

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

it('reports the day that is picked in the iOS calendar', () => {
  const onChange = jest.fn();
  const { props } = iosDatePicker.Calendar({ date: '2026-03-21', onChange });

  props.onValueChange({}, new Date(2028, 1, 29, 12));

  expect(onChange).toHaveBeenCalledWith('2028-02-29');
});
