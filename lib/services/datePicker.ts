// eslint-disable-next-line no-restricted-imports -- A type only. iOS has its picker only as a view.
import type { ComponentType } from 'react';

/** `date` and the argument of `onChange` are days as `YYYY-MM-DD`. */
export interface CalendarProps {
  date: string;
  onChange: (date: string) => void;
  colorScheme: 'light' | 'dark';
  accentColor: string;
}

export interface InlineDatePicker {
  kind: 'inline';
  Calendar: ComponentType<CalendarProps>;
}

export interface DialogDatePicker {
  kind: 'dialog';
  /** `initialDate` and the result are days as `YYYY-MM-DD`. Resolves with null on cancel. */
  pickDate(initialDate: string): Promise<string | null>;
}

/** iOS draws its calendar inside a screen, and Android presents it as a dialog. */
export type DatePicker = InlineDatePicker | DialogDatePicker;
