import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  // `fireEventAsync` would await an asynchronous handler outside `act`.
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
