import { fireEvent } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';
import { ApiError } from '@/services/api/api-error';
import { addMemorySongs } from '../../../dev/stand-ins/memory-songs';
import { renderScreen } from '../../../test/native/render-screen';
import { pressLabel } from '../../../test/native/user-actions';
import { SyncManager } from '../sync/SyncManager';
import { SongScreen } from './SongScreen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const createId = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;

const SONG = {
  id: createId(1),
  title: 'Rivers Clap',
  language: 'en',
  rights: 'public-domain',
  originalKey: 'G',
  body: '{verse 1}\n[G]Rivers [Am]clap [N.C.]their hands\n{chorus}\n[D/F#]Hills rejoice',
};

function renderSong(songChanges = {}, { params, prepare, ...options } = {}) {
  return renderScreen(
    <>
      <SyncManager />
      <SongScreen />
    </>,
    {
      ...options,
      params: { id: SONG.id, ...params },
      async prepare(backend) {
        addMemorySongs(backend.database, [{ ...SONG, ...songChanges }]);
        await prepare?.(backend);
      },
    },
  );
}

const getChords = () =>
  screen.queryAllByTestId('chord').map((chord) => chord.children[0].children[0]);

describe('reading', () => {
  test('shows what is known about the song', async () => {
    await renderSong({
      artists: ['Asha'],
      songwriters: ['Ravi'],
      year: 1901,
      timeSignature: '3/4',
      tempoBpm: 90,
    });
    expect(screen.getByText('Asha · Written by Ravi')).toBeOnTheScreen();
    expect(screen.getByText('English · 1901')).toBeOnTheScreen();
    expect(screen.getByText('Original key G · 3/4 · 90 BPM')).toBeOnTheScreen();
  });

  test('a song without chords or a key has no chord controls', async () => {
    await renderSong({ originalKey: null, body: 'Only words' });
    expect(screen.getByText('Only words')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Chords|Transpose up)$/)).toBeNull();
  });

  test('the Lyrics tab hides the chords', async () => {
    await renderSong();
    await pressLabel('Lyrics');
    expect(screen.getByText('Rivers clap their hands')).toBeOnTheScreen();
    expect(getChords()).toEqual([]);
  });

  test('a bracket that is not a chord cannot be tapped', async () => {
    await renderSong();
    expect(screen.getByText('N.C.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'N.C.' })).toBeNull();
  });

  test('a tag opens its category', async () => {
    await renderSong({ topics: ['Christmas'] });
    await pressLabel('Christmas');
    expect(screen).toHavePathnameWithParams('/browse/songs?facet=christmas');
  });

  test('the heart saves a favorite', async () => {
    await renderSong();
    await pressLabel('Add to favorites');
    expect(screen.getByLabelText('Remove from favorites')).toBeOnTheScreen();
  });

  test('the display stays awake', async () => {
    activateKeepAwakeAsync.mockClear();
    await renderSong();
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['member', 0],
    ['editor', 1],
  ])('the menu of a %s has %i edit entries', async (role, expectedCount) => {
    await renderSong({}, { role });
    await pressLabel('More options');
    expect(screen.queryAllByText('Edit song')).toHaveLength(expectedCount);
  });

  test('a failed load can be retried', async () => {
    const prepare = ({ services }) =>
      jest
        .spyOn(services.api.catalog, 'getSong')
        .mockRejectedValueOnce(new ApiError(0, 'network', ''));
    await renderSong({}, { prepare });
    await pressLabel('Try again');
    expect(getChords()).toEqual(['G', 'Am', 'D/F#']);
  });
});

