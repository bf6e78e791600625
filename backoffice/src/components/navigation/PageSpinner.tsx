import {CircularProgress} from '@mui/material';
import type {ReactElement} from 'react';

export default function PageSpinner(): ReactElement {
  return (
    <CircularProgress
      aria-label="Loading"
      sx={{display: 'block', mx: 'auto', my: 8}}
    />
  );
}
