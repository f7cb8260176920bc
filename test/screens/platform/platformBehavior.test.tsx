// The screens' branches on `Platform.OS`. Jest runs this directory as both iOS and Android.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getReviewRoute } from '@/lib/navigation/draftRoutes';
import { getSyncToWatchRoute, routes } from '@/lib/navigation/routes';
import { seedPdfDraft } from '@/test/support/drafts';
import { getCard, renderLibrary } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { renderApp, renderLockedApp } from '@/test/support/renderApp';
import { renderDocument } from '@/test/support/renderDocument';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

async function renderReview() {
  const draft = await seedPdfDraft(services, 2, 'Lease.pdf');
  renderApp(services, getReviewRoute(draft.id));
  await screen.findByText('2 pages');
}

it('gives the amount a keypad with a minus sign', async () => {
  await renderDocument(services, {}, 'Info');

  await pressControl(/^Amount,/);

  const expectedType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });
  expect(await screen.findByLabelText('Total')).toHaveProp('keyboardType', expectedType);
});

it('opens a link in a page’s text', async () => {
  await renderDocument(services, { pages: [{ text: 'See https://example.com/a' }] });

  await pressControl(/example/, 'link');

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://example.com/a');
});

it('explains in Settings whether the system backup includes documents', async () => {
  renderApp(services, routes.settings);

  const expectedNote = Platform.select({
    ios: /iPhone’s own backup/,
    android: /left out of Android’s backup/,
  });
  expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
});

it('explains in an empty Watch Items how to use a watch', async () => {
  renderApp(services, routes.watchItems);

  const expectedMessage = Platform.select({
    ios: /choose Sync to Watch/,
    android: /restore it on an iPhone/,
  });
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('without a paired watch', () => {
  const expectedAdvice = Platform.select({
    ios: /once you pair one/,
    android: /Apple Watch with an iPhone/,
  });

  beforeEach(() => {
    services.watchLink.setState({ isPaired: false });
  });

  it('shows the platform’s advice in Sync to Watch', async () => {
    const { document } = await seedDocument(services);

    renderApp(services, getSyncToWatchRoute(document.id));

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
  });

  it('shows the platform’s advice in Watch Items', async () => {
    renderApp(services, routes.watchItems);

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
  });
});

if (Platform.OS === 'ios') {
  it('opens a page’s text for selection on a long press', async () => {
    await renderDocument(services, { pages: [{ text: 'Reference AB-1234' }] });

    fireEvent(await screen.findByTestId('page-text'), 'longPress');

    expect(await screen.findByDisplayValue('Reference AB-1234')).toHaveProp('readOnly', true);
  });

  it('asks before the back swipe discards a draft', async () => {
    await renderReview();
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });

    act(() => nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));

    expect(await screen.findByText('Discard these pages?')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  it('makes a page’s text selectable', async () => {
    await renderDocument(services, { pages: [{ text: 'Reference AB-1234' }] });

    expect(await screen.findByTestId('page-text')).toHaveProp('selectable', true);
  });

  describe('the back button', () => {
    let backListeners;

    beforeEach(() => {
      backListeners = new Set();
      jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
        backListeners.add(listener);
        return { remove: () => backListeners.delete(listener) };
      });
    });

    /** Calls `backListeners` as Android does: the latest first, until one returns true. */
    function pressBackButton() {
      return act(async () => [...backListeners].reverse().some((listener) => listener()));
    }

    it('asks before it discards a draft', async () => {
      await renderReview();

      await pressBackButton();

      expect(await screen.findByText('Discard these pages?')).toBeOnTheScreen();
    });

    it('closes only the open sheet', async () => {
      await renderReview();
      await pressControl('Add pages');
      await screen.findByText('Use the camera');

      await pressBackButton();

      expect(screen.queryByText('Use the camera')).toBeNull();
      expect(screen.getByRole('heading', { name: 'Review pages' })).toBeOnTheScreen();
    });

    it('ends the Library’s selection', async () => {
      await seedDocument(services, { title: 'Visa' });
      await renderLibrary(services);
      await pressControl('Select documents');
      fireEvent.press(getCard('Visa'));
      await screen.findByText('1 selected');

      await pressBackButton();

      expect(screen.queryByText('1 selected')).toBeNull();
      expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
    });

    it('exits the app from the lock screen', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await renderLockedApp(services, routes.backup);

      await pressBackButton();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
