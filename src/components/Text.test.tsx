import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/native/render-screen';
import { Text } from './Text';

test.each([
  ['Praise', 'Lora-Italic'],
  ['स्तुति', 'NotoSansDevanagari-Regular'],
  ['துதி', 'NotoSansTamil-Regular'],
])('an italic tagline sets %s in %s', async (text, fontFamily) => {
  await renderScreen(<Text variant="tagline">{text}</Text>);
  expect(screen.getByText(text)).toHaveStyle({ fontFamily });
});

test('a nested span takes the script and weight of its paragraph', async () => {
  await renderScreen(
    <Text variant="label">
      துதி <Text>12</Text>
    </Text>,
  );
  expect(screen.getByText('12')).toHaveStyle({ fontFamily: 'NotoSansTamil-SemiBold' });
});
