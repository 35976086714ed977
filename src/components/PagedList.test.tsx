import { useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/native/render-screen';
import { PagedList } from './PagedList';
import { getNextPageNumber } from './paging';
import { Text } from './Text';

const FIRST_PAGE = { items: ['Alpha', 'Beta'], total: 4, page: 1 };
const SECOND_PAGE = { items: ['Beta', 'Gamma'], total: 4, page: 2 };

function TitleList({ queryFn }) {
  const query = useInfiniteQuery({
    queryKey: ['titles'],
    queryFn,
    initialPageParam: 1,
    getNextPageParam: getNextPageNumber,
  });
  return (
    <PagedList
      query={query}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={null}
    />
  );
}

async function scrollToSecondPage(fetchSecondPage) {
  const queryFn = async ({ pageParam }) => (pageParam === 1 ? FIRST_PAGE : fetchSecondPage());
  await renderScreen(<TitleList queryFn={queryFn} />);
  fireEvent(await screen.findByText('Alpha'), 'endReached');
}

test('an item that moved to the next page is listed once', async () => {
  await scrollToSecondPage(async () => SECOND_PAGE);
  await screen.findByText('Gamma');
  expect(screen.getAllByText('Beta')).toHaveLength(1);
});

test('a page that failed can be retried', async () => {
  await scrollToSecondPage(
    jest.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue(SECOND_PAGE),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Gamma')).toBeOnTheScreen();
});
