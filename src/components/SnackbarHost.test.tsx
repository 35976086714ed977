import { DURATIONS_MS } from '@stuti/tokens';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderScreen } from '../../test/native/render-screen';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { showSnackbar } from './snackbar-store';

test('undo runs its action and hides the snackbar', async () => {
  const onPress = jest.fn();
  await renderScreen(<Screen title="Favorites" />);
  act(() => showSnackbar('Removed', { label: 'Undo', onPress }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a second snackbar gets its own full duration', async () => {
  await renderScreen(<Screen title="Favorites" />);
  for (const message of ['First', 'Second']) {
    act(() => showSnackbar(message));
    act(() => jest.advanceTimersByTime(DURATIONS_MS.snackbar - 1));
  }
  expect(screen.getByText('Second')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Second')).toBeNull();
});

test('an open sheet renders the snackbar in place of the screen', async () => {
  await renderScreen(
    <Screen title="Song">
      <Sheet isOpen title="Share" onClose={jest.fn()} />
    </Screen>,
  );
  act(() => showSnackbar('Copied'));
  expect(within(screen.getByLabelText('Share')).getByText('Copied')).toBeOnTheScreen();
  expect(screen.getAllByText('Copied')).toHaveLength(1);
});
