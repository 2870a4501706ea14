import {projectCoordinates} from './projection';
import {tileSet} from './tileSet';
import {findTileSource, getViewport, listVisibleTiles} from './viewport';

test('a view centered on a tile corner lists the four tiles around it', () => {
  const camera = {x: 571 / 1024, y: 377 / 1024, zoom: 10};

  const viewport = getViewport(camera, {width: 400, height: 400});

  expect(listVisibleTiles(viewport)).toEqual([
    {z: 10, x: 570, y: 376},
    {z: 10, x: 571, y: 376},
    {z: 10, x: 570, y: 377},
    {z: 10, x: 571, y: 377},
  ]);
});

test('a tile beyond the deepest level shows a quarter of its parent', () => {
  const z = tileSet.maxLevel;
  const point = projectCoordinates({lat: 42.6633, lng: 21.1622});
  const [x, y] = [Math.floor(point.x * 2 ** z), Math.floor(point.y * 2 ** z)];

  expect(findTileSource({z: z + 1, x: 2 * x + 1, y: 2 * y})).toMatchObject({
    address: {z, x, y},
    left: 2048,
    top: 0,
    extent: 2048,
  });
});

test('a tile abroad has no source', () => {
  expect(findTileSource({z: 10, x: 500, y: 300})).toBeUndefined();
});
