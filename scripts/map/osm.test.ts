import path from 'node:path';

import type {Polygon} from 'geojson';

import borderGeometry from '../../server/internal/geocoding/data/border.json';
import type {TileSet} from '../../src/map/tileFormat';
import {buildGazetteer, type GazetteerEntry} from './gazetteer';
import {readOsmContent} from './osm';
import {createBorderShapes} from './outlines';
import {readMunicipalities} from './settlements';
import {buildTileSet} from './tiles';

const EXTRACT_FILE = path.join(__dirname, 'testdata/synthetic.osm.pbf');
const MUNICIPALITY_FILE = 'server/internal/geocoding/data/municipalities.csv';
const CENTRAL_PRISHTINA_TILE = '14/9155/6041';

const border: Polygon = {...borderGeometry, type: 'Polygon'};
let tileSet: TileSet;
let gazetteer: GazetteerEntry[];

beforeAll(async () => {
  const municipalities = await readMunicipalities(MUNICIPALITY_FILE);
  const {shapes, places} = await readOsmContent(
    EXTRACT_FILE,
    border,
    municipalities,
  );
  tileSet = buildTileSet(border, {
    shapes: [...createBorderShapes(border), ...shapes],
    places,
  });
  gazetteer = buildGazetteer(places);
});

function findEntries(name: string): GazetteerEntry[] {
  return gazetteer.filter(({names}) => names.includes(name));
}

describe('tiles from an OpenStreetMap extract', () => {
  test('reach street level', () => {
    expect(tileSet).toMatchObject({hasStreets: true, maxLevel: 14});
  });

  test('contain streets and main roads', () => {
    expect(tileSet.tiles[CENTRAL_PRISHTINA_TILE]?.paths).toMatchObject({
      street: expect.stringMatching(/^M/),
      highway: expect.stringMatching(/^M/),
    });
  });

  test('leave streets out at country level', () => {
    expect(tileSet.tiles['8/143/94']?.paths).not.toHaveProperty('street');
  });

  test('contain a lake joined from two ways, with its island', () => {
    const water = tileSet.tiles[CENTRAL_PRISHTINA_TILE]?.paths.water;

    expect(water?.match(/z/g)).toHaveLength(2);
  });

  test('label neighbourhoods', () => {
    expect(tileSet.tiles[CENTRAL_PRISHTINA_TILE]?.labels.neighbourhood).toEqual(
      [expect.objectContaining({sq: 'Lagjja e Blirëve'})],
    );
  });

  test('label a street upright whichever way it was drawn', () => {
    const angles = tileSet.tiles[CENTRAL_PRISHTINA_TILE]?.labels.street
      ?.filter(({sq}) => sq === 'Rruga e Luleve')
      .map(({angle = NaN}) => Math.abs(angle));

    expect(angles).toEqual([0, 0, 0]);
  });
});

describe('the gazetteer from an OpenStreetMap extract', () => {
  test('merges the ways of a street into one entry at its middle', () => {
    expect(findEntries('Cvetna ulica')).toEqual([
      {
        kind: 'street',
        names: ['Rruga e Luleve', 'Cvetna ulica'],
        municipality: 'Prishtinë',
        lat: 42.66,
        lng: 21.166,
      },
    ]);
  });

  test('keeps distant streets of one name apart', () => {
    const latitudes = findEntries('Rruga e Luleve').map(({lat}) => lat);

    expect(latitudes).toEqual([42.66, 42.722]);
  });

  test('splits a bilingual name', () => {
    expect(findEntries('Mollëkuqe')).toMatchObject([
      {kind: 'village', names: ['Mollëkuqe', 'Crvena Jabuka']},
    ]);
  });

  test('assigns a village by boundary although Podujevë is nearer', () => {
    expect(findEntries('Mollëkuqe')[0]?.municipality).toBe('Prishtinë');
  });

  test.each([
    ['a village abroad', 'Përtejkufiri'],
    ['a footpath', 'Shtegu i Liqenit'],
    ['the seat of a municipality', 'Prishtinë'],
  ])('takes no entry for %s', (_description, name) => {
    expect(findEntries(name)).toEqual([]);
  });
});
