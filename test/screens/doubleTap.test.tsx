import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { trashDocuments } from '@/lib/features/trash/trashActions';
import { routes } from '@/lib/navigation/routes';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const TOUCH = { pageX: 200, pageY: 700 };

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

afterEach(() => jest.useRealTimers());

/**
 * Presses the control `name` with a touch at `TOUCH`. The touch starts under fake timers, so the
 * double tap interval does not end however long the test takes.
 */
async function tapControl(name: string) {
  const control = await screen.findByRole('button', { name, disabled: false });
  jest.useFakeTimers();
  await startTouch();
  jest.useRealTimers();
  await fireEventAsync.press(control);
}

function startTouch() {
  const { onStartShouldSetResponderCapture } = screen.getByTestId('touch-recorder').props;
  return act(async () => onStartShouldSetResponderCapture({ nativeEvent: TOUCH }));
}

async function expectShieldAtTouch() {
  const { style } = (await screen.findByTestId('tap-shield')).props;
  const { left, top, width, height } = StyleSheet.flatten(style);
  expect({ pageX: left + width / 2, pageY: top + height / 2 }).toEqual(TOUCH);
}

it('blocks the second tap when the first opens a sheet', async () => {
  renderApp(services);

  await tapControl('Import');

  await expectShieldAtTouch();
});

it('blocks the second tap when the first closes a sheet', async () => {
  renderApp(services);
  await pressControl('Import');

  await tapControl('Cancel');

  await expectShieldAtTouch();
});

it('blocks the second tap when the first navigates', async () => {
  renderApp(services);

  await tapControl('Restore a backup');

  await expectShieldAtTouch();
});

it('blocks the second tap when the first removes a row and shows a toast', async () => {
  const { document } = await seedDocument(services, { title: 'Lease' });
  await trashDocuments(services, [document.id]);
  renderApp(services, routes.trash);

  await tapControl('Restore Lease');

  await expectShieldAtTouch();
});

it('blocks the second tap when the first starts multi-select', async () => {
  await seedDocument(services);
  renderApp(services);

  await tapControl('Select documents');

  await expectShieldAtTouch();
});

it('allows a second tap on a control that stays in position', async () => {
  await seedDocument(services);
  renderApp(services);

  await tapControl('Show as grid');

  await screen.findByRole('button', { name: 'Show as list' });
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

it('removes the shield after the double tap interval', async () => {
  renderApp(services);
  const control = await screen.findByRole('button', { name: 'Import' });
  jest.useFakeTimers();
  await startTouch();
  await fireEventAsync.press(control);
  screen.getByTestId('tap-shield');

  await act(async () => jest.advanceTimersByTime(400));

  expect(screen.queryByTestId('tap-shield')).toBeNull();
});
