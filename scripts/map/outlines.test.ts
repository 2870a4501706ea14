import {decodeEchartsRing} from './outlines';

test('decodeEchartsRing adds each delta to the offset and closes the ring', () => {
  // '@' is 0, 'D' is +2 and 'C' is -2.
  expect(decodeEchartsRing('@@D@@C', [1024, 2048])).toEqual([
    [1, 2],
    [1026 / 1024, 2],
    [1026 / 1024, 2046 / 1024],
    [1, 2],
  ]);
});
