// What only native views and the system do. The preview cannot show it.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';

import { getDocumentInfoRoute } from '@/lib/navigation/draftRoutes';
import { seedPdfDraft } from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp, renderLockedApp } from '@/test/support/renderApp';
import { renderDocument } from '@/test/support/renderDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

afterEach(() => jest.restoreAllMocks());

it('holds a deep link to the scanner until the app is unlocked', async () => {
  await renderLockedApp(services, '/scan');
  expect(services.cameraPermission.getStatus).not.toHaveBeenCalled();

  await pressControl('Unlock');

  await waitFor(() => expect(services.documentScanner.scanPages).toHaveBeenCalledTimes(1));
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
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_contentView, onSuccess) => onSuccess(16, 444),
  });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400 });
});

if (Platform.OS === 'ios') {
  it('opens a page’s text for selection on a long press', async () => {
    await renderDocument(services, { pages: [{ text: 'Reference AB-1234' }] });

    fireEvent(await screen.findByTestId('page-text'), 'longPress');

    expect(await screen.findByDisplayValue('Reference AB-1234')).toHaveProp('readOnly', true);
  });
}

if (Platform.OS === 'android') {
  it('leaves the app when Back is pressed on the lock screen', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await renderLockedApp(services, '/backup');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
