import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { InlineAlert } from '@/components/InlineAlert';
import { useNotificationPermission } from '@/components/reminders/useNotificationPermission';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRuntime } from '@/hooks/useRuntime';
import {
  MANUAL_FLAG_NAMES,
  type DetailName,
  type DocumentDetails,
} from '@/lib/features/details/details';
import type { DetailsStatus } from '@/lib/features/details/detailsStatus';
import {
  resetDetail,
  setAmount,
  setDate,
  setExpiryDate,
  setReminder,
} from '@/lib/features/details/updateDetails';
import { chooseLeadDayCount } from '@/lib/features/reminders/leadTimes';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { commonStrings, documentDetailsStrings as strings } from '@/lib/i18n/strings';
import { formatCalendarDate, formatMoney } from '@/lib/i18n/values';
import { useGetDetailsSummaryQuery, type DetailsSummary } from '@/lib/store/detailsApi';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { AmountSheet } from './AmountSheet';
import { DateSheet } from './DateSheet';
import { DetailRow } from './DetailRow';
import { ReminderRows } from './ReminderRows';

const STATUS_ICONS: Record<DetailsStatus, IconName> = {
  reading: 'timer-sand',
  read: 'auto-fix',
  partlyRead: 'auto-fix',
  failed: 'alert-outline',
  notFound: 'text-search',
};

/**
 * Shows the date, amount, expiry and reminder of `documentId`. Each is saved immediately,
 * independently of the Info form.
 */
export function DetailsGroup({ documentId }: { documentId: string }): ReactNode {
  const { currentData: summary, isError, refetch } = useGetDetailsSummaryQuery(documentId);
  if (summary) return <LoadedDetails documentId={documentId} summary={summary} />;
  if (!isError) return <View style={styles.placeholder} />;
  return (
    <InlineAlert
      tone="error"
      title={commonStrings.loadFailedTitle}
      trailing={<Button label={commonStrings.retry} variant="plain" isCompact onPress={refetch} />}
    />
  );
}

function describeOrigin(details: DocumentDetails, name: DetailName): string | undefined {
  if (details[MANUAL_FLAG_NAMES[name]]) {
    return details[name] === null ? strings.clearedManually : strings.setManually;
  }
  const wording = name === 'expiry' && details.expiry?.wording;
  return wording ? strings.formatWording(wording) : undefined;
}

interface LoadedDetailsProps {
  documentId: string;
  summary: DetailsSummary;
}

function LoadedDetails({ documentId, summary }: LoadedDetailsProps): ReactNode {
  const runtime = useRuntime();
  const permission = useNotificationPermission();
  // At a large font scale, the status does not fit beside the heading.
  const isStatusBelow = useIsLargeText();
  // `reminder` is the expiry's sheet, opened by Remind me. Saving it turns the reminder on.
  const [sheet, setSheet] = useState<DetailName | 'reminder' | null>(null);
  const { details, status } = summary;
  const { date, amount } = details;
  const expiryDate = details.expiry?.date ?? null;

  async function enableReminder(expiry: CalendarDate): Promise<void> {
    const dayCount = chooseLeadDayCount(expiry, runtime.clock.getTime());
    if (dayCount === null) return;
    await setReminder(runtime, documentId, dayCount);
    await permission.requestPermission();
  }

  async function saveExpiry(expiry: CalendarDate | null): Promise<void> {
    await setExpiryDate(runtime, documentId, expiry);
    if (sheet === 'reminder' && expiry !== null) await enableReminder(expiry);
  }

  function getResetHandler(name: DetailName): (() => Promise<void>) | undefined {
    if (details[MANUAL_FLAG_NAMES[name]]) return () => resetDetail(runtime, documentId, name);
  }

  const closeSheet = (): void => setSheet(null);
  const statusLabel = status && <StatusLabel status={status} isBelow={isStatusBelow} />;

  return (
    <View>
      <SectionHeader label={strings.title} trailing={!isStatusBelow && statusLabel} />
      {isStatusBelow && statusLabel}
      <RowGroup>
        <DetailRow
          label={strings.names.date}
          description={describeOrigin(details, 'date')}
          onPress={() => setSheet('date')}
          value={date && formatCalendarDate(date)}
          icon="calendar-today"
          color="primaryText"
        />
        <DetailRow
          label={strings.names.amount}
          description={describeOrigin(details, 'amount')}
          onPress={() => setSheet('amount')}
          value={amount && formatMoney(amount)}
          icon="cash"
          color="success"
        />
        <DetailRow
          label={strings.names.expiry}
          description={describeOrigin(details, 'expiry')}
          onPress={() => setSheet('expiry')}
          value={expiryDate && formatCalendarDate(expiryDate)}
          icon="clock-outline"
          color="warning"
        />
        <ReminderRows
          documentId={documentId}
          summary={summary}
          permission={permission}
          onEnable={async () => (expiryDate ? enableReminder(expiryDate) : setSheet('reminder'))}
        />
      </RowGroup>
      {sheet === 'date' && (
        <DateSheet
          name="date"
          value={date}
          onSave={(newDate) => setDate(runtime, documentId, newDate)}
          onReset={getResetHandler('date')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'amount' && (
        <AmountSheet
          value={amount}
          onSave={(newAmount) => setAmount(runtime, documentId, newAmount)}
          onReset={getResetHandler('amount')}
          onClose={closeSheet}
        />
      )}
      {(sheet === 'expiry' || sheet === 'reminder') && (
        <DateSheet
          name="expiry"
          value={expiryDate}
          onSave={saveExpiry}
          onReset={getResetHandler('expiry')}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

function StatusLabel({ status, isBelow }: { status: DetailsStatus; isBelow: boolean }): ReactNode {
  return (
    <View style={[styles.status, isBelow ? styles.statusBelow : styles.statusBeside]}>
      <Icon name={STATUS_ICONS[status]} size={15} color="textSecondary" />
      <AppText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.statusText}
      >
        {strings.statuses[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the header and four rows, so that the form does not move when they appear.
  placeholder: { height: 281 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusBeside: { maxWidth: '66%' },
  statusBelow: { marginBottom: 8 },
  statusText: { flexShrink: 1 },
});
