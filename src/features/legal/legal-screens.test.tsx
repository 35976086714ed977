import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/native/render-screen';
import { CreditsScreen } from './CreditsScreen';
import { PrivacyScreen } from './PrivacyScreen';

test('the credits say that samples and translations are model-written', async () => {
  await renderScreen(<CreditsScreen />);
  expect(screen.getByText(/written by an AI language model/)).toBeOnTheScreen();
});

test('back leads to the Library when the screen was opened by a link', async () => {
  await renderScreen(<CreditsScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen).toHavePathname('/library');
});

test('the privacy policy leads to the data controls', async () => {
  await renderScreen(<PrivacyScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Manage my data' }));
  expect(screen).toHavePathname('/account');
});
