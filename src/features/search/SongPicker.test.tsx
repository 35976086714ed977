import { fireEvent, screen } from 'expo-router/testing-library';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { renderScreen } from '../../../test/native/render-screen';
import { SongPicker } from './SongPicker';

test('a tap hands the song to the caller instead of opening it', async () => {
  const [{ id, title }] = SAMPLE_SONGS;
  const onPick = jest.fn();
  await renderScreen(<SongPicker isOpen onClose={jest.fn()} onPick={onPick} />);
  fireEvent.changeText(screen.getByLabelText('Search songs'), title);
  fireEvent.press(await screen.findByText(title));

  expect(onPick).toHaveBeenCalledWith(expect.objectContaining({ id }));
  expect(screen).toHavePathname('/screen-under-test');
});
