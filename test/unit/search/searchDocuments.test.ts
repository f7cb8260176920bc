import fc from 'fast-check';

import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { createCategory } from '@/lib/features/categories/editCategories';
import { findMatches } from '@/lib/features/search/findMatches';
import { countResults, searchDocuments } from '@/lib/features/search/searchDocuments';
import { indexPage } from '@/lib/features/search/searchIndex';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

const findTitles = (query, filter?) => searchTitles(dependencies, query, filter);

describe('matching', () => {
  it.each([
    ['warr', 'The WARRANTY ends'],
    ['12.99', 'Total $12.99'],
    ['W-2', 'Form W‑2'],
    ["McDonald's", 'McDonald’s'],
    ['McDonald’s', "McDonald's"],
    ['a@b.com', 'Write to a@b.com.'],
    ['"', 'a 12" pizza'],
    ['*', 'terms * apply'],
    ['AND', 'salt and pepper'],
    ['title:', 'Title: Mr'],
    ['"lease"', 'Residential lease'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['soren', 'Søren'],
    ['istanbul', 'İSTANBUL'],
    ['office', 'oﬃce'],
    ['insurance', 'insur\u00adance'],
    ['interieur', 'l’intérieur'],
    ['οδος', 'Η ΟΔΌΣΤΡΩΣΗ'],
    ['duong', 'Đường'],
    ['ЕЛКА', 'ёлка'],
    ['שלום', 'שָׁלוֹם'],
    ['加速', '引起的加速度不同'],
    ['加速', '引起的加\n速度'],
    ['ガイド', '観光ｶﾞｲﾄﾞブック'],
    ['iphone', '新しいｉＰｈｏｎｅです'],
    ['공항', '인천국제공항에서'],
    ['ไทย', 'ภาษาไทยง่าย'],
    ['🎟', 'Concert🎟️'],
  ])('finds %j in %j', async (query, text) => {
    await seedDocument(dependencies, { title: 'Expected', pages: [{ text }] });
    await seedDocument(dependencies, { title: 'Other', pages: [{ text: 'nothing of note' }] });

    expect(await findTitles(query)).toEqual(['Expected']);
  });

  it.each([
    ['ranty', 'warranty'],
    ['12.99', '12 items for 99'],
    ['cat OR dog', 'cat'],
    ['c*t', 'cat'],
    ['果最', '结果，最终'],
    ['かい', 'がいこく'],
  ])('does not find %j in %j', async (query, text) => {
    await seedDocument(dependencies, { pages: [{ text }] });

    expect(await findTitles(query)).toEqual([]);
  });

  it('finds words that are spread over the title, notes, category, pages and codes', async () => {
    const category = await createCategory(dependencies, 'Travel');
    await seedDocument(dependencies, {
      title: 'Lisbon',
      notes: 'aisle',
      categoryId: category.id,
      pages: [{ text: 'gate' }, { codes: [{ format: 'upc_a', value: '012345678905' }] }],
    });

    expect(await findTitles('lisb aisle trav gate 012345678905')).toEqual(['Lisbon']);
  });

  it.each([
    ['036000291452', 'upc_a', '036000291452'],
    ['0 36000 29145 2', 'upc_a', '036000291452'],
    ['0 425261 4', 'upc_e', '04252614'],
    ['4 006381 333931', 'ean13', '4006381333931'],
    ['9638 5074', 'ean8', '96385074'],
  ])('finds the printed digits %j of a %s code', async (query, format, value) => {
    await seedDocument(dependencies, { title: 'Label', pages: [{ codes: [{ format, value }] }] });

    expect(await findTitles(query)).toEqual(['Label']);
  });

  it('requires every word', async () => {
    await seedDocument(dependencies, {
      title: 'Both',
      pages: [{ text: 'gate' }, { text: 'seat' }],
    });
    await seedDocument(dependencies, { title: 'One', pages: [{ text: 'gate' }] });

    expect(await findTitles('gate seat')).toEqual(['Both']);
  });

  it('finds the part of a code value that follows NUL', async () => {
    await seedDocument(dependencies, {
      pages: [{ codes: [{ format: 'aztec', value: 'UT01\0Zurich' }] }],
    });

    expect(await findTitles('zurich')).toEqual(['Lease']);
  });

  it('does not match a phrase across two fields', async () => {
    await seedDocument(dependencies, { title: '東', notes: '京' });

    expect(await findTitles('東京')).toEqual([]);
  });

  it('lists only the documents of the filter', async () => {
    await seedDocument(dependencies, { title: 'Lease A', isFavorite: true });
    await seedDocument(dependencies, { title: 'Lease B' });

    expect(await findTitles('lease', { kind: 'favorites' })).toEqual(['Lease A']);
  });
});

describe('order', () => {
  it('puts title matches first, then the most recent', async () => {
    const pages = [{ text: 'warranty' }];
    await seedDocument(dependencies, { title: 'New receipt', createdAt: 4, pages });
    await seedDocument(dependencies, { title: 'Old warranty', createdAt: 1 });
    await seedDocument(dependencies, { title: 'New warranty', createdAt: 2 });
    await seedDocument(dependencies, { title: 'Old receipt', createdAt: 3, pages });

    expect(await findTitles('warr')).toEqual([
      'New warranty',
      'Old warranty',
      'New receipt',
      'Old receipt',
    ]);
  });

  it('ranks a title by its number of matching words', async () => {
    const pages = [{ text: 'car insurance' }];
    await seedDocument(dependencies, { title: 'Car insurance', createdAt: 1, pages });
    await seedDocument(dependencies, { title: 'Car', createdAt: 2, pages });
    await seedDocument(dependencies, { title: 'Letter', createdAt: 3, pages });

    expect(await findTitles('car insurance')).toEqual(['Car insurance', 'Car', 'Letter']);
  });
});

describe('pages of results', () => {
  const request = { query: 'warranty', filter: ALL_DOCUMENTS };
  let expectedIds;
  beforeEach(async () => {
    const pages = [{ text: 'warranty' }];
    const titles = ['Warranty', 'Warranty', 'Receipt', 'Receipt', 'Receipt'];
    const creationTimes = [4, 1, 5, 3, 2];
    expectedIds = [];
    for (const [index, title] of titles.entries()) {
      const options = { title, createdAt: creationTimes[index], pages };
      expectedIds.push((await seedDocument(dependencies, options)).document.id);
    }
  });

  it.each([0, 1, 2, 3, 4])('keep the order from offset %i', async (offset) => {
    const page = await searchDocuments(dependencies.database, request, { offset, limit: 2 });

    expect(page.documentIds).toEqual(expectedIds.slice(offset, offset + 2));
  });

  it.each([
    [2, null],
    [3, 5],
  ])('have a count only at the end: at offset %i, %j', async (offset, expectedCount) => {
    const page = await searchDocuments(dependencies.database, request, { offset, limit: 2 });

    expect(page.totalCount).toBe(expectedCount);
  });

  it('are counted together by countResults', async () => {
    expect(await countResults(dependencies.database, request)).toBe(5);
  });
});

describe('index maintenance', () => {
  it("no longer matches a page's previous text", async () => {
    const { pages } = await seedDocument(dependencies, { pages: [{ text: 'previous' }] });

    await dependencies.database.runTransaction(async (transaction) => {
      await transaction.run("UPDATE pages SET ocr_text = ''");
      await indexPage(transaction, pages[0].id);
    });

    expect(await findTitles('previous')).toEqual([]);
  });

  it('removes only the row of a deleted page', async () => {
    const { pages } = await seedDocument(dependencies, {
      pages: [{ text: 'first' }, { text: 'second' }],
    });

    await dependencies.sqlDriver.run('DELETE FROM pages WHERE id = ?', [pages[0].id]);

    expect([await findTitles('first'), await findTitles('second')]).toEqual([[], ['Lease']]);
  });

  it("does not attribute a deleted document's text to the next one", async () => {
    await seedDocument(dependencies, { title: 'Previous', pages: [{}, { text: 'previous' }] });
    await dependencies.sqlDriver.run('DELETE FROM documents');

    await seedDocument(dependencies);

    expect(await findTitles('previous')).toEqual([]);
  });
});

describe('any input', () => {
  const SYNTAX_UNITS = [
    ...'"\'*:^()-+{}\\%_,. \0é東\ud83d',
    'AND',
    'NOT',
    'NEAR',
    'tokens',
    'a',
    'b',
  ];
  const textArbitrary = fc.oneof(
    fc.string({ unit: fc.constantFrom(...SYNTAX_UNITS) }),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
  );
  const FIRST_ROW = { offset: 0, limit: 1 };

  async function isFound(query) {
    const request = { query, filter: ALL_DOCUMENTS };
    return (await searchDocuments(dependencies.database, request, FIRST_ROW)).totalCount === 1;
  }

  async function storeOnlyValue(value) {
    await dependencies.sqlDriver.run('DELETE FROM documents');
    await seedDocument(dependencies, { title: '', pages: [{ codes: [{ format: 'qr', value }] }] });
  }

  it('finds a text by itself, unless it has no searchable character', async () => {
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      await storeOnlyValue(text);

      expect(await isFound(text)).toBe(findMatches(text, text).length > 0);
    });

    await fc.assert(property, { seed: 2027, numRuns: 200 });
  });

  it('is literal: FTS5 finds a word exactly if findMatches does', async () => {
    const wordArbitrary = textArbitrary.map((text) => text.replace(/\s/g, '').slice(0, 4));
    const property = fc.asyncProperty(textArbitrary, wordArbitrary, async (text, word) => {
      await storeOnlyValue(text);

      expect(await isFound(word)).toBe(findMatches(text, word).length > 0);
    });

    await fc.assert(property, { seed: 2027, numRuns: 300 });
  });

  it('accepts a pasted page of text', async () => {
    const text = Array.from({ length: 2000 }, (_, index) => String.fromCodePoint(0x4e00 + index));
    await seedDocument(dependencies, { pages: [{ text: text.join(' ') }] });

    expect(await findTitles(text.join(' '))).toEqual(['Lease']);
  });
});
