export interface ColorScheme {
  main: string;
  dark: string;
  light: string;
  background: string;
}

export const COLOR_SCHEMES = {
  red: {
    main: '#e5483f',
    dark: '#b32d2a',
    light: '#f9c4bd',
    background: '#fde9e5',
  },
  orange: {
    main: '#f57f20',
    dark: '#b8540a',
    light: '#fdd5a8',
    background: '#fff0dc',
  },
  yellow: {
    main: '#f2b51d',
    dark: '#96650a',
    light: '#fbe6a2',
    background: '#fff7d9',
  },
  green: {
    main: '#4aa24f',
    dark: '#2a6f37',
    light: '#c4e5b8',
    background: '#e9f6e3',
  },
  teal: {
    main: '#1ba39c',
    dark: '#0d6f6d',
    light: '#b0e3dd',
    background: '#e0f5f2',
  },
  blue: {
    main: '#2f80dc',
    dark: '#1a529c',
    light: '#bbd9f8',
    background: '#e4f0fd',
  },
  purple: {
    main: '#8461c9',
    dark: '#583c99',
    light: '#d8cbf2',
    background: '#f0eafb',
  },
  pink: {
    main: '#ec6a9c',
    dark: '#b2386b',
    light: '#f9c9dc',
    background: '#fdeaf2',
  },
  brown: {
    main: '#96603c',
    dark: '#613a22',
    light: '#e6cdb3',
    background: '#f7ece0',
  },
  slate: {
    main: '#4d6270',
    dark: '#2c3a44',
    light: '#ccd8df',
    background: '#eaf0f3',
  },
} satisfies Record<string, ColorScheme>;
