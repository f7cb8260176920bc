import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getDocument } from '@/lib/features/documents/documentRows';
import { registerCleanup } from '@/test/support/cleanups';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { renderDocument, selectTab } from '@/test/support/renderDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

describe('the screen', () => {
  it('explains a document that does not exist', async () => {
    renderApp(services, '/documents/unknown');

    expect(await screen.findByText('Document not found')).toBeOnTheScreen();
  });

  it('marks the document as opened', async () => {
    const { document } = await renderDocument(services);

    const { lastOpenedAt } = await getDocument(services.database, document.id);

    expect(lastOpenedAt).toBe(services.clock.getTime());
  });

  it('returns to the Library after Delete is confirmed', async () => {
    await renderDocument(services);
    await pressControl('Delete');
    await screen.findByText('Delete “Lease”?');

    await pressControl('Delete');

    expect(await screen.findByText('Scan or import your first document')).toBeOnTheScreen();
  });
});

describe('a suggested title', () => {
  const defaultTitle = 'Scan 10 Jan 2027 9:41';

  beforeEach(async () => {
    const pages = [{ text: 'Residential Lease\nThe tenant shall pay the rent.' }];
    await renderDocument(services, { title: defaultTitle, hasDefaultTitle: true, pages });
    await screen.findByText('Suggested title');
  });

  it('is not applied automatically', () => {
    expect(screen.getByRole('heading', { name: defaultTitle })).toBeOnTheScreen();
  });

  it('is applied by its button', async () => {
    await pressControl('Use “Residential Lease”');

    expect(await screen.findByRole('heading', { name: 'Residential Lease' })).toBeOnTheScreen();
  });
});

describe('the pages', () => {
  it('advance on the screen reader’s increment action', async () => {
    await renderDocument(services, { pages: [{}, {}] });

    await fireEventAsync(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Page 2 of 2' });
  });

  it.each(['0', '3', '1.5', 'two'])('reject page %s of 2', async (pageNumber) => {
    await renderDocument(services, { pages: [{}, {}] });
    await pressControl(/Go to page/);

    fireEvent.changeText(await screen.findByLabelText('Page number'), pageNumber);
    await pressControl('Go');

    expect(await screen.findByText('Enter a page number from 1 to 2.')).toBeOnTheScreen();
  });

  it('stay on the page that the full-screen viewer was closed on', async () => {
    await renderDocument(services, { pages: [{}, {}] });
    await pressControl('View full screen');

    await pressControl('Next page');
    await pressControl('Close');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 2 });
  });
});

describe('the Info tab', () => {
  async function typeNotes(notes) {
    fireEvent.changeText(await screen.findByLabelText('Notes'), notes);
    await screen.findByRole('button', { name: 'Save changes' });
  }

  it('saves the changes and shows the toolbar again', async () => {
    const { document } = await renderDocument(services, {}, 'Info');
    fireEvent.changeText(screen.getByTestId('title-input'), ' Flat ');
    await typeNotes('Renew in August');

    await pressControl('Save changes');

    await screen.findByRole('button', { name: 'Edit Pages' });
    expect(await getDocument(services.database, document.id)).toMatchObject({
      title: 'Flat',
      notes: 'Renew in August',
    });
  });

  it('hides the carousel while the keyboard is visible', async () => {
    await renderDocument(services, {}, 'Info');
    const selectDefaultState = useKeyboardState.getMockImplementation();
    registerCleanup(() => useKeyboardState.mockImplementation(selectDefaultState));
    useKeyboardState.mockImplementation((selectState) => selectState({ isVisible: true }));

    await typeNotes('Renew');

    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('rejects a title of spaces with the reason', async () => {
    await renderDocument(services, {}, 'Info');

    fireEvent.changeText(screen.getByTestId('title-input'), '   ');

    expect(await screen.findByText('Enter a title. It can’t be only spaces.')).toBeOnTheScreen();
  });

  it('keeps typed text while another tab is shown', async () => {
    await renderDocument(services, {}, 'Info');
    await typeNotes('Renew');

    await selectTab('Text');
    await selectTab('Info');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Renew');
  });

  it('keeps typed text when the header’s star changes the document', async () => {
    await renderDocument(services, {}, 'Info');
    await typeNotes('Renew');

    await pressControl('Add to favorites');

    await screen.findByRole('switch', { name: 'Favorite', checked: true });
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Renew');
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
  });

  it('keeps typed text when the storage is full', async () => {
    await renderDocument(services, {}, 'Info');
    await typeNotes('Renew');
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressControl('Save changes');

    await screen.findByText('Not enough storage');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Renew');
  });

  it('leaves with unsaved text only after Discard', async () => {
    await renderDocument(services, {}, 'Info');
    await typeNotes('Renew');

    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByTestId('search-input')).toBeOnTheScreen();
  });

  it('selects a category that is created from the picker', async () => {
    await renderDocument(services, {}, 'Info');
    await pressControl('New category…');

    fireEvent.changeText(await screen.findByLabelText('Name'), 'Home');
    await pressControl('Add category');

    expect(await screen.findByRole('radio', { name: 'Home', checked: true })).toBeOnTheScreen();
  });
});