describe('transposing', () => {
  test('stops eleven semitones up', async () => {
    await renderSong();
    for (let pressCount = 0; pressCount < 12; pressCount += 1) await pressLabel('Transpose up');
    expect(screen.getByLabelText('Key F♯')).toBeOnTheScreen();
  });

  test('follows the flat preference', async () => {
    await renderSong({}, { preferences: { accidentalPref: 'flat' } });
    await pressLabel('Transpose down');
    expect(getChords()).toEqual(['Gb', 'Abm', 'Db/F']);
  });

  test('ignores a link whose key is not a key', async () => {
    await renderSong({}, { params: { key: 'H7' } });
    expect(getChords()).toEqual(['G', 'Am', 'D/F#']);
  });

  test('carries over to the presenter', async () => {
    await renderSong({}, { params: { key: 'A' } });
    await pressLabel('Present');
    expect(screen).toHavePathnameWithParams(`/present?song=${SONG.id}&key=A`);
  });
});

describe("the musician's tools", () => {
  test('with a capo, the guitar shows the shape and the piano the sounding chord', async () => {
    await renderSong({}, { params: { key: 'A' } });
    await pressLabel('Musician’s tools');
    await pressLabel('Easiest: capo 2, G shapes');
    await pressLabel('Close');
    fireEvent.press(screen.getByText('Am'));
    expect(await screen.findByLabelText('Guitar diagram: x02210')).toBeOnTheScreen();
    await pressLabel('Piano');
    expect(screen.getByLabelText('Piano keys: B, D, F♯')).toBeOnTheScreen();
  });

  test('the header names the capo that a song was written for', async () => {
    await renderSong({ capo: 5 });
    expect(await screen.findByText(/As written: capo 5, D shapes/)).toBeOnTheScreen();
  });

  test('the written capo is offered at the fret that keeps its shapes in the current key', async () => {
    await renderSong({ capo: 5 }, { params: { key: 'A' } });
    await pressLabel('Musician’s tools');
    await pressLabel('As written: capo 7, D shapes');
    await pressLabel('Close');
    expect(screen.getByText('Em')).toBeOnTheScreen();
  });

  test('each instrument decides for itself that it has no diagram', async () => {
    await renderSong({ body: '[C7#9b13]Wonder' });
    fireEvent.press(screen.getByText('C7#9b13'));
    expect(await screen.findByText('Diagram not available')).toBeOnTheScreen();
    await pressLabel('Piano');
    expect(screen.getByLabelText(/^Piano keys/)).toBeOnTheScreen();
  });

  test('Nashville numbers replace the chord names', async () => {
    await renderSong();
    await pressLabel('Musician’s tools');
    await pressLabel('Nashville numbers');
    await pressLabel('Close');
    expect(getChords()).toEqual(['1', '2m', '5/7']);
  });
});

describe('from a setlist', () => {
  const OTHER_SONG = { ...SONG, id: createId(2), title: 'Other', body: 'Other words' };
  const SETLIST = {
    id: createId(3),
    name: 'Sunday',
    items: [
      {
        id: createId(4),
        songId: SONG.id,
        keyOverride: 'A',
        note: 'Start softly',
        order: ['chorus', 'verse 1', 'chorus'],
      },
      { id: createId(5), songId: OTHER_SONG.id },
    ],
  };

  function renderSetlistItem({ id, songId }) {
    async function prepare({ database, services }) {
      const [otherSong] = addMemorySongs(database, [OTHER_SONG]);
      await services.api.userData.createSetlist(SETLIST);
      database.songs.set(otherSong.id, { ...otherSong, status: 'hidden' });
    }
    return renderSong(
      {},
      { role: 'member', params: { id: songId, setlist: SETLIST.id, item: id }, prepare },
    );
  }

  test("a song uses its item's key, order and note", async () => {
    await renderSetlistItem(SETLIST.items[0]);
    expect(await screen.findByText('Start softly')).toBeOnTheScreen();
    expect(getChords()).toEqual(['E/G#', 'A', 'Bm', 'E/G#']);
  });

  test('a hidden song still leads to its neighbour', async () => {
    await renderSetlistItem(SETLIST.items[1]);
    expect(await screen.findByText('This song isn’t available')).toBeOnTheScreen();
    await pressLabel('Previous song');
    expect(await screen.findByText('Rivers Clap')).toBeOnTheScreen();
  });
});
