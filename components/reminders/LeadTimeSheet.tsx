import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { getReminderTime } from '@/lib/features/reminders/leadTimes';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatDateTime } from '@/lib/i18n/format';
import { reminderStrings as strings } from '@/lib/i18n/strings';

interface LeadTimeSheetProps {
  expiryDate: CalendarDate;
  dayCounts: readonly number[];
  selectedDayCount: number | null;
  onSelect: (dayCount: number) => void;
  onClose: () => void;
}

export function LeadTimeSheet({
  expiryDate,
  dayCounts,
  selectedDayCount,
  onSelect,
  onClose,
}: LeadTimeSheetProps): ReactNode {
  return (
    <Sheet title={strings.chooseLeadTime} onClose={onClose}>
      <View role="radiogroup" aria-label={strings.chooseLeadTime}>
        <RowGroup>
          {dayCounts.map((dayCount) => (
            <ToggleRow
              key={dayCount}
              role="radio"
              label={strings.formatLeadTime(dayCount)}
              description={formatDateTime(getReminderTime(expiryDate, dayCount))}
              icon="bell-outline"
              color="violet"
              waitsForSheet
              isChecked={dayCount === selectedDayCount}
              onChange={() => onSelect(dayCount)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
