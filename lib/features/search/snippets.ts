import type { SqlReader } from '@/lib/database/database';
import { queryAsJson } from '@/lib/database/queryAsJson';
import { joinFragments, type SqlFragment } from '@/lib/database/sqlFragment';
import { listCodesOfPages } from '@/lib/features/codes/codeRows';
import { listCodeSearchTerms } from '@/lib/features/codes/codeSearchTerms';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { CodeContent } from '@/lib/features/codes/payload';

import { createExcerpt, type Excerpt } from './excerpt';
import type { QueryWord } from './parseQuery';
import { findFirstMatch, mergeRanges } from './phraseMatches';
import { buildTokenCondition } from './searchCondition';
import type { TextRange } from './tokens';

const CODE_TERM_SEPARATOR = ' · ';

/** The field that a snippet's text comes from. */
export type SnippetSource =
  | { kind: 'text'; pageId: string; pageNumber: number }
  | { kind: 'code'; pageId: string; pageNumber: number; codeId: string }
  | { kind: 'notes' };

export interface Snippet extends Excerpt {
  source: SnippetSource;
}

interface Candidate {
  source: SnippetSource;
  text: string;
}

interface MatchedCandidate extends Candidate {
  /** The first match of each word that has one. */
  matches: TextRange[];
}

interface DocumentRow {
  documentId: string;
  notes: string;
  /** Null if no page matches, as are the other page columns. */
  pageId: string | null;
  orderIndex: number;
  pageText: string;
  alternateText: string;
  hasCodes: number;
}

/** For each of `documentIds`, selects the first page with all of `words`, or else with any. */
function listDocumentRows(
  reader: SqlReader,
  documentIds: readonly string[],
  words: readonly QueryWord[],
): Promise<DocumentRow[]> {
  const conditions = words.map((word) => buildTokenCondition('tokens', word));
  const operators = words.length > 1 ? [' AND ', ' OR '] : [' AND '];
  const pageQueries = operators.map((operator): SqlFragment => {
    const { sql, parameters } = joinFragments(conditions, operator);
    return {
      sql: `(SELECT candidates.row_id FROM pages AS candidates
        CROSS JOIN search_text ON search_text.rowid = (documents.row_id << 32) + candidates.row_id
        WHERE candidates.document_id = documents.id AND (${sql})
        ORDER BY candidates.order_index LIMIT 1)`,
      parameters,
    };
  });
  const { sql, parameters } = joinFragments(pageQueries, ', ');

  return queryAsJson<DocumentRow>(
    reader,
    ['documentId', 'notes', 'pageId', 'orderIndex', 'pageText', 'alternateText', 'hasCodes'],
    `SELECT documents.id AS documentId, notes, pages.id AS pageId, order_index AS orderIndex,
       ocr_text AS pageText, alternate_text AS alternateText,
       EXISTS (SELECT 1 FROM codes WHERE page_id = pages.id) AS hasCodes
     FROM documents
     LEFT JOIN pages ON pages.row_id = coalesce(${sql}, NULL)
     WHERE documents.id IN (SELECT value FROM json_each(?))`,
    [...parameters, JSON.stringify(documentIds)],
  );
}

/** Lists one line with the parsed fields of `code`, which is preferred, then its search terms. */
function listCodeTexts(code: CodeContent): string[] {
  const terms = listCodeSearchTerms(code);
  const isUnspacedDuplicate = (term: string): boolean =>
    terms.some((other) => other !== term && other.replace(' ', '') === term);
  const details = terms.filter((term) => term !== code.value && !isUnspacedDuplicate(term));
  return [details.join(CODE_TERM_SEPARATOR), ...terms];
}

/** Lists the texts of `row` and `codes` that can be the snippet, in order of preference. */
function listCandidates(row: DocumentRow, codes: readonly DetectedCode[]): Candidate[] {
  const notes: Candidate = { source: { kind: 'notes' }, text: row.notes };
  if (row.pageId === null) return [notes];

  const { pageId } = row;
  const pageNumber = row.orderIndex + 1;
  const codeCandidates = codes
    .filter((code) => code.pageId === pageId)
    .flatMap((code) =>
      listCodeTexts(code).map((text): Candidate => ({
        source: { kind: 'code', pageId, pageNumber, codeId: code.id },
        text,
      })),
    );
  const source = { kind: 'text', pageId, pageNumber } as const;
  return [
    { source, text: row.pageText },
    ...codeCandidates,
    { source, text: row.alternateText },
    notes,
  ];
}

/** Returns the first of `candidates` that matches the most `words`, or null if none matches. */
function selectCandidate(
  candidates: readonly Candidate[],
  words: readonly QueryWord[],
): MatchedCandidate | null {
  let bestCandidate: MatchedCandidate | null = null;
  for (const { source, text } of candidates) {
    const matches = words.flatMap((word) => findFirstMatch(text, word) ?? []);
    if (matches.length > (bestCandidate?.matches.length ?? 0)) {
      bestCandidate = { source, text, matches };
    }
    if (matches.length === words.length) break;
  }
  return bestCandidate;
}

function createSnippet(
  candidate: MatchedCandidate | null,
  words: readonly QueryWord[],
): Snippet | null {
  const firstMatch = mergeRanges(candidate?.matches ?? [])[0];
  if (!candidate || !firstMatch) return null;
  return { ...createExcerpt(candidate.text, firstMatch, words), source: candidate.source };
}

/** Maps each of `documentIds` to its snippet, or to null if no page or note matches `words`. */
export async function getSnippets(
  reader: SqlReader,
  documentIds: readonly string[],
  words: readonly QueryWord[],
): Promise<Map<string, Snippet | null>> {
  const snippets = new Map<string, Snippet | null>();
  if (words.length === 0) return snippets;

  // Codes are read only for the pages whose text lacks a word.
  const rowsWithCodes: DocumentRow[] = [];
  for (const row of await listDocumentRows(reader, documentIds, words)) {
    const candidate = selectCandidate(listCandidates(row, []), words);
    const isComplete =
      candidate?.text === row.pageText && candidate.matches.length === words.length;
    if (row.hasCodes && !isComplete) rowsWithCodes.push(row);
    else snippets.set(row.documentId, createSnippet(candidate, words));
  }
  if (rowsWithCodes.length === 0) return snippets;

  const codes = await listCodesOfPages(
    reader,
    rowsWithCodes.flatMap(({ pageId }) => pageId ?? []),
  );
  for (const row of rowsWithCodes) {
    const candidate = selectCandidate(listCandidates(row, codes), words);
    snippets.set(row.documentId, createSnippet(candidate, words));
  }
  return snippets;
}
