import { screen } from '@testing-library/react-native';
import { advanceTimers, pressControl } from './app';

/** Presses a button and waits out the progress screen. Cryptography takes real time. */
export async function pressAndFinish(name) {
  await pressControl(name);
  while (screen.queryByRole('progressbar')) await advanceTimers(1);
}
