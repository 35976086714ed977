import { screen } from '@testing-library/react-native';
import { Text } from '@/components/Text';
import { usePreferences } from '@/services/preferences/preferences-store';
import * as rootLayout from '../../../app/_layout';
import { renderRoutes } from '../../../test/native/render-screen';
import { pressButton, pressRole } from '../../../test/native/user-actions';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { NotFoundScreen } from './NotFoundScreen';
import { TabNavigator } from './TabNavigator';

const ROUTES = {
  _layout: rootLayout,
  '(tabs)/_layout': TabNavigator,
  '(tabs)/index': () => <Text>Home screen</Text>,
  '(tabs)/setlists': () => null,
  '(tabs)/library': () => null,
  '(tabs)/search': () => <Text>Linked screen</Text>,
  'song/[id]': () => <Text>Linked screen</Text>,
  welcome: WelcomeScreen,
  '+not-found': NotFoundScreen,
};
const FIRST_RUN = { preferences: { hasSeenWelcome: false } };

describe('the welcome screen', () => {
  test('can be skipped', async () => {
    await renderRoutes(ROUTES, '/', FIRST_RUN);
    await pressButton('Skip');
    expect(await screen.findByText('Home screen')).toBeOnTheScreen();
  });

  test('switches to the chosen interface language at once', async () => {
    await renderRoutes(ROUTES, '/', FIRST_RUN);
    await pressRole('radio', 'తెలుగు');
    expect(await screen.findByText('స్తుతికి స్వాగతం')).toBeOnTheScreen();
  });

  test('saves the chosen song languages', async () => {
    await renderRoutes(ROUTES, '/', FIRST_RUN);
    await pressButton('Continue');
    await pressRole('checkbox', 'Tamil');
    await pressRole('checkbox', 'Hindi');
    await pressButton('Start singing');
    expect(usePreferences.getState().songLanguages).toEqual(['ta', 'hi']);
  });

  test('saves the chosen lyric script', async () => {
    await renderRoutes(ROUTES, '/', FIRST_RUN);
    await pressButton('Continue');
    await pressRole('tab', 'Latin');
    expect(usePreferences.getState().lyricScript).toBe('latin');
  });

  test.each(['/song/1', '/search?q=praise'])('does not block the link %s', async (url) => {
    await renderRoutes(ROUTES, url, FIRST_RUN);
    expect(await screen.findByText('Linked screen')).toBeOnTheScreen();
  });
});

test.each(['Setlists', 'Library', 'Search'])('the %s tab opens its screen', async (name) => {
  await renderRoutes(ROUTES, '/');
  await pressRole('tab', name);
  expect(screen).toHavePathname(`/${name.toLowerCase()}`);
  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('an unknown URL offers the way to Home', async () => {
  await renderRoutes(ROUTES, '/nowhere');
  await pressButton('Go to Home');
  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
});

test('a screen that crashed can be retried', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function SongScreen() {
    if (isBroken) throw new Error('Render failed.');
    return <Text>Recovered</Text>;
  }
  await renderRoutes({ ...ROUTES, 'song/[id]': SongScreen }, '/song/1');
  await screen.findByText('Something went wrong');
  isBroken = false;
  await pressButton('Try again');
  expect(await screen.findByText(/Recovered|Home screen/)).toBeOnTheScreen();
  errorLog.mockRestore();
});
