/** Fills are the same in both themes. Text on a fill is `onFill`, or `onWarningFill` on `warningFill`. */
const fills = {
  primaryFill: '#1976d2',
  successFill: '#2e7d32',
  errorFill: '#d32f2f',
  warningFill: '#ff9800',
  neutralFill: '#757575',
  onFill: '#ffffff',
  onWarningFill: '#212121',
  selected: '#1976d220',
  scrim: '#00000080',
  /** Background of the camera and the image viewer. */
  mediaBackground: '#000000',
  /** Background of barcodes and product photos, which need white in both themes. */
  imageBackground: '#ffffff',
  onImageBackground: '#000000',
};

export const lightPalette = {
  ...fills,
  page: '#f5f5f5',
  card: '#ffffff',
  dialog: '#ffffff',
  input: '#f5f5f5',
  chip: '#f0f0f0',
  border: '#e0e0e0',
  text: '#333333',
  secondaryText: '#616161',
  link: '#1565c0',
  success: '#2e7d32',
  error: '#d32f2f',
  warning: '#bf360c',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...fills,
  page: '#121212',
  card: '#1e1e1e',
  dialog: '#2c2c2c',
  input: '#383838',
  chip: '#383838',
  border: '#383838',
  text: '#e0e0e0',
  secondaryText: '#bdbdbd',
  link: '#64b5f6',
  success: '#66bb6a',
  error: '#ef9a9a',
  warning: '#ff9800',
};
