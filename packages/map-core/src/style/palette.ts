import type { LandcoverClass } from '../tiles';
import type { ColorScheme } from './markerColors';

export interface RoadColors {
  motorway: string;
  main: string;
  street: string;
  pedestrian: string;
}

export interface MapPalette {
  land: string;
  landcover: Record<LandcoverClass, string>;
  water: string;
  pavement: string;
  building: string;
  buildingOutline: string;
  road: RoadColors;
  roadCasing: RoadColors;
  path: string;
  cycleway: string;
  rail: string;
  runway: string;
  ferry: string;
  boundary: string;
  halo: string;
  label: {
    locality: string;
    secondary: string;
    district: string;
    road: string;
    water: string;
    park: string;
    houseNumber: string;
  };
  route: string;
  routeCasing: string;
  alternativeRoute: string;
  alternativeRouteCasing: string;
}

const LIGHT_PALETTE: MapPalette = {
  land: '#F5F2EC',
  landcover: {
    residential: '#F3EFE8',
    commercial: '#F8EEE2',
    industrial: '#ECEAE8',
    airport: '#E8E9EE',
    farmland: '#EFF1DF',
    school: '#F2ECDA',
    hospital: '#F8E7E4',
    park: '#D3E8C8',
    cemetery: '#DAE6D2',
    grass: '#DFEED3',
    scrub: '#DCE9CE',
    forest: '#C8E2BD',
    wetland: '#D2E7DC',
    rock: '#E9E6E0',
    ice: '#F6FAFD',
    sand: '#F9EDC9',
    sport: '#C9E6CB',
    parking: '#EDEAE5',
  },
  water: '#B4D8EE',
  pavement: '#FAF8F4',
  building: '#E9E3D9',
  buildingOutline: '#DCD4C7',
  road: {
    motorway: '#FFDB9E',
    main: '#FFF0C7',
    street: '#FFFFFF',
    pedestrian: '#FCFAF7',
  },
  roadCasing: {
    motorway: '#E6B972',
    main: '#E8D19A',
    street: '#DFD8CC',
    pedestrian: '#E5DFD4',
  },
  path: '#CFC5B5',
  cycleway: '#93C1A4',
  rail: '#C2BFC2',
  runway: '#D5D7DF',
  ferry: '#86B6D6',
  boundary: '#B9A9B5',
  halo: '#FFFFFF',
  label: {
    locality: '#2B2926',
    secondary: '#6B645B',
    district: '#6F6558',
    road: '#57514A',
    water: '#255A80',
    park: '#356B3A',
    houseNumber: '#756C60',
  },
  route: '#2563EB',
  routeCasing: '#FFFFFF',
  alternativeRoute: '#AFC6F7',
  alternativeRouteCasing: '#6F94E3',
};

const DARK_PALETTE: MapPalette = {
  land: '#1A1E25',
  landcover: {
    residential: '#1B1F27',
    commercial: '#212129',
    industrial: '#1E2127',
    airport: '#1F232D',
    farmland: '#1C2322',
    school: '#212327',
    hospital: '#272028',
    park: '#1A3027',
    cemetery: '#1C2925',
    grass: '#1B2A24',
    scrub: '#1B2823',
    forest: '#182E24',
    wetland: '#192A2C',
    rock: '#21242A',
    ice: '#283039',
    sand: '#302E27',
    sport: '#1C342B',
    parking: '#1F232A',
  },
  water: '#142C48',
  pavement: '#242932',
  building: '#262B34',
  buildingOutline: '#2F3540',
  road: {
    motorway: '#6B6554',
    main: '#525B6B',
    street: '#39404C',
    pedestrian: '#2E343E',
  },
  roadCasing: {
    motorway: '#14171C',
    main: '#14171C',
    street: '#171A20',
    pedestrian: '#1A1E25',
  },
  path: '#414957',
  cycleway: '#3A5F4D',
  rail: '#474D59',
  runway: '#343A47',
  ferry: '#34587F',
  boundary: '#666179',
  halo: '#14171C',
  label: {
    locality: '#ECEEF2',
    secondary: '#A3AAB7',
    district: '#A0A7B5',
    road: '#C3C9D4',
    water: '#7FAAD6',
    park: '#86BD97',
    houseNumber: '#8A92A0',
  },
  route: '#5B9BFF',
  routeCasing: '#12305F',
  alternativeRoute: '#3B5482',
  alternativeRouteCasing: '#6584BD',
};

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** Colours of markers that look the same in both schemes. */
export const MARKER_WHITE = '#FFFFFF';
export const MARKER_BLUE = '#2563EB';
