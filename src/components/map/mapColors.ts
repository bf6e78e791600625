const lightColors = {
  water: '#b3d7f2',
  land: '#e2eedb',
  urban: '#f6f3ec',
  county: '#d3d0c8',
  state: '#b0aab6',
  country: '#8d8794',
  townLabel: '#3c4043',
  areaLabel: '#62666b',
  waterLabel: '#24598a',
};

export type MapColors = typeof lightColors;

export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: lightColors,
  dark: {
    water: '#10263a',
    land: '#202a26',
    urban: '#2d3033',
    county: '#44484d',
    state: '#5f646c',
    country: '#80868f',
    townLabel: '#dadce0',
    areaLabel: '#a4a9af',
    waterLabel: '#7fb2dd',
  },
};
