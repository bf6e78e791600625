import {Stack, Typography, type SvgIconProps} from '@mui/material';
import type {ComponentType, ReactElement} from 'react';

interface EmptyStateProps {
  Icon: ComponentType<SvgIconProps>;
  title: string;
  message: string;
}

export default function EmptyState({
  Icon,
  title,
  message,
}: EmptyStateProps): ReactElement {
  return (
    <Stack spacing={1} sx={{alignItems: 'center', p: 8, textAlign: 'center'}}>
      <Icon sx={{fontSize: 48, color: 'text.secondary'}} />
      <Typography variant="h2">{title}</Typography>
      <Typography color="textSecondary">{message}</Typography>
    </Stack>
  );
}
