import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/native/render-screen';
import { createTestHymn, importRecords } from '../../../../test/support/test-hymn';
import { DuplicatesScreen } from './DuplicatesScreen';

const { doubtfulVersions, stanzas } = createTestHymn();
const [first, second] = doubtfulVersions;

async function openPair() {
  const backend = await renderScreen(<DuplicatesScreen />, {
    role: 'editor',
    prepare: ({ services }) => importRecords(services.api.curation, doubtfulVersions),
  });
  fireEvent.press(await screen.findByText('Some of the words match'));
  return backend;
}

test('a comparison marks the lines that only one version has', async () => {
  await openPair();
  expect(await screen.findByLabelText(`Differs: ${stanzas[3][0]}`)).toBeOnTheScreen();
  expect(screen.queryByLabelText(`Differs: ${stanzas[0][1]}`)).toBeNull();
});

test('merging keeps the song whose title the editor chose', async () => {
  const { database } = await openPair();
  fireEvent.press(await screen.findByRole('tab', { name: 'If merged' }));
  fireEvent.press(screen.getAllByRole('radio')[1]);
  fireEvent.press(screen.getByRole('button', { name: 'Merge' }));
  await screen.findByText('No doubtful pairs');
  expect(database.mergedSongIds.get(first.id)).toBe(second.id);
});

test('keeping a pair apart takes it off the list', async () => {
  const { database } = await openPair();
  fireEvent.press(await screen.findByRole('button', { name: 'Keep apart' }));
  await screen.findByText('No doubtful pairs');
  expect(database.mergedSongIds.size).toBe(0);
});
