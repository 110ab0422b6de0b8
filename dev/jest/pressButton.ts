import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until a button with the accessible `name` is enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}
