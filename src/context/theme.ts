import {darkPalette, lightPalette, type Palette} from '@cartpenny/domain';
import {
  createTheme,
  useTheme,
  type CreateThemeOptions,
  type ThemeMode,
} from '@rneui/themed';

declare module '@rneui/themed' {
  export interface Colors extends Omit<
    Palette,
    'success' | 'error' | 'warning'
  > {}
}

export const MIN_TOUCH_SIZE = 48;
/** The largest font scale of text in fixed columns, whose values are also available at full scale. */
export const MAX_COLUMN_TEXT_SCALE = 1.2;
export const MAX_HEADER_TEXT_SCALE = 1.3;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

function createAppTheme(mode: ThemeMode, palette: Palette): CreateThemeOptions {
  // The kit's components read these names: `white` is a surface and `black` is text, in either mode.
  const colors = {
    ...palette,
    primary: palette.primaryFill,
    secondary: palette.primaryFill,
    background: palette.card,
    white: palette.card,
    black: palette.text,
    grey3: palette.secondaryText,
    grey5: palette.border,
    divider: palette.border,
    disabled: palette.border,
  };
  return createTheme({
    mode,
    lightColors: colors,
    darkColors: colors,
    components: {
      Card: {
        containerStyle: {
          margin: 0,
          borderRadius: 10,
          elevation: 0,
          shadowOpacity: 0,
        },
        wrapperStyle: {gap: 12},
      },
      Divider: {width: 1, color: palette.border},
    },
  });
}

export const APP_THEMES = {
  light: createAppTheme('light', lightPalette),
  dark: createAppTheme('dark', darkPalette),
};

export function usePalette(): Palette {
  return useTheme().theme.colors;
}
