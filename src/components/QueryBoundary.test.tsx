import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@/services/api/api-error';
import { renderScreen } from '../../test/native/render-screen';
import { QueryBoundary } from './QueryBoundary';
import { Text } from './Text';

const error = new ApiError(0, 'network', 'No response.');

function renderQuery(query, options) {
  return renderScreen(
    <QueryBoundary query={query} isEmpty={(title) => !title} empty={<Text>No songs</Text>}>
      {(title) => <Text>{title}</Text>}
    </QueryBoundary>,
    options,
  );
}

test('a pending load shows a skeleton', async () => {
  await renderQuery({});
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('empty data shows the empty state', async () => {
  await renderQuery({ data: '' });
  expect(screen.getByText('No songs')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const refetch = jest.fn();
  await renderQuery({ error, refetch });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a failed refresh keeps the loaded data', async () => {
  await renderQuery({ error, data: 'Praise' });
  expect(screen.getByText('Praise')).toBeOnTheScreen();
});

test('a load that fails offline says so', async () => {
  await renderQuery({ error }, { prepare: () => onlineManager.setOnline(false) });
  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});
