import { act, fireEvent, screen } from '@testing-library/react-native';

/** Long enough, on the fake clock, for device storage and the in-memory API to respond. */
export const RESPONSE_DELAY_MS = 50;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressRole(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  // Returning the handler's result would make `act` wait for it.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

/** Also waits for the work that the press starts. */
export async function pressLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(RESPONSE_DELAY_MS);
}

/** Also waits for Formik, which validates asynchronously after each change. */
export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
