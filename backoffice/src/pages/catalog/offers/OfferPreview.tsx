import {
  formatCents,
  formatShortDate,
  parseAmountCents,
} from '@cartpenny/domain';
import {Box, Card, Stack, Typography} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {createMediaQuery} from '../../../mediaQuery';
import type {OfferFormProps} from './offerForm';
import OfferThumbnail from './OfferThumbnail';

/** The offer as its card in the app's feed. */
export default function OfferPreview({control}: OfferFormProps): ReactElement {
  const [title, imageKey, amountText, cashBack, minQuantity, endsAt] = useWatch(
    {
      control,
      name: [
        'title',
        'imageKey',
        'amountCents',
        'cashBack',
        'minQuantity',
        'endsAt',
      ],
    },
  );
  const imageQuery = useQuery({
    ...createMediaQuery(imageKey ?? ''),
    enabled: imageKey !== null,
  });
  const conditions = [
    Number(minQuantity) > 1 && `Buy ${minQuantity}`,
    endsAt && `Expires ${formatShortDate(endsAt)}`,
  ];
  return (
    <Box
      component="section"
      aria-label="Preview"
      sx={{p: 1.25, borderRadius: 1, bgcolor: 'background.default'}}>
      <Card sx={{display: 'flex', alignItems: 'center', gap: 1.25, p: 1.25}}>
        <OfferThumbnail imageUrl={imageQuery.data} size={72} />
        <Stack sx={{flex: 1, minWidth: 0, overflowWrap: 'anywhere'}}>
          <Typography
            color={cashBack ? 'success' : 'primary'}
            sx={{fontSize: 18, fontWeight: 700}}>
            {formatCents(parseAmountCents(amountText) ?? 0)}{' '}
            {cashBack ? 'back' : 'off'}
          </Typography>
          <Typography variant="body2">{title || 'Product and size'}</Typography>
          <Typography variant="caption" color="textSecondary">
            {conditions.filter(Boolean).join(' · ')}
          </Typography>
        </Stack>
        <Typography
          variant="button"
          color="primary"
          sx={{px: 1.5, py: 1.25, border: 1, borderRadius: 1}}>
          Activate
        </Typography>
      </Card>
    </Box>
  );
}
