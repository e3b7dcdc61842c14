import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearLocalSession, storeSession } from '@/api/stored-session';
import { queryClient } from '@/stores/manage/query-client';
import { pressButton } from '@test/phone/actions';
import { launchApp, setUpPhoneTests } from '@test/phone/phone-app';
import { signIn } from '@test/server/fixtures';
import { setUpTemporaryDirectories } from '@test/server/temporary-directory';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const context = setUpPhoneTests();
const createDirectory = setUpTemporaryDirectories();

afterEach(clearLocalSession);

async function openDataScreen(role: 'editor' | 'admin') {
  await storeSession(await signIn(context.server, context.village[role].email));
  await launchApp(`/manage/${context.village.community.id}/data?kind=contacts`);
}

test('an editor previews and saves a file from the document picker', async () => {
  const filePath = path.join(createDirectory(), 'contacts.csv');
  writeFileSync(filePath, 'Name,Category,Phone\nVet,Animals,1632960111');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: 'contacts.csv', uri: `file://${filePath}` }] });
  await openDataScreen('editor');

  await pressButton('Choose a file');
  await screen.findByText(/the leading 0 has been put back/);
  await pressButton('Save 1 contact');

  await screen.findByText('1 contact saved');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const response = await context.server.anonymous.get(`${context.village.path}/contacts`);
  expect(response.body.items).toMatchObject([{ name: 'Vet', phone: '01632960111' }]);
});

test('an admin’s export opens the share sheet with a zip file', async () => {
  await openDataScreen('admin');

  await pressButton('Export');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/testvillage-[\d-]+\.zip$/);
  expect(Buffer.from(await new File(uri).bytes()).includes('contacts.xlsx')).toBe(true);
});
