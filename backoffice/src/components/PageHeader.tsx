import {Stack, Typography} from '@mui/material';
import type {PropsWithChildren, ReactElement} from 'react';

/** A page's title, with its filters and actions at the right. */
export default function PageHeader({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <Stack
      direction="row"
      sx={{
        alignItems: 'center',
        flexWrap: 'wrap',
        gap: 1.5,
        minHeight: 40,
        mb: 2,
      }}>
      <Typography variant="h1" sx={{flexGrow: 1}}>
        {title}
      </Typography>
      {children}
    </Stack>
  );
}
