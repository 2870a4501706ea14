import {fireEvent, screen} from '@testing-library/react-native';

export const TEST_MAP_SIZE = {width: 390, height: 520};

/** Jest computes no layout, and a map draws nothing before its first one. */
export async function layOutMap(): Promise<void> {
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, ...TEST_MAP_SIZE}},
  });
}
