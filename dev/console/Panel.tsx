import {Alert, Paper, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

interface PanelProps {
  title: string;
  action?: ReactNode;
  error?: Error | null;
  children: ReactNode;
}

export function Panel({
  title,
  action,
  error,
  children,
}: PanelProps): ReactElement {
  return (
    <Paper
      component="section"
      aria-label={title}
      variant="outlined"
      sx={{p: 2}}>
      <Stack useFlexGap spacing={1.5}>
        <Stack
          direction="row"
          sx={{alignItems: 'center', justifyContent: 'space-between'}}>
          <Typography component="h2" sx={{fontWeight: 700}}>
            {title}
          </Typography>
          {action}
        </Stack>
        {error && (
          <Alert severity="error">Control server: {error.message}</Alert>
        )}
        {children}
      </Stack>
    </Paper>
  );
}

export function Hint({children}: {children: ReactNode}): ReactElement {
  return (
    <Typography variant="body2" color="textSecondary">
      {children}
    </Typography>
  );
}
