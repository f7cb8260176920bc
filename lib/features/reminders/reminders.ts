import { z } from 'zod';

import type { SqlReader } from '@/lib/database/database';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { addDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { logError } from '@/lib/services/logger';

import { getReminderTime } from './leadTimes';

const SCHEDULE_KEY = 'reminderSchedule';

/** The date and time of each document's last scheduled notification, by document id. */
const scheduleSchema = z.record(z.string(), z.object({ date: z.string(), time: z.number() }));
type Schedule = z.infer<typeof scheduleSchema>;

export interface Reminder {
  documentId: string;
  title: string;
  expiryDate: CalendarDate;
  /** The day of the notification. */
  date: CalendarDate;
  /** The delivery time. It can be in the past. */
  time: number;
}

interface ReminderRow extends Omit<Reminder, 'date' | 'time'> {
  dayCount: number;
}

type ScheduleDependencies = Dependencies<'logger' | 'settingsStore'>;

/** An unreadable schedule counts as empty, which matters only after a change of time zone. */
async function readSchedule({ logger, settingsStore }: ScheduleDependencies): Promise<Schedule> {
  try {
    return scheduleSchema.parse(JSON.parse((await settingsStore.getItem(SCHEDULE_KEY)) ?? '{}'));
  } catch (error) {
    logError(logger, 'readReminderSchedule', error);
    return {};
  }
}

/** Replaces the stored schedule with the dates and times of `reminders`. */
export async function writeSchedule(
  dependencies: ScheduleDependencies,
  reminders: readonly Reminder[],
): Promise<void> {
  const scheduleJson = JSON.stringify(
    Object.fromEntries(reminders.map(({ documentId, date, time }) => [documentId, { date, time }])),
  );
  if (scheduleJson === JSON.stringify(await readSchedule(dependencies))) return;
  await dependencies.settingsStore.setItem(SCHEDULE_KEY, scheduleJson);
}

/**
 * `localTime` differs from `scheduledTime` after a change of time zone. `scheduledTime` is kept if
 * either has passed: changing it would repeat a delivered notification, or skip a pending one.
 */
function resolveTime(localTime: number, scheduledTime: number, currentTime: number): number {
  return Math.min(localTime, scheduledTime) > currentTime ? localTime : scheduledTime;
}

/** Lists the reminders that are on and have an expiry date, earliest first. */
export async function listReminders(
  dependencies: ScheduleDependencies & Dependencies<'clock' | 'database'>,
): Promise<Reminder[]> {
  const rows = await dependencies.database.query<ReminderRow>(
    `SELECT id AS documentId, title, expiry_date AS expiryDate, reminder_day_count AS dayCount
     FROM documents INDEXED BY documents_with_reminder
     WHERE reminder_day_count IS NOT NULL AND deleted_at IS NULL AND expiry_date IS NOT NULL`,
  );
  const schedule = await readSchedule(dependencies);
  const currentTime = dependencies.clock.getTime();
  return rows
    .map(({ dayCount, ...row }) => {
      const date = addDays(row.expiryDate, -dayCount);
      const localTime = getReminderTime(row.expiryDate, dayCount);
      const scheduleEntry = schedule[row.documentId];
      const scheduledTime = scheduleEntry?.date === date ? scheduleEntry.time : localTime;
      return { ...row, date, time: resolveTime(localTime, scheduledTime, currentTime) };
    })
    .sort((first, second) => first.time - second.time);
}

/** Lists the documents with a reminder whose expiry is being read again, as after a page edit. */
export function listDocumentsAwaitingExpiry(
  reader: SqlReader,
): Promise<{ id: string; title: string }[]> {
  return reader.query(
    `SELECT id, title FROM documents INDEXED BY documents_with_reminder
     WHERE reminder_day_count IS NOT NULL AND deleted_at IS NULL
       AND expiry_date IS NULL AND NOT is_expiry_manual
       AND id IN (SELECT document_id FROM unanalyzed_documents)`,
  );
}
