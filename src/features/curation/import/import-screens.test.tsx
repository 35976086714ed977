import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { ApiError } from '@/services/api/api-error';
import { renderScreen } from '../../../../test/native/render-screen';
import { pressButton } from '../../../../test/native/user-actions';
import { BatchScreen } from './BatchScreen';
import { pickDirectory } from './file-picker';
import { ImportScreen } from './ImportScreen';

const mockTexts = {
  'lamp.cho': '{title: Lamp}\n[G]Keep the lamp of the evening burning',
  'jai.cho': '{title: जय जय}\nजय जय प्रभु जय\nस्तुति महिमा आराधना',
};

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(name) {
      Object.assign(this, { name, size: name === 'video.mp4' ? 2 ** 30 : 100 });
    }
    bytes = async () => Buffer.from(mockTexts[this.name]);
  },
  Directory: class {
    static pickDirectoryAsync = jest.fn();
    constructor(name, entries) {
      Object.assign(this, { name, list: () => entries });
    }
  },
}));

function renderImportScreen(prepare?) {
  const routes = { 'editor/import/[id]': BatchScreen };
  return renderScreen(<ImportScreen />, { role: 'editor', routes, prepare });
}

async function chooseFiles(...names) {
  getDocumentAsync.mockResolvedValue({ assets: names.map((name) => ({ name, uri: name })) });
  await pressButton('Choose files');
}

test('a chosen file is published with the recorded permission', async () => {
  const { database } = await renderImportScreen();
  await chooseFiles('lamp.cho');
  await pressButton('Import 1 song');
  fireEvent.changeText(await screen.findByLabelText('Permission'), 'The author');
  await pressButton('Import and publish');
  await screen.findByText('Published · English');
  expect([...database.songs.values()].at(-1)).toMatchObject({ title: 'Lamp', status: 'published' });
});

test('a preview says which songs would stay hidden', async () => {
  await renderImportScreen();
  await chooseFiles('lamp.cho');
  expect(await screen.findByText('English · Rights unknown')).toBeOnTheScreen();
  expect(screen.getByText(/Without a permission it stays hidden/)).toBeOnTheScreen();
});

test('a song imported without a permission is reported as hidden, with the way to publish it', async () => {
  await renderImportScreen();
  await chooseFiles('lamp.cho');
  await pressButton('Import 1 song');
  await pressButton('Import as hidden');
  expect(await screen.findByText('Hidden, no permission · English')).toBeOnTheScreen();
  expect(screen.getByText(/Import the same files again with a permission/)).toBeOnTheScreen();
});

test('a directory is read with its subdirectories', async () => {
  await renderImportScreen();
  const directory = new Directory('Songs', [new Directory('Evening', [new File('lamp.cho')])]);
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
  await pressButton('Choose a folder');
  expect(await screen.findByText('Songs/Evening/lamp.cho')).toBeOnTheScreen();
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  '%s from the folder picker is no error',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });
    expect(await pickDirectory()).toBeNull();
  },
);

test('a failure of the picker is not reported as an empty directory', async () => {
  await renderImportScreen();
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('Permission denied.'));
  await pressButton('Choose a folder');
  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('files that cannot be sent are reported beside the others', async () => {
  await renderImportScreen();
  await chooseFiles('video.mp4', 'locked.cho', 'lamp.cho');
  expect(await screen.findByText(/^Too large.*100 MB/)).toBeOnTheScreen();
  expect(screen.getByText('This file couldn’t be read.')).toBeOnTheScreen();
  expect(screen.getByText('Lamp')).toBeOnTheScreen();
});

test('an import waits for the language of an ambiguous song', async () => {
  await renderImportScreen();
  await chooseFiles('jai.cho');
  await pressButton('Import 1 song');
  expect(await screen.findByText('Choose a language for every song first.')).toBeOnTheScreen();
});

test('a failed upload is shown, and leaves no batch', async () => {
  const { services } = await renderImportScreen();
  jest.spyOn(services.api.curation, 'addFiles').mockRejectedValue(new ApiError(0, 'network', ''));
  await chooseFiles('lamp.cho');
  await screen.findByText(/Couldn’t reach the server/);
  expect((await services.api.curation.listBatches()).total).toBe(0);
});

test('files cannot be chosen offline', async () => {
  await renderImportScreen(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeDisabled();
});
