import {Stack} from '@mui/material';
import type {PropsWithChildren, ReactElement} from 'react';

export default function FilterBar({children}: PropsWithChildren): ReactElement {
  return (
    <Stack
      role="search"
      direction="row"
      sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1.5, mb: 2}}>
      {children}
    </Stack>
  );
}
