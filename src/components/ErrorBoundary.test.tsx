import {screen} from '@testing-library/react-native';
import {renderComponent} from '../testing/renderApp';
import {ErrorBoundary} from './ErrorBoundary';
import {Text} from './Text';

jest.spyOn(console, 'error').mockImplementation();
jest.spyOn(console, 'warn').mockImplementation();

function renderBrokenScreen() {
  let isBroken = true;
  function BrokenScreen() {
    if (isBroken) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  return renderComponent(
    <ErrorBoundary onReset={() => (isBroken = false)}>
      <BrokenScreen />
    </ErrorBoundary>,
  );
}

test('the emergency call works after a render error', async () => {
  const {user, controls} = await renderBrokenScreen();

  await user.press(screen.getByRole('button', {name: /Call 112/}));

  expect(controls.getState().openedUrls).toEqual(['tel:112']);
});

test('Try again renders the app again', async () => {
  const {user} = await renderBrokenScreen();

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
