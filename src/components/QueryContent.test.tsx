import {screen} from '@testing-library/react-native';
import {renderComponent} from '../testing/renderApp';
import {QueryContent, type QueryState} from './QueryContent';
import {Text} from './Text';

async function renderQuery(
  state: Partial<QueryState<string>>,
  {isOnline} = {isOnline: true},
) {
  const query = {isFetching: false, refetch: jest.fn(), ...state};
  const {user} = await renderComponent(
    <QueryContent query={query}>{data => <Text>{data}</Text>}</QueryContent>,
    {device: {isOnline}},
  );
  return {query, user};
}

test('Try again repeats a failed query', async () => {
  const {query, user} = await renderQuery({
    error: {code: 'unavailable', fieldErrors: []},
  });

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('marks its content as stale while offline', async () => {
  await renderQuery({currentData: 'Booking'}, {isOnline: false});

  expect(screen.getByText('Booking')).toBeOnTheScreen();
  expect(screen.getByText('This may be out of date.')).toBeOnTheScreen();
});

test('hides content that the server no longer has', async () => {
  await renderQuery({
    currentData: 'Booking',
    error: {code: 'not_found', fieldErrors: []},
  });

  expect(screen.queryByText('Booking')).toBeNull();
  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});
