import {Typography} from '@mui/material';
import type {PropsWithChildren, ReactNode} from 'react';

/** Renders nothing without content. */
export default function SecondaryText({
  children,
}: PropsWithChildren): ReactNode {
  return children ? (
    <Typography
      variant="body2"
      color="textSecondary"
      sx={{overflowWrap: 'anywhere'}}>
      {children}
    </Typography>
  ) : null;
}
