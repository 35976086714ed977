import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/native/render-screen';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'hi', label: 'Hindi' },
  { value: 'ta', label: 'Tamil' },
];

test('choosing an option reports it and closes the list', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <SelectField label="Language" options={OPTIONS} value="hi" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Language: Hindi' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Tamil' }));
  expect(onChange).toHaveBeenCalledWith('ta');
  expect(screen.queryByRole('radio')).toBeNull();
});
