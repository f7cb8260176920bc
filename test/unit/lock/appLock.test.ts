import { createAppLock } from '@/lib/features/lock/appLock';
import { storeLockEnabled } from '@/lib/features/lock/lockSetting';
import { yieldToEventLoop } from '@/lib/foundation/async/yieldToEventLoop';
import { createRuntime } from '@/lib/runtime/runtime';
import { createTestDependencies } from '@/test/support/testDependencies';
import { waitUntil } from '@/test/support/waitUntil';

async function launchWithLock() {
  const dependencies = await createTestDependencies();
  await storeLockEnabled(dependencies, true);
  return { ...dependencies, appLock: await createAppLock(dependencies) };
}

it('is disabled by default', async () => {
  const dependencies = await createTestDependencies();
  const appLock = await createAppLock(dependencies);

  dependencies.appLifecycle.emit('background');

  expect(appLock.getState()).toMatchObject({ isEnabled: false, status: 'unlocked' });
});

it('locks a restored phone whose settings were not restored', async () => {
  const dependencies = await createTestDependencies();
  await (await createAppLock(dependencies)).setEnabled(true);
  await dependencies.settingsStore.clear();

  const appLock = await createAppLock(dependencies);

  expect(appLock.getState().status).toBe('locked');
});

it.each([
  ['success', 'unlocked'],
  ['unavailable', 'unlocked'],
  ['cancelled', 'locked'],
  ['failed', 'locked'],
])('after the authentication result %s is %s', async (result, expectedStatus) => {
  const { appLock, authenticator } = await launchWithLock();
  authenticator.authenticate.mockResolvedValue(result);

  await appLock.unlock();

  expect(appLock.getState().status).toBe(expectedStatus);
});

it('authenticates again on return from the background', async () => {
  const { appLock, appLifecycle, authenticator } = await launchWithLock();
  await appLock.unlock();

  appLifecycle.emit('background');
  appLifecycle.emit('active');

  await waitUntil(() => appLock.getState().status === 'unlocked');
  expect(authenticator.authenticate).toHaveBeenCalledTimes(2);
});

it('covers the content while the app is inactive', async () => {
  const { appLock, appLifecycle } = await launchWithLock();
  await appLock.unlock();

  appLifecycle.emit('inactive');

  expect(appLock.getState().status).toBe('covered');
});

it('does not authenticate again when a cancelled prompt returns the focus', async () => {
  const { appLock, appLifecycle, authenticator } = await launchWithLock();
  authenticator.authenticate.mockImplementation(async () => {
    appLifecycle.emit('background');
    return 'cancelled';
  });
  await appLock.unlock();

  appLifecycle.emit('active');

  expect(authenticator.authenticate).toHaveBeenCalledTimes(1);
});

it('enables the system cover for the app switcher', async () => {
  const { appSwitcherCover } = await launchWithLock();

  expect(appSwitcherCover.setEnabled).toHaveBeenLastCalledWith(true);
});

it('stays enabled when the authentication to disable it fails', async () => {
  const { appLock, authenticator } = await launchWithLock();
  authenticator.authenticate.mockResolvedValue('failed');

  await appLock.setEnabled(false);

  expect(appLock.getState().isEnabled).toBe(true);
});

it('locks when the app enters the background during the prompt to disable it', async () => {
  const { appLock, appLifecycle, authenticator } = await launchWithLock();
  await appLock.unlock();
  authenticator.authenticate.mockImplementation(async () => {
    appLifecycle.emit('background');
    return 'cancelled';
  });

  await appLock.setEnabled(false);

  expect(appLock.getState().status).toBe('locked');
});

it('enables the system cover again at each unlock', async () => {
  const { appLock, appSwitcherCover } = await launchWithLock();
  appSwitcherCover.setEnabled.mockClear();

  await appLock.unlock();

  expect(appSwitcherCover.setEnabled).toHaveBeenCalledWith(true);
});

it('uncovers the content when Delete All Data finishes while the app is inactive', async () => {
  const { appLifecycle, appLock, events } = await launchWithLock();
  await appLock.unlock();
  appLifecycle.emit('inactive');

  events.emit('databaseReplaced', { cause: 'deletion' });
  appLifecycle.emit('active');

  expect(appLock.getState().status).toBe('unlocked');
});

it('does not present the share sheet while the app is locked', async () => {
  const services = await launchWithLock();
  const runtime = await createRuntime(services);

  void runtime.shareSheet.shareFile('file:///backup.zip', 'application/zip');
  await yieldToEventLoop(services.clock);

  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

it('presents a pending share sheet when the app is unlocked', async () => {
  const services = await launchWithLock();
  const runtime = await createRuntime(services);
  const sharePromise = runtime.shareSheet.shareFile('file:///backup.zip', 'application/zip');

  await runtime.appLock.unlock();
  await sharePromise;

  expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
});
