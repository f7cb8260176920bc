import { listPageTexts } from '@/lib/features/reading/pageText';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const LONG_LINE = 'This lease is made between Maple Court Properties';

async function readPageText(text) {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { pages: [{ text }] });
  const [page] = await listPageTexts(dependencies.database, document.id);
  return page.text;
}

it('joins the lines of a wrapped sentence', async () => {
  const text = await readPageText(
    `${LONG_LINE},\nthe Landlord, and Alex Rivera, the Tenant, for\nrent.`,
  );

  expect(text).toBe(`${LONG_LINE}, the Landlord, and Alex Rivera, the Tenant, for rent.`);
});

it.each([
  ['after a short line', 'Milk 1.20\neggs 2.40'],
  ['before a capital', `${LONG_LINE}\nTotal 3.60`],
  ['after a hyphen', `${LONG_LINE} Lim-\nited`],
  ['between paragraphs', `${LONG_LINE}\n\nand so on`],
])('keeps the line break %s', async (_description, text) => {
  expect(await readPageText(text)).toBe(text);
});
