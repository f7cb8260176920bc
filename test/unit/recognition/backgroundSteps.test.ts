import { listCodes } from '@/lib/features/codes/codeRows';
import { listPages } from '@/lib/features/pages/pageRows';
import { upgradeVersion1TextFields } from '@/lib/features/pages/pageTextFields';
import { RETRY_DELAY_MS } from '@/lib/foundation/async/backgroundLoop';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { createQueueFixture, TICKET } from '@/test/support/recognitionQueueFixture';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { waitUntil } from '@/test/support/waitUntil';

let fixture;
let dependencies;
beforeEach(async () => {
  fixture = await createQueueFixture();
  dependencies = fixture.dependencies;
});

describe('background OCR', () => {
  const INVOICE = { embeddedText: 'Müller Versicherung', text: 'Miller Versicherung\nTaxi 18.40' };

  it('starts after embedded text of any length is shown as done', async () => {
    const documentId = await fixture.saveDocument([INVOICE]);
    let state;
    fixture.interruptNextOcr(async () => {
      state = {
        ...(await fixture.getSummary(documentId)),
        texts: await fixture.listTexts(documentId),
      };
    });

    await fixture.runQueue();

    expect(state).toMatchObject({ ocrStatus: 'done', texts: ['Müller Versicherung'] });
  });

  it('adds the lines that only OCR found', async () => {
    const documentId = await fixture.saveDocument([INVOICE]);

    await fixture.runQueue();

    expect(await fixture.listTexts(documentId)).toEqual(['Müller Versicherung\nTaxi 18.40']);
  });

  it.each(['Müller', 'Miller', 'taxi'])('lets search find "%s"', async (querySpy) => {
    await fixture.saveDocument([INVOICE]);

    await fixture.runQueue();

    expect(await searchTitles(dependencies, querySpy)).toEqual(['Lease']);
  });

  it('waits for the OCR of a longer scan', async () => {
    const pdfId = await fixture.saveDocument([INVOICE]);
    await fixture.saveDocument([TICKET, TICKET]);
    const changedIds = fixture.recordChangedDocumentIds();

    await fixture.runQueue();

    expect(changedIds.at(-1)).toBe(pdfId);
  });

  it('does not delay a ticket that is saved while it runs', async () => {
    await fixture.saveDocument([INVOICE]);
    let texts;
    fixture.interruptNextOcr(async () => {
      const ticketId = await fixture.saveDocument([TICKET]);
      await waitUntil(async () => (await fixture.getSummary(ticketId)).ocrStatus === 'done');
      texts = await fixture.listTexts(ticketId);
    });

    await fixture.runQueue();

    expect(texts).toEqual([TICKET.text]);
  });

  it('leaves the page done, with its embedded text, if it fails', async () => {
    const documentId = await fixture.saveDocument([INVOICE]);
    fixture.recognizeLines.mockRejectedValue(new Error('Engine failure'));

    await fixture.runQueue();

    expect(await listPages(dependencies.database, documentId)).toMatchObject([
      { ocrStatus: 'done', ocrText: 'Müller Versicherung' },
    ]);
  });

  it('runs again after storage was full', async () => {
    const documentId = await fixture.saveDocument([INVOICE]);
    fixture.recognizeLines.mockRejectedValueOnce(new Error('ENOSPC'));
    await fixture.runQueue();

    dependencies.clock.advance(RETRY_DELAY_MS);
    await fixture.queue.waitUntilIdle();

    expect(await fixture.listTexts(documentId)).toEqual(['Müller Versicherung\nTaxi 18.40']);
  });

  it('drops its result if the page was cropped during OCR', async () => {
    const documentId = await fixture.saveDocument([INVOICE]);
    const corners = getRectangleCorners({ x: 0, y: 0, width: 500, height: 500 });
    fixture.interruptNextOcr(() => fixture.editFirstPage(documentId, { corners }));

    await fixture.runQueue();

    expect(await searchTitles(dependencies, 'stale')).toEqual([]);
  });
});

describe('a version 1 page', () => {
  async function seedVersion1Page(fields) {
    const page = {
      ...upgradeVersion1TextFields({ ocrLanguage: null, embeddedText: null, ...fields }),
      ...fields,
    };
    return (await seedDocument(dependencies, { pages: [page] })).document.id;
  }

  it('gets the bounds of its lines', async () => {
    const documentId = await seedVersion1Page({ ocrText: 'Gate B12', text: 'Gate B12' });

    await fixture.runQueue();

    const [{ lines }] = await listPages(dependencies.database, documentId);
    expect(lines).toMatchObject([{ text: 'Gate B12', bounds: { x: expect.closeTo(40 / 1240) } }]);
  });

  it("keeps text in a script that this phone's engine cannot read", async () => {
    const documentId = await seedVersion1Page({ ocrText: 'Выход Б12', text: 'Bbixog 512' });

    await fixture.runQueue();

    expect(await fixture.listTexts(documentId)).toEqual(['Выход Б12']);
  });

  it('is scanned for codes again', async () => {
    const documentId = await seedVersion1Page({ ocrText: '' });
    const bounds = { x: 0, y: 0, width: 300, height: 100 };
    dependencies.codeDetector.detectCodes = async () => [
      {
        format: 'qr',
        value: 'missed',
        payloadBytes: Buffer.from('missed'),
        symbologyIdentifier: null,
        bounds,
      },
    ];

    await fixture.runQueue();

    expect(await listCodes(dependencies.database, documentId)).toMatchObject([{ value: 'missed' }]);
  });
});
