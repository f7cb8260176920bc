import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, presses it, and renders the updates that follow at once. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}
