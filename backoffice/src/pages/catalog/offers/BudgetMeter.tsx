import {
  BUDGET_WARNING_PERCENT,
  calculateBudgetPercent,
  formatCents,
  type CatalogOffer,
} from '@cartpenny/domain';
import {LinearProgress, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';

/** An offer's budget, and the share of it that is spent or in review. */
export default function BudgetMeter({
  offer,
}: {
  offer: CatalogOffer;
}): ReactElement {
  const {title, budgetCents} = offer;
  if (budgetCents === null) {
    return <>No limit</>;
  }
  const percent = calculateBudgetPercent({...offer, budgetCents});
  return (
    <Stack spacing={0.5}>
      <Typography variant="body2" noWrap>
        {percent}% of {formatCents(budgetCents)}
      </Typography>
      <LinearProgress
        aria-label={`Budget used by ${title}`}
        role="meter"
        variant="determinate"
        color={percent >= BUDGET_WARNING_PERCENT ? 'warning' : 'primary'}
        value={Math.min(percent, 100)}
      />
    </Stack>
  );
}
