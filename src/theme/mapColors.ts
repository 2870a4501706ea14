import {useTheme} from './useTheme';

const lightMapColors = {
  land: '#F4F5EE',
  abroad: '#DFE6E9',
  urban: '#E7E3D6',
  water: '#A9D6EA',
  nationalBorder: '#8FB0B7',
  municipalBorder: '#C5CCC8',
  railway: '#B9BEC2',
  street: '#FFFFFF',
  streetCasing: '#D5D6CE',
  road: '#FFFDF5',
  roadCasing: '#E3D3A8',
  highway: '#FFF3CF',
  highwayCasing: '#EDC26B',
  label: '#37474F',
  minorLabel: '#55616A',
  captionBackground: 'rgba(244, 245, 238, 0.75)',
  pin: '#007B8E',
  selectedPin: '#00505D',
  onSelectedPin: '#FFFFFF',
  pinHalo: 'rgba(0, 123, 142, 0.22)',
  onPin: '#FFFFFF',
  userPosition: '#1A66D9',
  userPositionHalo: 'rgba(26, 102, 217, 0.18)',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#222A33',
  abroad: '#151A21',
  urban: '#2D3540',
  water: '#25506A',
  nationalBorder: '#557680',
  municipalBorder: '#414C58',
  railway: '#505A66',
  street: '#424C59',
  streetCasing: '#222A33',
  road: '#525A63',
  roadCasing: '#222A33',
  highway: '#80724F',
  highwayCasing: '#222A33',
  label: '#E1E6EA',
  minorLabel: '#B8C0C8',
  captionBackground: 'rgba(34, 42, 51, 0.75)',
  pin: '#007B8E',
  selectedPin: '#66D9E8',
  onSelectedPin: '#10343B',
  pinHalo: 'rgba(102, 217, 232, 0.24)',
  onPin: '#FFFFFF',
  userPosition: '#5B9BFF',
  userPositionHalo: 'rgba(91, 155, 255, 0.24)',
};

export function useMapColors(): MapColors {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}
