import type { SqlReader } from '@/lib/database/database';
import { parseBoardingPass } from '@/lib/features/codes/boardingPass';
import { listCodes } from '@/lib/features/codes/codeRows';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import { getDocument } from '@/lib/features/documents/documentRows';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import type { Pass } from './pass';

export interface RankedCode {
  code: DetectedCode;
  /** Empty unless the code is a pass. A boarding pass code has one for each leg. */
  passes: Pass[];
}

export interface DocumentCodes {
  /** Passes by date, then other matrix codes, linear codes and links, each in page order. */
  rankedCodes: RankedCode[];
  /** The distinct dates of the passes, ascending. */
  passDates: CalendarDate[];
}

function getRank({ code, passes }: RankedCode): number {
  if (passes.length > 0) return 0;
  if (code.isUrl) return 3;
  return isLinearFormat(code.format) ? 2 : 1;
}

function listPasses(code: DetectedCode, referenceTime: number): Pass[] {
  const boardingPass = parseBoardingPass(code.value, referenceTime);
  if (!boardingPass) return [];
  return boardingPass.legs.map(({ origin, destination, flight, date, seat }) => ({
    style: 'boardingPass',
    heading: flight,
    title: `${origin} → ${destination}`,
    route: { origin, destination, transitType: 'air' },
    date: date === null ? null : new Date(date).toISOString().slice(0, 10),
    time: null,
    passenger: boardingPass.passenger,
    gate: null,
    seat,
    otherFields: [],
    colors: null,
  }));
}

/** Lists the codes of the document in order of usefulness. A deleted document has none. */
export async function readDocumentCodes(
  reader: SqlReader,
  documentId: string,
): Promise<DocumentCodes> {
  const codes = await listCodes(reader, documentId);
  const document = codes.length > 0 ? await getDocument(reader, documentId) : null;
  if (!document) return { rankedCodes: [], passDates: [] };

  const getSortKey = ({ passes }: RankedCode): string => passes[0]?.date ?? '9999';
  const rankedCodes = codes
    .map((code) => ({ code, passes: listPasses(code, document.createdAt) }))
    .sort((a, b) => getRank(a) - getRank(b) || getSortKey(a).localeCompare(getSortKey(b)));
  const dates = rankedCodes.flatMap(({ passes }) => passes.flatMap(({ date }) => date ?? []));
  return { rankedCodes, passDates: [...new Set(dates)].sort() };
}
