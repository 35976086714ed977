import { execFileSync } from 'node:child_process';
import { THEMES } from '@stuti/tokens';
import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform, processColor, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ThemeSheet } from '@/components/ThemeSheet';
import { renderScreen } from '../../test/native/render-screen';

// Other tests ignore class names. These compile the stylesheet as the phone build does.
const stylesheet = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(stylesheet, { inlineRem: 16 });
});

function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

test('a chosen theme reaches the class names inside a sheet', async () => {
  await renderScreen(<ThemeSheet isOpen onClose={jest.fn()} />);
  fireEvent.press(screen.getByRole('radio', { name: 'Midnight' }));
  const { color } = getStyle(screen.getByText('Theme'));
  expect(processColor(color)).toBe(processColor(THEMES.midnight.colors.ink));
});

test('a screen fills the window', async () => {
  await renderScreen(<Screen title="Library" />);
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  expect(frame).toHaveStyle({ flexGrow: 1 });
});

test('Indic text has taller lines', async () => {
  await renderScreen(
    <>
      <Text>Praise</Text>
      <Text>స్తుతి</Text>
    </>,
  );
  expect(screen.getByText('Praise')).toHaveStyle({ fontSize: 16, lineHeight: 24 });
  expect(screen.getByText('స్తుతి')).toHaveStyle({ fontSize: 16, lineHeight: 27 });
});

test('an eyebrow spaces out Latin letters only', async () => {
  await renderScreen(
    <>
      <Text variant="eyebrow">Praise</Text>
      <Text variant="eyebrow">स्तुति</Text>
    </>,
  );
  expect(getStyle(screen.getByText('Praise')).letterSpacing).toBe(1);
  expect(getStyle(screen.getByText('स्तुति')).letterSpacing).toBeUndefined();
});

test('a button is at least 48 dp high', async () => {
  await renderScreen(<Button label="Sing" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveStyle({ minHeight: 48 });
});

test('a button dims while it is pressed', async () => {
  await renderScreen(<Button label="Sing" onPress={jest.fn()} />);
  fireEvent(screen.getByRole('button'), 'pressIn');
  expect(getStyle(screen.getByRole('button')).opacity).toBeCloseTo(0.7);
});
