import {Box, Card, Typography} from '@mui/material';
import {Fragment, type ReactElement} from 'react';

interface FigureCardProps {
  title: string;
  value: string;
  details: [label: string, value: string | number][];
}

export default function FigureCard({
  title,
  value,
  details,
}: FigureCardProps): ReactElement {
  return (
    <Card component="section" aria-label={title} sx={{flex: '1 1 240px', p: 2}}>
      <Typography variant="h2">{title}</Typography>
      <Typography sx={{my: 1, fontSize: 28, fontWeight: 700}}>
        {value}
      </Typography>
      <Box
        component="dl"
        sx={{
          display: 'grid',
          gridTemplateColumns: '1fr auto',
          gap: 0.5,
          m: 0,
          typography: 'body2',
        }}>
        {details.map(([label, detail]) => (
          <Fragment key={label}>
            <Box component="dt" sx={{color: 'text.secondary'}}>
              {label}
            </Box>
            <Box component="dd" sx={{m: 0, textAlign: 'right'}}>
              {detail.toLocaleString()}
            </Box>
          </Fragment>
        ))}
      </Box>
    </Card>
  );
}
