import { createTextSchema } from '@stuti/core/text/text-schema';
import { screen } from '@testing-library/react-native';
import { number, object } from 'yup';
import { ApiError } from '@/services/api/api-error';
import { renderScreen } from '../../test/native/render-screen';
import { pressButton, typeText } from '../../test/native/user-actions';
import { Button } from './Button';
import { Text } from './Text';
import { TextField } from './TextField';
import { useValidatedForm } from './useValidatedForm';

const schema = object({ title: createTextSchema({ max: 8 }).required(), year: number().min(1500) });

function SongForm({ onSubmit = jest.fn() }) {
  const form = useValidatedForm({
    schema,
    initialValues: { title: 'Praise', year: '1900' },
    onSubmit,
  });
  return (
    <>
      <TextField label="Title" {...form.bindText('title')} />
      <TextField label="Year" {...form.bindText('year')} />
      <Text>{form.submitError}</Text>
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

async function submitValue(label, text) {
  await typeText(label, text);
  await pressButton('Save');
}

test.each([
  ['Title', '  ', 'This is required.'],
  ['Title', 'Hallelujah', 'Use at most 8 characters.'],
  ['Year', '99', 'Enter 1500 or more.'],
  ['Year', 'soon', 'Enter a whole number.'],
])('%s "%s" is refused with "%s"', async (label, text, message) => {
  const onSubmit = jest.fn();
  await renderScreen(<SongForm onSubmit={onSubmit} />);
  await submitValue(label, text);
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('errors are in the interface language', async () => {
  await renderScreen(<SongForm />, { preferences: { uiLanguage: 'ta' } });
  await submitValue('Title', '');
  expect(await screen.findByRole('alert')).toHaveTextContent('இதை நிரப்ப வேண்டும்.');
});

test('a failed submit is shown and keeps the typed text', async () => {
  await renderScreen(
    <SongForm onSubmit={() => Promise.reject(new ApiError(0, 'network', 'No response.'))} />,
  );
  await submitValue('Title', 'Amen');
  expect(await screen.findByText(/Couldn’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Amen');
});
