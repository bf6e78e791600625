import {Alert, Snackbar} from '@mui/material';
import type {ReactElement} from 'react';
import {useToastStore} from '../toast';

const TOAST_DURATION_MS = 6000;

function dismissToast(): void {
  useToastStore.setState({toast: null});
}

export default function ToastHost(): ReactElement | null {
  const toast = useToastStore(state => state.toast);
  return (
    toast && (
      <Snackbar
        key={toast.message}
        open
        autoHideDuration={TOAST_DURATION_MS}
        onClose={dismissToast}>
        <Alert
          variant="filled"
          severity={toast.severity}
          onClose={dismissToast}>
          {toast.message}
        </Alert>
      </Snackbar>
    )
  );
}
