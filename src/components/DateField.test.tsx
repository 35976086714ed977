import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../test/native/render-screen';
import { DateField } from './DateField';

async function renderField() {
  const onChange = jest.fn();
  await renderScreen(<DateField label="Service date" value="2027-01-10" onChange={onChange} />);
  return onChange;
}

/** Returns the props of the platform's picker. */
function openPicker() {
  fireEvent.press(screen.getByRole('button', { name: /Service date/ }));
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker opens on the stored day in local time', async () => {
  await renderField();
  expect(openPicker().value).toEqual(new Date(2027, 0, 10));
});

test('a picked day is reported as a plain date', async () => {
  const onChange = await renderField();
  const picker = openPicker();
  act(() => picker.onValueChange({}, new Date(2027, 0, 17, 23, 59)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith('2027-01-17');
});

test('the date can be cleared', async () => {
  const onChange = await renderField();
  fireEvent.press(screen.getByRole('button', { name: 'Clear the date' }));
  expect(onChange).toHaveBeenCalledWith(null);
});
