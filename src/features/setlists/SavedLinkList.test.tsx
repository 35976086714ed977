import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '@/components/Button';
import { SnackbarHost } from '@/components/SnackbarHost';
import { useSavedLinks } from '@/services/links/useSavedLinks';
import { renderScreen } from '../../../test/native/render-screen';
import { SavedLinkList } from './SavedLinkList';

function LinkSaver({ names }) {
  const { saveLink } = useSavedLinks();
  function saveLinks() {
    for (const name of names) {
      saveLink(`token-${name}`, { name, ownerId: 'leader', serviceDate: null, items: [] });
      jest.advanceTimersByTime(1);
    }
  }
  return <Button label="Save links" onPress={saveLinks} />;
}

async function renderLinks(names) {
  await renderScreen(
    <>
      <LinkSaver names={names} />
      <SavedLinkList />
      <SnackbarHost />
    </>,
  );
  const button = await screen.findByLabelText('Save links');
  await act(async () => fireEvent.press(button));
}

test('the eleventh link replaces the oldest', async () => {
  await renderLinks(Array.from({ length: 11 }, (_, index) => `Week ${index + 1}`));
  expect(screen.getAllByText(/^Week/)).toHaveLength(10);
  expect(screen.queryByText('Week 1')).toBeNull();
});

test('removing a link can be undone', async () => {
  await renderLinks(['Easter']);
  fireEvent.press(screen.getByLabelText('Remove Easter from this device'));
  expect(screen.queryByText('Easter')).toBeNull();
  fireEvent.press(screen.getByText('Undo'));
  expect(screen.getByText('Easter')).toBeOnTheScreen();
});
