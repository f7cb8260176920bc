import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the control with `name` and `role` is enabled, presses it, and flushes the updates. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}
