import { screen, waitFor } from '@testing-library/react-native';

import { createCategory } from '@/lib/features/categories/editCategories';
import { getDerivedDirectory } from '@/lib/features/pages/pageFiles';
import { renderLibrary, typeQuery, waitForCards } from '@/test/support/libraryScreen';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const mockEvaluatedPackages = [];
jest.mock('fflate', () => mockEvaluatedPackages.push('fflate'));
jest.mock('bwip-js/generic', () => mockEvaluatedPackages.push('bwip-js'));

let services;
beforeEach(async () => {
  services = await createTestDependencies();
});

/**
 * Returns a function that lists the `seededDocuments` whose card has rendered, which calls
 * `getUri`.
 */
function recordCardRenders(seededDocuments) {
  const uriSpy = jest.spyOn(services.fileStore, 'getUri');
  const hasRendered = ({ pages }) =>
    uriSpy.mock.calls.some(([path]) => path.startsWith(getDerivedDirectory(pages[0].id)));
  return () => seededDocuments.filter(hasRendered).map(({ document }) => document.title);
}

it('renders only the card whose highlight a keystroke changes', async () => {
  const { id: categoryId } = await createCategory(services, 'Travel');
  const seededDocuments = [
    await seedDocument(services, { title: 'Ticket', categoryId }),
    await seedDocument(services, { title: 'Travel policy' }),
    await seedDocument(services, { title: 'Tray' }),
    await seedDocument(services, { title: 'Lease' }),
  ];
  await renderLibrary(services);
  typeQuery('tra');
  await waitForCards(['Tray', 'Travel policy', 'Ticket']);
  const listRenderedTitles = recordCardRenders(seededDocuments);

  typeQuery('trav');

  await waitForCards(['Travel policy', 'Ticket']);
  expect(listRenderedTitles()).toEqual(['Travel policy']);
});

it('renders only the card whose recognition finishes', async () => {
  let resolveLines;
  const linesPromise = new Promise((resolve) => (resolveLines = resolve));
  jest.spyOn(services.textRecognizer, 'recognizeLines').mockReturnValue(linesPromise);
  const seededDocuments = [
    await seedDocument(services, { title: 'Lease' }),
    await seedDocument(services, { title: 'Receipt', isRecognized: false }),
  ];
  await renderLibrary(services);
  await screen.findByText('Recognizing…');
  const listRenderedTitles = recordCardRenders(seededDocuments);

  resolveLines([]);

  await waitFor(() => expect(screen.queryByText('Recognizing…')).toBeNull());
  expect(listRenderedTitles()).toEqual(['Receipt']);
});

it('renders only the card whose date and amount are read, and keeps the order', async () => {
  const recognizeLines = services.textRecognizer.recognizeLines.bind(services.textRecognizer);
  let startRecognition;
  const startPromise = new Promise((resolve) => (startRecognition = resolve));
  jest
    .spyOn(services.textRecognizer, 'recognizeLines')
    .mockImplementation((...parameters) => startPromise.then(() => recognizeLines(...parameters)));
  const pages = [{ text: 'Cafe Lumen\nReceipt\nDate 21/03/2020\nTotal €19.00\nCash €20.00' }];
  const seededDocuments = [
    await seedDocument(services, { title: 'Lease' }),
    await seedDocument(services, { title: 'Receipt', pages, isRecognized: false }),
  ];
  await renderLibrary(services);
  await screen.findByText('Recognizing…');
  const listRenderedTitles = recordCardRenders(seededDocuments);

  startRecognition();

  await screen.findByText('€19.00');
  await waitForCards(['Receipt', 'Lease']);
  expect(listRenderedTitles()).toEqual(['Receipt']);
});

it('launches without evaluating the barcode encoder or the ZIP library', async () => {
  await seedDocument(services, { pages: [{ codes: [{ format: 'qr', value: 'A1' }] }] });

  await renderLibrary(services);

  expect(mockEvaluatedPackages).toEqual([]);
});

it('starts the clean-up after the cards are rendered', async () => {
  await seedDocument(services);
  const cardCounts = [];
  jest.spyOn(services.fileStore, 'list').mockImplementation(async (path) => {
    // The launch lists the root, which has a few entries, for the markers of discarded drafts.
    if (path !== '') cardCounts.push(screen.queryAllByTestId('document-card').length);
    return [];
  });

  await renderLibrary(services);

  await waitFor(() => expect(cardCounts[0]).toBe(1));
});
