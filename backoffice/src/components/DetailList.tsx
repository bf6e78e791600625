import {Box, Typography} from '@mui/material';
import {Fragment, type ReactElement, type ReactNode} from 'react';

/** Labels and their values in two columns. A label with no value is left out. */
export default function DetailList({
  valuesByLabel,
}: {
  valuesByLabel: Record<string, ReactNode>;
}): ReactElement {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'auto 1fr',
        gap: '8px 16px',
        m: 0,
      }}>
      {Object.entries(valuesByLabel)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Fragment key={label}>
            <Typography component="dt" variant="body2" color="textSecondary">
              {label}
            </Typography>
            <Typography
              component="dd"
              variant="body2"
              sx={{overflowWrap: 'anywhere'}}>
              {value}
            </Typography>
          </Fragment>
        ))}
    </Box>
  );
}
