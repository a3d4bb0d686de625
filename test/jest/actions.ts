import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

/** Waits until the control is enabled. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export function expectPathname(pathname) {
  return waitFor(() => expect(routerScreen).toHavePathname(pathname));
}
