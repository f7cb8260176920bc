import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';

import { setAmount } from '@/lib/features/details/updateDetails';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { getCard, renderLibrary } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { renderDocument } from '@/test/support/renderDocument';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
  await services.fileStore.writeBytes('sources/original.png', encodeFakeImage());
  await services.fileStore.writeBytes('sources/original.pdf', Buffer.from('%PDF-1.7'));
});

async function openSheet(fields) {
  const seed = await renderDocument(services, fields);
  await pressControl('Share original');
  await screen.findByTestId('share-submit');
  return seed;
}

async function openSheetForAll() {
  await pressControl('Select documents');
  await pressControl('Select all');
  await screen.findByText('2 selected');
  await pressControl('Share');
  await screen.findByText('Share 2 documents');
}

function waitForShare(fileName, mimeType) {
  return waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.stringContaining(fileName),
      mimeType,
    ),
  );
}

it('shares a scan as one PDF', async () => {
  await openSheet();

  await pressControl('Share');

  await waitForShare('/Lease.pdf', 'application/pdf');
});

it('has no format radio button if PDF is the only format', async () => {
  await openSheet();

  expect(screen.getByText('PDF')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'PDF' })).toBeNull();
});

it('estimates the size first', async () => {
  await openSheet({ pages: [{}, {}] });

  expect(await screen.findByText('2 pages · about 3 KB')).toBeOnTheScreen();
});

it.each([
  ['an unedited PDF', { originalPath: 'sources/original.pdf' }, 'share-as-original'],
  ['an edited PDF', { originalPath: 'sources/original.pdf', isEdited: true }, 'share-as-pdf'],
  ['an image', { originalPath: 'sources/original.png' }, 'share-as-pdf'],
])('preselects the format for %s', async (_name, fields, expectedTestId) => {
  await openSheet(fields);

  expect(screen.getByTestId(expectedTestId)).toBeChecked();
});

it.each([
  ['Original file', false],
  ['Unedited file', true],
])('shares the import as "%s" if isEdited is %s', async (label, isEdited) => {
  await openSheet({ originalPath: 'sources/original.png', isEdited });

  await pressControl(label, 'radio');
  await pressControl('Share');

  await waitForShare('/Lease.png', 'image/png');
});

it('shares the pages if the imported file is missing', async () => {
  await openSheet({ originalPath: 'sources/missing.pdf' });

  await pressControl('Share');

  await waitForShare('/Lease.pdf', 'application/pdf');
});

it('shares nothing after Cancel', async () => {
  await openSheet();
  await screen.findByText(/about/);
  const { transformImage } = services.imageProcessor;
  const renderMutex = new Mutex();
  await renderMutex.acquire();
  services.imageProcessor.transformImage = (...parameters) =>
    renderMutex.runExclusive(() => transformImage(...parameters));
  const deletePath = jest.spyOn(services.fileStore, 'delete');
  await pressControl('Share');

  await pressControl('Cancel');
  renderMutex.release();

  await waitFor(() => expect(deletePath).toHaveBeenCalledWith(expect.stringContaining('exports/')));
  expect(await services.fileStore.getByteCount('temporary/exports')).toBe(0);
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

it('can export again immediately after Cancel', async () => {
  await openSheet();
  await screen.findByText(/about/);
  const transformImage = jest
    .spyOn(services.imageProcessor, 'transformImage')
    .mockReturnValueOnce(new Promise(() => {}));
  await pressControl('Share');
  await waitFor(() => expect(transformImage).toHaveBeenCalled());
  await pressControl('Cancel');

  await pressControl('Share original');
  await pressControl('Share');

  await waitForShare('/Lease.pdf', 'application/pdf');
});

it('names the page that cannot be read', async () => {
  const { pages } = await openSheet({ pages: [{}, {}] });
  await services.fileStore.delete(pages[1].sourcePath);

  await pressControl('Share');

  expect(await screen.findByText('Page 2 can’t be read')).toBeOnTheScreen();
});

it('reports full storage', async () => {
  await openSheet();
  jest.spyOn(services.fileStore, 'openWriter').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Share');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});

it('shares the current page from the viewer', async () => {
  await renderDocument(services, { pages: [{}, {}] });
  await pressControl('View full screen');
  await pressControl('Next page');

  await pressControl('Share this page');
  await pressControl('Share');

  await waitForShare('/Lease%20(page%202).pdf', 'application/pdf');
});

describe('from the Library', () => {
  let lease;

  beforeEach(async () => {
    lease = await seedDocument(services, { title: 'Lease' });
    await seedDocument(services, { title: 'Visa' });
    await renderLibrary(services);
  });

  it('shares one document from its menu', async () => {
    fireEvent(getCard('Visa'), 'longPress');
    await pressControl('Share');
    await screen.findByText('Share “Visa”');

    await pressControl('Share');

    await waitForShare('/Visa.pdf', 'application/pdf');
  });

  it('shares a selection as a ZIP', async () => {
    await openSheetForAll();

    await pressControl('Share');

    await waitForShare('/Wristfolio%20documents.zip', 'application/zip');
  });

  it('names a document that cannot be read, and shares the rest', async () => {
    await services.fileStore.delete(lease.pages[0].sourcePath);
    await openSheetForAll();

    await pressControl('One PDF', 'radio');
    await pressControl('Share');

    await waitForShare('/Wristfolio%20documents.pdf', 'application/pdf');
    expect(await screen.findByLabelText('1 document was left out')).toHaveTextContent(/Lease/);
  });
});

it('reports that a receipt of the ZIP has no amount', async () => {
  await seedDocument(services, { title: 'Faded receipt' });
  const { document } = await seedDocument(services, { title: 'Fuel' });
  await setAmount(services, document.id, { thousandths: 41_870, currency: 'USD' });
  await renderLibrary(services);
  await openSheetForAll();

  expect(await screen.findByText(/^1 document has no amount/)).toBeOnTheScreen();
});

it('reports that a document of the ZIP is still being read', async () => {
  await seedDocument(services, { title: 'Lease' });
  await seedDocument(services, { title: 'Visa', isRecognized: false });
  jest.spyOn(services.textRecognizer, 'recognizeLines').mockReturnValue(new Promise(() => {}));
  await renderLibrary(services);
  await openSheetForAll();

  expect(await screen.findByText(/^1 document is still being read/)).toBeOnTheScreen();
});
