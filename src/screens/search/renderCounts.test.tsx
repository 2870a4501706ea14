import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildProvider, createFakeApi} from '../../../dev/fakeApi';
import {renderApp} from '../../testing/renderApp';
import * as subtitle from '../profile/useProviderSubtitle';

// Each render of a card calls this hook once.
const cardRender = jest.spyOn(subtitle, 'useProviderSubtitle');

async function renderResults(resultCount: number) {
  const providers = Array.from({length: resultCount}, (_, index) =>
    buildProvider({name: `Dr. ${index}`}),
  );
  const context = await renderApp({fakeApi: createFakeApi({providers})});
  await screen.findByText(`${resultCount} results`);
  cardRender.mockClear();
  return context;
}

test('a keystroke renders no card', async () => {
  await renderResults(20);

  fireEvent(screen.getByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), 'd');

  expect(cardRender).not.toHaveBeenCalled();
});

test('paging to 500 results renders no card of an earlier page again', async () => {
  await renderResults(500);
  const getList = () => screen.getByTestId('result-list');

  for (let loadedCount = 40; loadedCount <= 500; loadedCount += 20) {
    await act(async () => fireEvent(getList(), 'endReached'));
    await waitFor(() => expect(getList().props.data).toHaveLength(loadedCount));
  }

  const renderedNames = cardRender.mock.calls.map(([card]) =>
    'name' in card ? card.name : '',
  );
  expect(renderedNames).not.toContain('Dr. 0');
});
