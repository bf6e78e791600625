import {
  formatCents,
  formatCount,
  type CatalogOfferDetail,
} from '@cartpenny/domain';
import {Alert, Box, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import BudgetMeter from './BudgetMeter';

function CostFigures({offer}: {offer: CatalogOfferDetail}): ReactElement {
  const centsByLabel = {
    Spent: offer.costCents,
    'In review': offer.inReviewCents,
    'Worst case': offer.worstCaseCents,
  };
  return (
    <>
      <Typography variant="h2" component="h3">
        Cost
      </Typography>
      <Stack component="dl" direction="row">
        {Object.entries(centsByLabel).map(([label, cents]) => (
          <Box key={label} sx={{flex: 1}}>
            <Typography component="dt" variant="body2" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" sx={{fontWeight: 700}}>
              {formatCents(cents)}
            </Typography>
          </Box>
        ))}
      </Stack>
      {offer.budgetCents !== null && <BudgetMeter offer={offer} />}
      <Typography variant="body2" color="textSecondary">
        The worst case is that every shopper who has activated the offer redeems
        it to their limit.
      </Typography>
    </>
  );
}

/** What an offer has cost, and whom an edit does not reach. */
export default function OfferUsage({
  offer,
}: {
  offer: CatalogOfferDetail;
}): ReactElement {
  const {cashBack, activationCount, earlierActivationCount} = offer;
  return (
    <>
      {activationCount > 0 && (
        <Alert severity="info" role="note">
          If you edit this offer,{' '}
          {formatCount(activationCount, 'shopper keeps', 'shoppers keep')} the
          earlier version that they activated. Barcodes, receipt lines,
          retailers and days that you add apply to everyone.
          {earlierActivationCount > 0 &&
            ` ${formatCount(earlierActivationCount, 'already has', 'already have')} other terms than these.`}
        </Alert>
      )}
      {cashBack && <CostFigures offer={offer} />}
    </>
  );
}
