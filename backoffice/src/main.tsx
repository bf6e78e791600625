import './configureZod';
import {CssBaseline, ThemeProvider} from '@mui/material';
import {QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {BrowserRouter} from 'react-router';
import App from './App';
import ToastHost from './components/ToastHost';
import {queryClient} from './queryClient';
import {theme} from './theme';

createRoot(document.getElementById('root')!).render(
  <ThemeProvider theme={theme} noSsr>
    <CssBaseline enableColorScheme />
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename="/backoffice">
        <App />
      </BrowserRouter>
    </QueryClientProvider>
    <ToastHost />
  </ThemeProvider>,
);
