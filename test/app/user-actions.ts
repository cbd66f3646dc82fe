import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';

/** Waits for the button to be shown and enabled, and presses it. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Waits for a system alert, and returns the newest one. */
export async function findAlert() {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [title, message, buttons = []] = jest.mocked(Alert.alert).mock.lastCall!;
  return { title, message, buttons };
}

export async function pressAlertButton(text: string) {
  const { buttons } = await findAlert();
  await act(async () => buttons.find((button) => button.text === text)!.onPress?.());
}

export function findTab(name: string) {
  // React Navigation gives tabs the button role on iOS.
  return screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export async function openTab(name: 'Inbox' | 'Dialer' | 'Settings') {
  await userEvent.press(await findTab(name));
}
