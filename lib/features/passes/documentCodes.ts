import type { SqlReader } from '@/lib/database/database';
import { parseBoardingPass } from '@/lib/features/codes/boardingPass';
import { listCodes } from '@/lib/features/codes/codeRows';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { getDetails } from '@/lib/features/details/detailRows';
import { NO_DETAILS, type DocumentDetails } from '@/lib/features/details/details';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { getDocument } from '@/lib/features/documents/documentRows';
import { listWalletPasses } from '@/lib/features/pages/pageRows';
import { findPageTitle } from '@/lib/features/titles/findPageTitle';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import { readBoardingPasses } from './boardingPasses';
import { compareDates, type RankedCode } from './codeEntries';
import { listCodePages } from './codePages';
import { getCodeRank } from './codeRank';
import { listPassDays, type Pass } from './pass';
import { listTicketPages } from './ticketPages';
import { readTicketPasses } from './tickets';

export interface DocumentCodes {
  /** Passes by date, then typed codes, other matrix codes, linear codes and links, in page order. */
  rankedCodes: RankedCode[];
  /** The distinct days of the passes, ascending. */
  passDates: CalendarDate[];
  /** True if the document is mainly a pass, a ticket or a card. */
  isMainlyCodes: boolean;
}

// A ticket can come with pages of terms and adverts.
const MAX_PAGES_PER_CODE_PAGE = 4;
// A document with more pages with codes is a form or a catalog, and is not parsed.
const MAX_TICKET_PAGE_COUNT = 20;

async function readWalletPasses(
  reader: SqlReader,
  documentId: string,
  importedCodes: readonly DetectedCode[],
): Promise<Map<DetectedCode, Pass[]>> {
  const walletPasses = importedCodes.length > 0 ? await listWalletPasses(reader, documentId) : [];
  return new Map(
    walletPasses.flatMap(({ pageId, pass }) => {
      const code = importedCodes.find((importedCode) => importedCode.pageId === pageId);
      // A voided pass gets no date, which excludes it from Up next on the phone and the watch.
      const date = pass.isVoided ? null : pass.date;
      return code ? [[code, [{ ...pass, date, isFromWallet: true }]]] : [];
    }),
  );
}

function countPages(codes: Iterable<DetectedCode>): number {
  return new Set(Array.from(codes, ({ pageId }) => pageId)).size;
}

async function readPasses(
  reader: SqlReader,
  document: LibraryDocument,
  codes: readonly DetectedCode[],
  details: DocumentDetails,
): Promise<{ passesByCode: Map<DetectedCode, Pass[]>; isMainlyCodes: boolean }> {
  const isMainPart = (pageCount: number): boolean =>
    pageCount * MAX_PAGES_PER_CODE_PAGE >= document.pageCount;
  const importedCodes = codes.filter(({ origin }) => origin === 'imported');
  const boardingCodes = codes.filter(
    ({ origin, value }) => origin !== 'imported' && parseBoardingPass(value, document.createdAt),
  );
  const passesByCode = new Map([
    ...(await readWalletPasses(reader, document.id, importedCodes)),
    ...readBoardingPasses(await listCodePages(reader, document, boardingCodes)),
  ]);
  if (passesByCode.size > 0) {
    return { passesByCode, isMainlyCodes: isMainPart(countPages(passesByCode.keys())) };
  }

  const codePageCount = countPages(codes);
  const mayBeTicket = isMainPart(codePageCount) && codePageCount <= MAX_TICKET_PAGE_COUNT;
  const pages = mayBeTicket ? await listCodePages(reader, document, codes) : [];
  const ticketPages = listTicketPages(pages, details);
  if (!isMainPart(ticketPages.length)) return { passesByCode, isMainlyCodes: false };
  const [firstPage] = ticketPages;
  const heading = document.hasDefaultTitle && firstPage ? findPageTitle(firstPage) : null;
  return {
    passesByCode: readTicketPasses(ticketPages, heading ?? document.title),
    isMainlyCodes: true,
  };
}

export function listPassDates(rankedCodes: readonly RankedCode[]): CalendarDate[] {
  const dates = rankedCodes.flatMap(({ passes }) => passes.flatMap(listPassDays));
  return [...new Set(dates)].sort();
}

/** The document's date is that of its first passes, so `manualDate` replaces theirs. */
function applyManualDate(
  rankedCodes: readonly RankedCode[],
  manualDate: CalendarDate | null,
): RankedCode[] {
  const [firstDate = null] = listPassDates(rankedCodes);
  return rankedCodes.map(({ code, passes }) => ({
    code,
    passes: passes.map((pass) =>
      pass.date === firstDate && !pass.isVoided
        ? { ...pass, date: manualDate, endDate: undefined }
        : pass,
    ),
  }));
}

function compareRankedCodes(first: RankedCode, second: RankedCode): number {
  const [firstPass] = first.passes;
  const [secondPass] = second.passes;
  if (firstPass && secondPass) return compareDates(firstPass.date, secondPass.date);
  if (firstPass || secondPass) return firstPass ? -1 : 1;
  return getCodeRank(first.code) - getCodeRank(second.code);
}

/** Lists the codes of `documentId` in the order of `rankedCodes`. A deleted document has none. */
export async function readDocumentCodes(
  reader: SqlReader,
  documentId: string,
): Promise<DocumentCodes> {
  const codes = await listCodes(reader, documentId);
  const document = codes.length > 0 ? await getDocument(reader, documentId) : null;
  if (!document) return { rankedCodes: [], passDates: [], isMainlyCodes: false };

  const details = (await getDetails(reader, documentId)) ?? NO_DETAILS;
  const { passesByCode, isMainlyCodes } = await readPasses(reader, document, codes, details);
  const codesWithPasses = codes.map((code) => ({ code, passes: passesByCode.get(code) ?? [] }));
  const rankedCodes = details.isDateManual
    ? applyManualDate(codesWithPasses, details.date)
    : codesWithPasses;
  rankedCodes.sort(compareRankedCodes);
  return { rankedCodes, passDates: listPassDates(rankedCodes), isMainlyCodes };
}
