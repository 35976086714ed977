import { screen } from 'expo-router/testing-library';
import { renderScreen } from '../../../test/native/render-screen';
import { CategoriesScreen } from './CategoriesScreen';

test('every kind of category has a section', async () => {
  await renderScreen(<CategoriesScreen />);

  for (const title of [
    'Occasion',
    'Theme',
    'Mood',
    'Genre',
    'Key',
    'Time signature',
    'Hymn books',
  ]) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

test('facet names are in the interface language', async () => {
  await renderScreen(<CategoriesScreen />, { preferences: { uiLanguage: 'mr' } });

  expect(await screen.findByText(/^नाताळ ·/)).toBeOnTheScreen();
});
