import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { listAnnotationUrls } from '@/lib/features/links/annotationUrls';
import { seedPdfDraft } from '@/test/support/drafts';
import { createTestDependencies } from '@/test/support/testDependencies';

const BOUNDS = { x: 0.1, y: 0.1, width: 0.3, height: 0.02 };

async function importLinks(links) {
  const dependencies = await createTestDependencies();
  const draft = await seedPdfDraft(dependencies, [{ links }]);
  await saveDraft(dependencies, draft);
  return listAnnotationUrls(dependencies.database, draft.pages[0].id);
}

it('lists a target once that has an annotation on each of two lines', async () => {
  const link = { url: 'https://example.com/booking', bounds: BOUNDS };

  expect(await importLinks([link, link])).toEqual([link.url]);
});

it.each(['javascript:alert(1)', 'file:///etc/hosts', 'mailto:alex@example.com'])(
  'excludes %s',
  async (url) => expect(await importLinks([{ url, bounds: BOUNDS }])).toEqual([]),
);

it("excludes a link outside the PDF's own crop box", async () => {
  const link = { url: 'https://example.com/booking', bounds: { ...BOUNDS, y: 1.2 } };

  expect(await importLinks([link])).toEqual([]);
});
