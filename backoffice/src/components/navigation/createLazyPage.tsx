import {Alert, Button} from '@mui/material';
import {lazy, type ComponentType, type ReactElement} from 'react';

function PageLoadFailure(): ReactElement {
  return (
    <Alert
      severity="error"
      action={
        <Button color="inherit" onClick={() => window.location.reload()}>
          Reload
        </Button>
      }>
      This page couldn't be loaded. Check your connection and reload.
    </Alert>
  );
}

/** Downloads a page when it first shows. That fails offline, and after a deployment has replaced the assets. */
export function createLazyPage(
  importPage: () => Promise<{default: ComponentType}>,
): ComponentType {
  return lazy(() => importPage().catch(() => ({default: PageLoadFailure})));
}
