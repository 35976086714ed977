import { act, fireEvent, screen } from 'expo-router/testing-library';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { startTestHost } from '../../../test/native/projector-host';
import { renderScreen } from '../../../test/native/render-screen';
import { BandScreen } from './band/BandScreen';
import { DisplayScreen } from './display/DisplayScreen';
import { SecondWindowScreen } from './display/SecondWindowScreen';
import { JoinScreen } from './JoinScreen';

const ROUTES = { 'display/[code]': DisplayScreen, 'band/[code]': BandScreen };

function submitCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Session code'), code);
  fireEvent.press(screen.getByLabelText('Join'));
}

async function joinNewSession(viewLabel: string) {
  const { services } = await renderScreen(<JoinScreen />, { role: 'member', routes: ROUTES });
  const host = await startTestHost(services.realtime, { songId: SAMPLE_SONGS[0].id, key: 'A' });
  await act(async () => fireEvent.press(screen.getByLabelText(viewLabel)));
  submitCode(host.code);
  return host;
}

describe('JoinScreen', () => {
  test('explains what a code looks like', async () => {
    await renderScreen(<JoinScreen />);
    submitCode('ABC10O');
    expect(await screen.findByText(/never 0, 1, I or O/)).toBeOnTheScreen();
  });
});

describe('DisplayScreen', () => {
  test("follows the host's section, with no chords", async () => {
    const host = await joinNewSession('Lyrics');
    await screen.findByTestId('slide-lyrics');
    await act(() => host.sendState({ sectionIndex: 1 }));
    expect(screen.getByTestId('slide-lyrics')).toHaveTextContent(/^I have all I need in You/);
  });

  test('says when a code is unknown', async () => {
    await renderScreen(<DisplayScreen />, { params: { code: 'ZZZZZZ' } });
    expect(await screen.findByText('No presentation with this code')).toBeOnTheScreen();
  });
});

describe('BandScreen', () => {
  test("shows chords in the set's key", async () => {
    await joinNewSession('Band view');
    expect(await screen.findByLabelText('Current section')).toHaveTextContent(/E\/G#/);
  });
});

describe('SecondWindowScreen', () => {
  test('leads to the join screen on a phone, which has no second window', async () => {
    await renderScreen(<SecondWindowScreen />);
    expect(screen).toHavePathname('/join');
  });
});
