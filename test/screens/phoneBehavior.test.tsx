import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { getReviewRoute } from '@/lib/navigation/draftRoutes';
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

if (Platform.OS === 'ios') {
  it('asks before the back swipe discards a draft', async () => {
    await renderReview();
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });

    act(() => nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));

    expect(await screen.findByText('Discard these pages?')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  let backListeners;
  beforeEach(() => {
    backListeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  });

  /** Calls the listeners as Android does: the latest first, until one handles the press. */
  function pressBackButton() {
    return act(async () => [...backListeners].reverse().some((listener) => listener()));
  }

  it('asks before the back button discards a draft', async () => {
    await renderReview();

    await pressBackButton();

    expect(await screen.findByText('Discard these pages?')).toBeOnTheScreen();
  });

  it('closes only the open sheet on the back button', async () => {
    await renderReview();
    await pressControl('Add pages');
    await screen.findByText('Use the camera');

    await pressBackButton();

    expect(screen.queryByText('Use the camera')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Review pages' })).toBeOnTheScreen();
  });
}
