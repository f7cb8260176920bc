import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { passStrings } from '@/lib/i18n/strings';

import type { CodePage } from './codePages';
import { getCodeRank } from './codeRank';
import { getOnlyValue, listLabeledValues, type ValueFormat } from './pageLabels';
import { createPass, type Pass } from './pass';
import type { LabelKind } from './passLabels';
import type { TicketPage } from './ticketPages';
import { GATE_FORMAT, POSITION_FORMAT, ROW_FORMAT, TIME_FORMAT } from './valueFormats';

// A code with less than this fraction of the largest one's area belongs to an advertisement.
const MIN_TICKET_CODE_AREA_RATIO = 0.5;
const TIME_LABEL_KINDS = ['doors', 'departure', 'start'] as const;

function getArea({ bounds }: DetectedCode): number {
  return bounds.width * bounds.height;
}

function listTicketCodes({ codes }: CodePage, bestRank: number): DetectedCode[] {
  const bestCodes = codes.filter((code) => getCodeRank(code) === bestRank);
  const minArea = MIN_TICKET_CODE_AREA_RATIO * Math.max(...bestCodes.map(getArea));
  return bestCodes.filter((code) => getArea(code) >= minArea);
}

function createTicketPass(page: TicketPage, title: string, date: CalendarDate): Pass {
  const readValue = (kind: LabelKind, format: ValueFormat): string | null =>
    getOnlyValue(listLabeledValues(page.lines, kind, format).map(({ value }) => value));
  const readFields = (
    kind: 'row' | (typeof TIME_LABEL_KINDS)[number],
    format: ValueFormat,
  ): Pass['otherFields'] => {
    const value = readValue(kind, format);
    return value === null ? [] : [{ label: passStrings.labels[kind], value }];
  };
  const timeFields = TIME_LABEL_KINDS.flatMap((kind) => readFields(kind, TIME_FORMAT));
  if (timeFields.length === 0 && page.eventTime !== null) {
    timeFields.push({ label: passStrings.labels.time, value: page.eventTime });
  }
  return createPass({
    style: 'eventTicket',
    title,
    date,
    endDate: page.endDate,
    time: timeFields[0]?.value ?? null,
    gate: readValue('gate', GATE_FORMAT) ?? readValue('entrance', GATE_FORMAT),
    seat: readValue('seat', POSITION_FORMAT),
    otherFields: [...readFields('row', ROW_FORMAT), ...timeFields],
  });
}

/** Returns a pass for the main codes of each of `pages` that has an event date. */
export function readTicketPasses(
  pages: readonly TicketPage[],
  title: string,
): Map<DetectedCode, Pass[]> {
  const bestRank = Math.min(...pages.flatMap(({ codes }) => codes.map(getCodeRank)));
  return new Map(
    pages.flatMap((page) => {
      if (page.eventDate === null) return [];
      const pass = createTicketPass(page, title, page.eventDate);
      return listTicketCodes(page, bestRank).map((code) => [code, [pass]]);
    }),
  );
}
