import { useContext, useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useAction } from '@/hooks/useAction';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import { getLocalDate, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { commonStrings, documentDetailsStrings as strings } from '@/lib/i18n/strings';
import { formatCalendarDate } from '@/lib/i18n/values';
import type { DialogDatePicker, InlineDatePicker } from '@/lib/services/datePicker';

import { DetailSheetButtons, type DetailSheetProps } from './DetailSheetButtons';
import { useSheetSubmit } from './useSheetSubmit';

interface DateSheetProps extends DetailSheetProps<CalendarDate> {
  name: 'date' | 'expiry';
}

export function DateSheet(props: DateSheetProps): ReactNode {
  const { name, value, onSave, onClose } = props;
  const { clock, datePicker } = useRuntime();
  const { submitChange, isPending } = useSheetSubmit(onClose);

  function saveDate(date: CalendarDate): void {
    // Saving an unchanged date would mark it as manual, and delete its wording.
    if (date === value) onClose();
    else submitChange(() => onSave(date));
  }

  const inputProps = {
    initialDate: value ?? getLocalDate(clock.getTime()),
    isPending,
    onSelect: saveDate,
  };

  return (
    <Sheet title={strings.sheetTitles[name]} onClose={onClose}>
      {datePicker.kind === 'inline' ? (
        <CalendarInput {...inputProps} datePicker={datePicker} />
      ) : (
        <>
          {value !== null && <AppText variant="title">{formatCalendarDate(value)}</AppText>}
          <DialogInput {...inputProps} datePicker={datePicker} />
        </>
      )}
      <DetailSheetButtons {...props} submitChange={submitChange} />
    </Sheet>
  );
}

interface DateInputProps<Picker> {
  datePicker: Picker;
  initialDate: CalendarDate;
  isPending: boolean;
  onSelect: (date: CalendarDate) => void;
}

function CalendarInput({
  datePicker: { Calendar },
  initialDate,
  isPending,
  onSelect,
}: DateInputProps<InlineDatePicker>): ReactNode {
  const palette = usePalette();
  const colorScheme = useContext(ColorSchemeContext);
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <Calendar
        date={date}
        onChange={setDate}
        colorScheme={colorScheme}
        accentColor={palette.primaryText}
      />
      <Button
        label={commonStrings.save}
        icon="check"
        isPending={isPending}
        waitsForSheet
        onPress={() => onSelect(date)}
      />
    </>
  );
}

function DialogInput({
  datePicker,
  initialDate,
  isPending,
  onSelect,
}: DateInputProps<DialogDatePicker>): ReactNode {
  const { runAction } = useAction();

  async function pickDate(): Promise<void> {
    const date = await datePicker.pickDate(initialDate);
    if (date !== null) onSelect(date);
  }

  return (
    <Button
      label={strings.chooseDate}
      icon="calendar-today"
      isPending={isPending}
      onPress={() => runAction(pickDate)}
    />
  );
}
