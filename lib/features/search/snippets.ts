import type { SqlReader } from '@/lib/database/database';
import { listPageCodes } from '@/lib/features/codes/codeRows';
import { listCodeSearchTerms } from '@/lib/features/codes/codeSearchTerms';
import type { CodeContent } from '@/lib/features/codes/payload';

import { createExcerpt, type Excerpt } from './excerpt';
import type { Phrase, QueryWord } from './parseQuery';
import { findFirstMatch, mergeRanges } from './phraseMatches';
import type { TextRange } from './tokens';

const CODE_TERM_SEPARATOR = ' · ';

/** Where a snippet's text is. */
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
  /** Null if no page matches, and then the page's other columns are too. */
  pageId: string | null;
  orderIndex: number;
  pageText: string;
  alternateText: string;
  hasCodes: number;
}

/** The stored tokens are separated by spaces, so a phrase is a substring that follows a space. */
function serializePhrase({ values, isPrefix }: Phrase): string {
  return ` ${values.join(' ')}${isPrefix ? '' : ' '}`;
}

/** For each document, selects the first page with all of `words`, or else with any of them. */
function listDocumentRows(
  reader: SqlReader,
  documentIds: readonly string[],
  words: readonly QueryWord[],
): Promise<DocumentRow[]> {
  const parameters = [JSON.stringify(documentIds)];
  // This reads a few rows, where MATCH would merge a prefix's postings again for each document.
  const tests = words.map((word) =>
    word
      .map((phrase) => `instr(' ' || tokens || ' ', ?${parameters.push(serializePhrase(phrase))})`)
      .join(' OR '),
  );
  const selectFirstPage = (operator: 'AND' | 'OR'): string => `(
    SELECT candidates.row_id FROM pages AS candidates
    CROSS JOIN search_text ON search_text.rowid = (documents.row_id << 32) + candidates.row_id
    WHERE candidates.document_id = documents.id AND ((${tests.join(`) ${operator} (`)}))
    ORDER BY candidates.order_index LIMIT 1)`;
  const anyWordPage = words.length > 1 ? selectFirstPage('OR') : 'NULL';

  return reader.query<DocumentRow>(
    `SELECT documents.id AS documentId, notes, pages.id AS pageId, order_index AS orderIndex,
       ocr_text AS pageText, alternate_text AS alternateText,
       EXISTS (SELECT 1 FROM codes WHERE page_id = pages.id) AS hasCodes
     FROM documents
     LEFT JOIN pages ON pages.row_id = coalesce(${selectFirstPage('AND')}, ${anyWordPage})
     WHERE documents.id IN (SELECT value FROM json_each(?1))`,
    parameters,
  );
}

/** Lists the code's search terms, after one line of its details, which reads better than its value. */
function listCodeTexts(code: CodeContent): string[] {
  const terms = listCodeSearchTerms(code);
  const isRespelling = (term: string): boolean =>
    terms.some((other) => other !== term && other.replace(' ', '') === term);
  const details = terms.filter((term) => term !== code.value && !isRespelling(term));
  return [details.join(CODE_TERM_SEPARATOR), ...terms];
}

/** Lists the texts that can give the document's snippet, the preferred one first. */
async function listCandidates(reader: SqlReader, row: DocumentRow): Promise<Candidate[]> {
  const notes: Candidate = { source: { kind: 'notes' }, text: row.notes };
  if (row.pageId === null) return [notes];

  const page = { pageId: row.pageId, pageNumber: row.orderIndex + 1 };
  const codes = row.hasCodes ? await listPageCodes(reader, row.pageId) : [];
  const codeCandidates = codes.flatMap((code) =>
    listCodeTexts(code).map((text): Candidate => ({
      source: { kind: 'code', ...page, codeId: code.id },
      text,
    })),
  );
  const source = { kind: 'text', ...page } as const;
  return [
    { source, text: row.pageText },
    ...codeCandidates,
    { source, text: row.alternateText },
    notes,
  ];
}

/** Creates the snippet from the first of `candidates` that holds the most of `words`. */
function createSnippet(
  candidates: readonly Candidate[],
  words: readonly QueryWord[],
): Snippet | null {
  let bestCandidate: MatchedCandidate | undefined;
  for (const candidate of candidates) {
    const matches = words.flatMap((word) => findFirstMatch(candidate.text, word) ?? []);
    if (matches.length > (bestCandidate?.matches.length ?? 0)) {
      bestCandidate = { ...candidate, matches };
    }
    if (matches.length === words.length) break;
  }
  const [firstMatch] = mergeRanges(bestCandidate?.matches ?? []);
  if (!bestCandidate || !firstMatch) return null;
  return { ...createExcerpt(bestCandidate.text, firstMatch, words), source: bestCandidate.source };
}

/** Maps each id to its snippet, or to null if only the title or the category matches `words`. */
export async function getSnippets(
  reader: SqlReader,
  documentIds: readonly string[],
  words: readonly QueryWord[],
): Promise<Map<string, Snippet | null>> {
  const snippets = new Map<string, Snippet | null>();
  if (words.length === 0) return snippets;
  for (const row of await listDocumentRows(reader, documentIds, words)) {
    snippets.set(row.documentId, createSnippet(await listCandidates(reader, row), words));
  }
  return snippets;
}
