import {darkPalette, lightPalette, type Palette} from '@cartpenny/domain';
import {
  createTheme,
  CssBaseline,
  ThemeProvider,
  type PaletteOptions,
} from '@mui/material';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {DevConsole} from './DevConsole';

function createColorScheme({link, page, card}: Palette): {
  palette: PaletteOptions;
} {
  return {
    palette: {primary: {main: link}, background: {default: page, paper: card}},
  };
}

const theme = createTheme({
  colorSchemes: {
    light: createColorScheme(lightPalette),
    dark: createColorScheme(darkPalette),
  },
  shape: {borderRadius: 10},
  typography: {
    fontFamily: 'system-ui, Roboto, sans-serif',
    fontSize: 13,
    button: {textTransform: 'none'},
  },
  components: {
    MuiButton: {
      defaultProps: {
        size: 'small',
        variant: 'outlined',
        disableElevation: true,
      },
    },
    MuiTextField: {defaultProps: {size: 'small', fullWidth: true}},
  },
});

export function startConsole(rootElement: HTMLElement): void {
  // The control server is on the loopback interface, so it works without a network.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });
  createRoot(rootElement).render(
    <QueryClientProvider client={queryClient}>
      <ThemeProvider theme={theme} noSsr>
        <CssBaseline />
        <DevConsole />
      </ThemeProvider>
    </QueryClientProvider>,
  );
}
