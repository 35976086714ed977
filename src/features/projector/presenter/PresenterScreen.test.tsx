import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { SAMPLE_SONGS } from '../../../../dev/samples/sample-songs';
import { renderScreen } from '../../../../test/native/render-screen';
import { advanceTime, pressLabel, RESPONSE_DELAY_MS } from '../../../../test/native/user-actions';
import { ResumePresentationBanner } from '../ResumePresentationBanner';
import { PresenterScreen } from './PresenterScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

const renderPresenter = (options = {}) =>
  renderScreen(<PresenterScreen />, { params: { song: SAMPLE_SONGS[0].id }, ...options });

describe('PresenterScreen', () => {
  test('lets a guest present, and offers sign-in for a code', async () => {
    await renderPresenter();
    await pressLabel('Next slide');
    expect(screen.getByText('Now · Verse 1 (2/2)')).toBeOnTheScreen();
    expect(screen.getByText('Next · Chorus')).toBeOnTheScreen();
    expect(screen.getByText('Sign in for a session code')).toBeOnTheScreen();
  });

  test("copies a member's session code", async () => {
    await renderPresenter({ role: 'member' });
    await pressLabel('Copy code');
    await screen.findByText('Copied to the clipboard');
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^[2-9A-Z]{6}$/));
  });

  test('holds the phone in landscape only during full screen', async () => {
    await renderPresenter();
    await pressLabel('Full screen');
    expect(await screen.findByTestId('slide-lyrics')).toHaveTextContent(/Shepherd of/);
    expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
    await pressLabel('Exit full screen');
    expect(unlockAsync).toHaveBeenCalled();
  });

  test('resumes a live session on the same slide after the leader has left the screen', async () => {
    await renderPresenter({
      role: 'member',
      routes: { index: ResumePresentationBanner, present: PresenterScreen },
    });
    await screen.findByText('Live');
    await pressLabel('Chorus');
    act(() => router.replace('/'));
    await pressLabel('Resume');
    expect(await screen.findByText('Now · Chorus')).toBeOnTheScreen();
  });

  test('has nothing to resume after the presentation is ended', async () => {
    await renderPresenter({ role: 'member', routes: { index: ResumePresentationBanner } });
    await screen.findByText('Live');
    await pressLabel('End presentation');
    await pressLabel('End');
    await waitFor(() => expect(screen).toHavePathname('/'));
    await advanceTime(RESPONSE_DELAY_MS);
    expect(screen.queryByLabelText('Resume')).toBeNull();
  });

  test('says when the song has left the songbook', async () => {
    await renderPresenter({ prepare: ({ database }) => database.songs.delete(SAMPLE_SONGS[0].id) });
    expect(await screen.findByText(/no longer in the songbook/)).toBeOnTheScreen();
  });

  test('has nothing to present for an unknown setlist', async () => {
    await renderPresenter({ params: { setlist: 'unknown' } });
    expect(await screen.findByText('Nothing to present')).toBeOnTheScreen();
  });
});
