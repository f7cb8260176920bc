import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';

import { createScreenBrightness } from '@/lib/device/ios/screenBrightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

function createBrightnessWithDisplay() {
  const display = { level: 0.3 };
  getBrightnessAsync.mockImplementation(async () => display.level);
  setBrightnessAsync.mockImplementation(async (level) => (display.level = level));
  return { screenBrightness: createScreenBrightness(), display };
}

it('sets the maximum level', async () => {
  const { screenBrightness, display } = createBrightnessWithDisplay();

  await screenBrightness.maximize();

  expect(display.level).toBe(1);
});

it('restores the level from before the first of two calls to maximize', async () => {
  const { screenBrightness, display } = createBrightnessWithDisplay();
  await screenBrightness.maximize();
  await screenBrightness.maximize();

  await screenBrightness.restore();

  expect(display.level).toBe(0.3);
});

it('restores the level when maximize is still running', async () => {
  const { screenBrightness, display } = createBrightnessWithDisplay();

  await Promise.all([screenBrightness.maximize(), screenBrightness.restore()]);

  expect(display.level).toBe(0.3);
});
