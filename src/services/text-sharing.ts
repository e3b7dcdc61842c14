import { Share } from 'react-native';

export async function shareOrCopyText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
