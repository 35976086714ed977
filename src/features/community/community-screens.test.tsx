import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ApiError } from '@/services/api/api-error';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { createMemorySetlist, findMemorySetlist } from '../../../dev/stand-ins/memory-user-data';
import { findOrCreateMemoryUser } from '../../../dev/stand-ins/memory-users';
import { seedMemoryAccounts } from '../../../dev/stand-ins/seed-memory-accounts';
import { renderScreen } from '../../../test/native/render-screen';
import { CommunityScreen } from './CommunityScreen';
import { CommunitySetlistScreen } from './CommunitySetlistScreen';
import { FeaturedSetlists } from './FeaturedSetlists';
import { LinkedSetlistScreen } from './LinkedSetlistScreen';
import { ShareSetlistSheet } from './ShareSetlistSheet';

const [FIRST_SONG, SECOND_SONG] = SAMPLE_SONGS;
const SETLIST = {
  id: '0b6f6a3e-2f0c-4d5e-8a57-3c1d9e7b4f10',
  name: 'Sunday',
  notes: 'Arrive at eight',
  visibility: 'public',
  items: [
    { songId: FIRST_SONG.id, keyOverride: 'Bb', note: 'Slowly', order: [] },
    { songId: SECOND_SONG.id, keyOverride: null, note: '', order: [] },
  ],
};

function seedCommunity({ database }) {
  seedMemoryAccounts(database);
}

describe('list', () => {
  test('a language chip filters the setlists', async () => {
    await renderScreen(<CommunityScreen />, { prepare: seedCommunity });
    await screen.findByText('Carols in six languages');
    fireEvent.press(screen.getByLabelText('Tamil'));
    await waitFor(() => expect(screen.queryByText('Carols in six languages')).toBeNull());
    expect(await screen.findByText('Priya Selvam')).toBeOnTheScreen();
  });

  test('an empty community says how to add a setlist', async () => {
    await renderScreen(<CommunityScreen />);
    expect(await screen.findByText(/Make one of your setlists public/)).toBeOnTheScreen();
  });

  test('the featured setlists start with the most copied', async () => {
    await renderScreen(<FeaturedSetlists />, { prepare: seedCommunity });
    expect((await screen.findAllByText(/\d cop/))[0]).toHaveTextContent('4 copies');
  });
});

describe('detail', () => {
  function renderDetail() {
    return renderScreen(<CommunitySetlistScreen />, {
      role: 'member',
      params: { id: SETLIST.id },
      prepare: ({ database }) =>
        createMemorySetlist(
          database,
          findOrCreateMemoryUser(database, 'ravi@stuti.test').id,
          SETLIST,
        ),
    });
  }

  test('a song opens as an item of the setlist', async () => {
    const { database } = await renderDetail();
    const [item] = findMemorySetlist(database, SETLIST.id).items;
    fireEvent.press(await screen.findByText(FIRST_SONG.title));
    expect(screen).toHavePathnameWithParams(
      `/song/${FIRST_SONG.id}?community=${SETLIST.id}&item=${item.id}`,
    );
  });

  test('pressing Copy again after a lost response makes one copy', async () => {
    const { database, services } = await renderDetail();
    const { copySetlist } = services.api.community;
    jest
      .spyOn(services.api.community, 'copySetlist')
      .mockImplementationOnce(async (setlistId, copyId) => {
        await copySetlist(setlistId, copyId);
        throw new ApiError(0, 'network', 'The reply was lost.');
      });
    fireEvent.press(await screen.findByText('Copy to my setlists'));
    await screen.findByText(/Couldn’t reach the server/);
    fireEvent.press(
      await screen.findByRole('button', { name: 'Copy to my setlists', disabled: false }),
    );
    await waitFor(() => expect(screen.getPathname()).toMatch(/^\/setlist\//));
    expect(findMemorySetlist(database, SETLIST.id).copyCount).toBe(1);
  });

  test('a member reports a setlist', async () => {
    const { database } = await renderDetail();
    fireEvent.press(await screen.findByLabelText('Report this setlist'));
    fireEvent.press(await screen.findByText('Report'));
    await screen.findByText('Thank you. Your report was sent.');
    expect(findMemorySetlist(database, SETLIST.id).reportCount).toBe(1);
  });
});

describe('sharing', () => {
  async function shareAsText(setlist) {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderScreen(<ShareSetlistSheet setlist={setlist} isOpen onClose={jest.fn()} />, {
      role: 'member',
    });
    await screen.findByText(new RegExp(SECOND_SONG.title));
    fireEvent.press(screen.getByText('Share as text'));
    return share.mock.lastCall[0].message;
  }

  test('the text lists the songs and keys, without private notes', async () => {
    expect(await shareAsText(SETLIST)).toBe(
      `Sunday\n\n1. ${FIRST_SONG.title} (B♭)\n2. ${SECOND_SONG.title} (D)`,
    );
  });

  test('the text includes notes that the owner shares', async () => {
    expect(await shareAsText({ ...SETLIST, sharesNotes: true })).toMatch(
      /Slowly.*Arrive at eight/s,
    );
  });

  test('an unknown private link says to ask for a new one', async () => {
    await renderScreen(<LinkedSetlistScreen />, { params: { token: 'revoked' } });
    expect(await screen.findByText(/This link no longer works/)).toBeOnTheScreen();
  });
});
