import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../testing/renderApp';
import {PagedList, type PagedQueryState} from './PagedList';
import {Text} from './Text';

const error = {code: 'internal_error', fieldErrors: []};
const items = [{id: 'First item'}];

async function renderList(
  state: Partial<PagedQueryState> & {currentData?: typeof items},
) {
  const query = {
    isFetching: false,
    hasNextPage: false,
    isFetchNextPageError: false,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...state,
  };
  const {user} = await renderComponent(
    <PagedList
      testID="list"
      query={query}
      items={state.currentData ?? []}
      empty={<Text>No items</Text>}
      renderItem={({item}) => <Text>{item.id}</Text>}
    />,
  );
  return {query, user};
}

const reachEnd = () => fireEvent(screen.getByTestId('list'), 'endReached');

test('shows a skeleton while the first page loads', async () => {
  await renderList({isFetching: true});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('shows the empty state for a loaded list with no items', async () => {
  await renderList({currentData: []});

  expect(screen.getByText('No items')).toBeOnTheScreen();
});

test('shows a failed first page as an error, not as empty', async () => {
  await renderList({error});

  expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText('No items')).toBeNull();
});

test('keeps its items when a refresh fails', async () => {
  await renderList({currentData: items, error});

  expect(screen.getByText('First item')).toBeOnTheScreen();
  expect(screen.getByText(/having a problem/)).toBeOnTheScreen();
});

test('loads the next page at its end', async () => {
  const {query} = await renderList({currentData: items, hasNextPage: true});

  reachEnd();

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

describe('after the next page fails', () => {
  const state = {
    currentData: items,
    hasNextPage: true,
    isFetchNextPageError: true,
    error,
  };

  test('scrolling does not repeat the request', async () => {
    const {query} = await renderList(state);

    reachEnd();

    expect(query.fetchNextPage).not.toHaveBeenCalled();
  });

  test('Try again loads that page', async () => {
    const {query, user} = await renderList(state);

    await user.press(screen.getByRole('button', {name: 'Try again'}));

    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });
});
