import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { InlineAlert } from '@/components/InlineAlert';
import { LeadTimeSheet } from '@/components/reminders/LeadTimeSheet';
import { PermissionAlert } from '@/components/reminders/PermissionAlert';
import type { NotificationPermission } from '@/components/reminders/useNotificationPermission';
import { Row, ToggleRow } from '@/components/Row';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { setReminder } from '@/lib/features/details/updateDetails';
import { listLeadDayCounts } from '@/lib/features/reminders/leadTimes';
import { reminderStrings as strings } from '@/lib/i18n/strings';
import { formatCalendarDate } from '@/lib/i18n/values';
import type { DetailsSummary } from '@/lib/store/detailsApi';

import { DetailRow } from './DetailRow';

const SWITCH_ROW = { label: strings.remindMe, icon: 'bell-outline', color: 'violet' } as const;

interface ReminderRowsProps {
  documentId: string;
  summary: DetailsSummary;
  permission: NotificationPermission;
  onEnable: () => Promise<void>;
}

export function ReminderRows({
  documentId,
  summary: { details, reminder, hasSchedulingFailed },
  permission,
  onEnable,
}: ReminderRowsProps): ReactNode {
  const runtime = useRuntime();
  const { runAction, isPending } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { expiry, reminderDayCount } = details;
  const currentTime = runtime.clock.getTime();
  const dayCounts = expiry ? listLeadDayCounts(expiry.date, currentTime) : [];
  const isUpcoming = reminder !== null && reminder.time > currentTime;
  // While `isPending`, the system's permission prompt can be open.
  const isBlocked = isUpcoming && !isPending && (permission.status ?? 'granted') !== 'granted';
  const isUnscheduled = isUpcoming && hasSchedulingFailed && !isBlocked;

  function describeReminder(): string {
    if (!expiry) return strings.needsExpiry;
    if (!reminder || reminderDayCount === null) return strings.off;
    if (!isUpcoming) return strings.formatPassed(reminder.date);
    if (isUnscheduled) return strings.notScheduled;
    return isBlocked ? strings.notAllowed : strings.formatLeadTime(reminderDayCount);
  }

  async function saveLeadTime(dayCount: number): Promise<void> {
    await setReminder(runtime, documentId, dayCount);
    setIsSheetOpen(false);
  }

  if (expiry && dayCounts.length === 0 && reminderDayCount === null) {
    return <Row {...SWITCH_ROW} description={strings.tooLate} />;
  }
  return (
    <>
      <ToggleRow
        {...SWITCH_ROW}
        role="switch"
        description={describeReminder()}
        isChecked={reminderDayCount !== null}
        onChange={(isChecked) =>
          runAction(isChecked ? onEnable : () => setReminder(runtime, documentId, null))
        }
      />
      {isBlocked && (
        <View style={styles.alert}>
          <PermissionAlert permission={permission} />
        </View>
      )}
      {isUnscheduled && (
        <View style={styles.alert}>
          <InlineAlert
            tone="warning"
            icon="bell-off-outline"
            title={strings.failedTitle}
            message={strings.failedMessage}
          />
        </View>
      )}
      {reminder && dayCounts.length > 0 && !isBlocked && !isUnscheduled && (
        <>
          <Divider />
          <DetailRow
            label={strings.reminderDate}
            value={isUpcoming ? formatCalendarDate(reminder.date) : null}
            icon="calendar-clock-outline"
            color="violet"
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      {isSheetOpen && expiry && (
        <LeadTimeSheet
          expiryDate={expiry.date}
          dayCounts={dayCounts}
          selectedDayCount={reminderDayCount}
          onSelect={(dayCount) => runAction(() => saveLeadTime(dayCount))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ alert: { paddingHorizontal: 12, paddingBottom: 12 } });
