import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { eraseAccountData } from '../session/account-cleanup';
import { saveFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const EXPORTED_FILE = { name: 'stuti-data.json', mimeType: 'application/json', content: '{}' };

test('the share sheet receives the written file', async () => {
  await saveFile(EXPORTED_FILE);
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('{}');
});

test('signing out deletes exported files', async () => {
  const directory = new Directory(Paths.cache, 'exports');
  await saveFile(EXPORTED_FILE);
  expect(directory.exists).toBe(true);
  await eraseAccountData('member');
  expect(directory.exists).toBe(false);
});
