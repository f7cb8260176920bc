import type { SqlReader } from '@/lib/database/database';
import { listPageCodes } from '@/lib/features/codes/codeRows';

import { findMatches, iterateMatches } from './findMatches';
import { parseQuery, type Phrase } from './parseQuery';
import type { TextRange } from './tokens';

const LEADING_CONTEXT_LENGTH = 20;
const EXCERPT_LENGTH = 110;
const ELLIPSIS = '…';

export interface Snippet {
  text: string;
  matches: TextRange[];
  /** Null if the snippet comes from the document's notes. */
  page: { id: string; number: number } | null;
}

interface SnippetSource {
  documentId: string;
  notes: string;
  pageId: string | null;
  orderIndex: number;
  pageText: string;
}

/** Moves `offset` back to the start of its code point, so that no slice splits a surrogate pair. */
function alignToCodePoint(text: string, offset: number): number {
  return /[\udc00-\udfff]/.test(text.charAt(offset)) ? offset - 1 : offset;
}

/** Returns one line of `text` around `match`, cut at spaces where the script has them. */
function cutExcerpt(text: string, match: TextRange): string {
  const start = alignToCodePoint(text, Math.max(0, match.start - LEADING_CONTEXT_LENGTH));
  const end = alignToCodePoint(text, Math.max(match.end, start + EXCERPT_LENGTH));
  const leadingText = text.slice(start, match.start);
  const trailingText = text.slice(match.end, end);
  const excerpt =
    (start > 0 ? ELLIPSIS + leadingText.replace(/^\S*\s+/, '') : leadingText) +
    text.slice(match.start, match.end) +
    (end < text.length ? trailingText.replace(/\s+\S*$/, '') + ELLIPSIS : trailingText);
  return excerpt.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function createSnippet(text: string, query: string, page: Snippet['page']): Snippet | null {
  const [match] = iterateMatches(text, parseQuery(query));
  if (!match) return null;
  const excerpt = cutExcerpt(text, match);
  return { text: excerpt, matches: findMatches(excerpt, query), page };
}

/** For each document, selects the first page with all of `phrases`, or else with any of them. */
function listSnippetSources(
  reader: SqlReader,
  documentIds: readonly string[],
  phrases: readonly Phrase[],
): Promise<SnippetSource[]> {
  // The stored tokens are separated by spaces, so a substring after a space is a phrase prefix. This
  // reads a few rows, where MATCH would merge a prefix's postings again for each document.
  const tests = phrases.map((_, index) => `instr(' ' || tokens, ?${index + 2})`);
  const selectFirstPage = (operator: 'AND' | 'OR'): string => `(
    SELECT candidates.row_id FROM pages AS candidates
    CROSS JOIN search_text ON search_text.rowid = (documents.row_id << 32) + candidates.row_id
    WHERE candidates.document_id = documents.id AND (${tests.join(` ${operator} `)})
    ORDER BY candidates.order_index LIMIT 1)`;

  return reader.query<SnippetSource>(
    `SELECT documents.id AS documentId, notes, pages.id AS pageId, order_index AS orderIndex,
       ocr_text AS pageText
     FROM documents
     LEFT JOIN pages ON pages.row_id = coalesce(${selectFirstPage('AND')}, ${selectFirstPage('OR')})
     WHERE documents.id IN (SELECT value FROM json_each(?1))`,
    [JSON.stringify(documentIds), ...phrases.map((phrase) => ` ${phrase.join(' ')}`)],
  );
}

async function getSnippet(
  reader: SqlReader,
  { notes, pageId, orderIndex, pageText }: SnippetSource,
  query: string,
): Promise<Snippet | null> {
  if (pageId === null) return createSnippet(notes, query, null);
  const page = { id: pageId, number: orderIndex + 1 };
  const textSnippet = createSnippet(pageText, query, page);
  if (textSnippet) return textSnippet;
  const codes = await listPageCodes(reader, pageId);
  return createSnippet(codes.map((code) => code.value).join('\n'), query, page);
}

/** Maps each id to its snippet, or to null if only the title or the category matches `query`. */
export async function getSnippets(
  reader: SqlReader,
  documentIds: readonly string[],
  query: string,
): Promise<Map<string, Snippet | null>> {
  const snippets = new Map<string, Snippet | null>();
  const phrases = parseQuery(query);
  if (phrases.length === 0) return snippets;
  for (const source of await listSnippetSources(reader, documentIds, phrases)) {
    snippets.set(source.documentId, await getSnippet(reader, source, query));
  }
  return snippets;
}
