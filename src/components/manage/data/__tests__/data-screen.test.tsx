import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearLocalSession } from '@/api/stored-session';
import { queryClient } from '@/stores/manage/query-client';
import { pressButton } from '@test/phone/actions';
import { launchAsManager, setUpPhoneTests } from '@test/phone/phone-app';
import { setUpTemporaryDirectories } from '@test/server/temporary-directory';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const context = setUpPhoneTests();
const createDirectory = setUpTemporaryDirectories();

afterEach(clearLocalSession);

function mockPickedFile() {
  const filePath = path.join(createDirectory(), 'contacts.csv');
  writeFileSync(filePath, 'Name,Category,Phone\nVet,Animals,1632960111');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: 'contacts.csv', uri: `file://${filePath}` }] });
}

test('an editor previews and saves a file from the document picker', async () => {
  mockPickedFile();
  await launchAsManager(context, 'editor', '/data?kind=contacts');

  await pressButton('Choose a file');
  await screen.findByText(/the leading 0 has been put back/);
  await pressButton('Save 1 contact');

  await screen.findByText('1 contact saved');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const response = await act(async () => context.server.anonymous.get(`${context.village.path}/contacts`));
  expect(response.body.items).toMatchObject([{ name: 'Vet', phone: '01632960111' }]);
});

test('leaving an unsaved import asks first', async () => {
  mockPickedFile();
  await launchAsManager(context, 'editor', '/contacts');
  await pressButton(/^Import/);
  await pressButton('Choose a file');
  await screen.findByRole('button', { name: 'Save 1 contact' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('cancelling an import with a typed category asks first', async () => {
  mockPickedFile();
  await launchAsManager(context, 'editor', '/data?kind=contacts');
  await pressButton('Choose a file');
  await screen.findByRole('button', { name: 'Save 1 contact' });
  fireEvent.changeText(screen.getByLabelText(/^Category for/), 'Trades');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an admin’s export opens the share sheet with a zip file', async () => {
  await launchAsManager(context, 'admin', '/data?kind=contacts');

  await pressButton('Export');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/testvillage-[\d-]+\.zip$/);
  expect(Buffer.from(await new File(uri).bytes()).includes('contacts.xlsx')).toBe(true);
});
