import type {Geometry} from 'geojson';

import type {LabelKind, Layer} from '../../src/map/tileFormat';

export type LngLat = [lng: number, lat: number];

export type Shape = {layer: Layer; geometry: Geometry};

/** A named point: a label on the map and an entry of the gazetteer. */
export type Place = {
  kind: LabelKind;
  nameSq: string;
  nameEn: string;
  /** Every spelling that the geocoder accepts. */
  names: string[];
  /** `nameSq` of the municipality that contains the place. */
  municipality: string;
  position: LngLat;
  /** Clockwise direction of a street at `position`, in degrees from east. */
  angle?: number;
};

export type MapContent = {shapes: Shape[]; places: Place[]};
