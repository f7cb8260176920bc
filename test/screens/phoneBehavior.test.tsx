import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { getDocumentInfoRoute, getReviewRoute } from '@/lib/navigation/draftRoutes';
import { registerCleanup } from '@/test/support/cleanups';
import { seedPdfDraft } from '@/test/support/drafts';
import { deleteThroughMenu, renderLibrary } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
beforeEach(async () => {
  services = await createTestDependencies();
});

async function deleteFromLibrary() {
  await seedDocument(services, { title: 'Lease' });
  await renderLibrary(services);
  await deleteThroughMenu('Lease');
  await screen.findByText('Document deleted');
}

async function renderReview() {
  const draft = await seedPdfDraft(services, 2, 'Lease.pdf');
  renderApp(services, getReviewRoute(draft.id));
  await screen.findByText('2 pages');
}

it('plays a haptic when a document is deleted', async () => {
  await deleteFromLibrary();

  expect(services.haptics.play).toHaveBeenLastCalledWith('warning');
});

it('plays a haptic when a document is saved', async () => {
  await renderReview();
  await pressControl('Save');
  await screen.findByTestId('title-input');

  await pressControl('Save');

  await screen.findByText('Edit Pages');
  expect(services.haptics.play).toHaveBeenLastCalledWith('success');
});

it('announces a confirmation to the screen reader', async () => {
  await deleteFromLibrary();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Document deleted');
});

it('dismisses a confirmation when a sheet opens', async () => {
  await deleteFromLibrary();
  await screen.findByText('Scan or import your first document');

  await pressControl('Import');

  expect(screen.queryByText('Document deleted')).toBeNull();
});

it('hides the screen behind a sheet from the screen reader', async () => {
  renderApp(services);

  await pressControl('Import');

  await screen.findByRole('button', { name: 'Files' });
  expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
});

it('scrolls a form to the focused field once the keyboard is open', async () => {
  const draft = await seedPdfDraft(services, 1, 'Lease.pdf');
  renderApp(services, getDocumentInfoRoute(draft.id));
  await screen.findByTestId('title-input');
  const { innerViewRef } = screen
    .UNSAFE_getAllByType(ScrollView)
    .find(({ props }) => props.innerViewRef).props;
  // The preset's ScrollView has no content view.
  innerViewRef.current = {};
  const focusedInputSpy = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  registerCleanup(() => focusedInputSpy.mockRestore());
  focusedInputSpy.mockReturnValue({
    measureLayout: (_contentView, onSuccess) => onSuccess(16, 444),
  });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400 });
});
