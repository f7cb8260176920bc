import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { getDocumentCount } from '@/lib/database/libraryFilter';
import { trashDocuments } from '@/lib/features/trash/trashActions';
import { getTrashCount } from '@/lib/features/trash/trashItems';
import { routes } from '@/lib/navigation/routes';
import { createPdfFile } from '@/test/support/drafts';
import {
  deleteThroughMenu,
  getCard,
  renderLibrary,
  waitForCards,
} from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
let documentIds;

beforeEach(async () => {
  services = await createTestDependencies();
  documentIds = [];
  for (const title of ['Lease', 'Manual', 'Ticket', 'Visa']) {
    documentIds.push((await seedDocument(services, { title })).document.id);
  }
});

async function getCounts() {
  const { database } = services;
  return { library: await getDocumentCount(database), trash: await getTrashCount(database) };
}

describe('the delete confirmation', () => {
  async function openConfirmation() {
    await renderLibrary(services);
    fireEvent(getCard('Lease'), 'longPress');
    await pressControl('Delete');
  }

  it('is undone from its toast', async () => {
    await renderLibrary(services);
    await deleteThroughMenu('Lease');
    await waitForCards(['Visa', 'Ticket', 'Manual']);

    await pressControl('Undo');

    await waitForCards(['Visa', 'Ticket', 'Manual', 'Lease']);
  });

  it('skips Recently Deleted on Delete permanently', async () => {
    await openConfirmation();

    await pressControl('Delete permanently');

    await screen.findByText('Document deleted permanently');
    expect(await getCounts()).toEqual({ library: 3, trash: 0 });
  });

  it.each(['Delete', 'Delete permanently', 'Cancel'])(
    'ignores %s while it appears',
    async (name) => {
      await renderLibrary(services);
      fireEvent(getCard('Lease'), 'longPress');
      fireEvent.press(await screen.findByRole('button', { name: 'Delete', disabled: false }));

      await fireEventAsync.press(screen.getByRole('button', { name }));

      expect(screen.getByText('Delete “Lease”?')).toBeOnTheScreen();
      expect(await getCounts()).toEqual({ library: 4, trash: 0 });
    },
  );

  it('defers a share until it is closed', async () => {
    await openConfirmation();
    await act(async () => services.shareReceiver.emit([createPdfFile(services)]));
    await screen.findByText('File received. It opens when you finish here.');

    await pressControl('Cancel');

    expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
  });
});

describe('Recently Deleted', () => {
  beforeEach(async () => {
    await trashDocuments(services, documentIds);
    renderApp(services, routes.trash);
  });

  it('shows the days that are left', async () => {
    expect(await screen.findAllByText('30 days left')).toHaveLength(4);
  });

  it('restores one document', async () => {
    await pressControl('Restore Lease');

    await screen.findByText('Document restored');
    expect(await getCounts()).toEqual({ library: 1, trash: 3 });
  });

  it('restores every document', async () => {
    await pressControl('Restore all');

    await screen.findByText('4 documents restored');
    expect(await getCounts()).toEqual({ library: 4, trash: 0 });
  });

  it('deletes one document permanently, after a confirmation', async () => {
    await pressControl('More actions for Lease');
    await pressControl('Delete permanently');
    await screen.findByText('Delete “Lease” permanently?');

    await pressControl('Delete permanently');

    await screen.findByText('Document deleted permanently');
    expect(await getCounts()).toEqual({ library: 0, trash: 3 });
  });

  it('is emptied after a confirmation', async () => {
    await pressControl('Empty Recently Deleted');

    await pressControl('Delete permanently');

    expect(await screen.findByText('Nothing deleted lately')).toBeOnTheScreen();
  });
});
