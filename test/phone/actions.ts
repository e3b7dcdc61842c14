import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
