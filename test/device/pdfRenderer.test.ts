import { createPdfRenderer } from '@/lib/device/pdfRenderer';

const URI = 'file:///ticket.pdf';

function openPdf(nativeModule) {
  const inspectDocument = async () => ({ status: 'open', pageCount: 3 });
  return createPdfRenderer({ inspectDocument, ...nativeModule }).openPdf(URI);
}

it.each(['locked', 'unreadable'])('reports a %s document', async (status) => {
  expect(await openPdf({ inspectDocument: async () => ({ status }) })).toEqual({ status });
});

it('reports a document without pages as unreadable', async () => {
  const result = await openPdf({ inspectDocument: async () => ({ status: 'open', pageCount: 0 }) });

  expect(result).toEqual({ status: 'unreadable' });
});

it('passes the page index, the pixel size and the quality to the module', async () => {
  const renderPage = jest.fn(async () => 'file:///page.jpg');
  const { pdf } = await openPdf({ renderPage });

  await pdf.renderPage(2, { width: 2480, height: 3508 }, 0.85);

  expect(renderPage).toHaveBeenCalledWith(URI, 2, 2480, 3508, 0.85);
});
