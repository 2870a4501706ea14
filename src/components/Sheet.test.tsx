import {act} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {renderComponent} from '../testing/renderApp';
import {Sheet} from './Sheet';
import {Text} from './Text';

async function renderSheet() {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet isOpen title="Filters" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
  return {onClose};
}

async function dragHeader(translationY: number, velocityY: number) {
  await act(async () => {
    const gesture = createGestureController('sheet-drag');
    gesture.begin();
    gesture.activate();
    gesture.update({translationY});
    gesture.end({velocityY});
  });
}

test('a long drag of the header closes it', async () => {
  const {onClose} = await renderSheet();

  await dragHeader(120, 0);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a fling of the header closes it', async () => {
  const {onClose} = await renderSheet();

  await dragHeader(20, 1500);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a short, slow drag leaves it open', async () => {
  const {onClose} = await renderSheet();

  await dragHeader(20, 0);

  expect(onClose).not.toHaveBeenCalled();
});
