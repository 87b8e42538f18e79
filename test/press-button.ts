import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses a button and settles its request in 1 ms, where userEvent takes 130 ms. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);
}
