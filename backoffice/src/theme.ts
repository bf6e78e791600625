import {darkPalette, lightPalette, type Palette} from '@cartpenny/domain';
import {createTheme, type PaletteOptions} from '@mui/material';

function createPaletteOptions(palette: Palette): PaletteOptions {
  return {
    contrastThreshold: 4.5,
    tonalOffset: 0.1,
    primary: {main: palette.link},
    info: {main: palette.link},
    success: {main: palette.success},
    error: {main: palette.error},
    warning: {main: palette.warning},
    background: {default: palette.page, paper: palette.card},
    text: {primary: palette.text, secondary: palette.secondaryText},
    divider: palette.border,
  };
}

export const theme = createTheme({
  colorSchemes: {
    light: {palette: createPaletteOptions(lightPalette)},
    dark: {palette: createPaletteOptions(darkPalette)},
  },
  shape: {borderRadius: 8},
  typography: {
    fontFamily: 'Roboto, system-ui, sans-serif',
    h1: {fontSize: 22, fontWeight: 700},
    h2: {fontSize: 16, fontWeight: 700},
    button: {textTransform: 'none', fontWeight: 600},
  },
  components: {
    MuiAlert: {
      styleOverrides: {
        // A dark alert's background is nearly the page's.
        standard: props =>
          props.theme.applyStyles('dark', {
            border: `1px solid ${darkPalette.border}`,
          }),
      },
    },
    MuiAppBar: {
      styleOverrides: {
        root: {
          backgroundColor: lightPalette.primaryFill,
          color: lightPalette.onFill,
        },
      },
    },
    MuiButton: {defaultProps: {disableElevation: true}},
    MuiCard: {
      defaultProps: {variant: 'outlined'},
      styleOverrides: {root: {borderRadius: 10}},
    },
    MuiDialog: {
      styleOverrides: {
        paper: props =>
          props.theme.applyStyles('dark', {
            backgroundColor: darkPalette.dialog,
            backgroundImage: 'none',
          }),
      },
    },
    MuiDialogTitle: {styleOverrides: {root: {fontSize: 18, fontWeight: 700}}},
    MuiTableCell: {styleOverrides: {head: {fontWeight: 700}}},
    MuiTextField: {defaultProps: {size: 'small'}},
  },
});
