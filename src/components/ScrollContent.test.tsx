import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../testing/renderApp';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';
import {Text} from './Text';

const getKeyboardOffset = (): number =>
  screen.getByTestId('content').props.bottomOffset;

test('the focused field keeps clear of the footer as well as the keyboard', async () => {
  await renderComponent(
    <Screen footer={<Text>Save</Text>}>
      <ScrollContent testID="content" />
    </Screen>,
  );
  const offsetBeforeLayout = getKeyboardOffset();

  fireEvent(screen.getByText('Save'), 'layout', {
    nativeEvent: {layout: {height: 76}},
  });

  expect(getKeyboardOffset()).toBe(offsetBeforeLayout + 76);
});
