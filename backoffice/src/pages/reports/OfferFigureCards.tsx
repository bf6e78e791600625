import {formatCents, type OfferFigures} from '@cartpenny/domain';
import {Stack} from '@mui/material';
import type {ReactElement} from 'react';
import FigureCard from '../../components/FigureCard';
import {formatFigure} from './reportFormats';

export default function OfferFigureCards({
  total,
}: {
  total: OfferFigures;
}): ReactElement {
  const {activationCount, redemptionCount, reversalCount} = total;
  return (
    <Stack direction="row" sx={{flexWrap: 'wrap', gap: 2}}>
      <FigureCard
        title="Cost"
        value={formatCents(total.costCents)}
        details={[
          ['Credited', formatCents(total.creditedCents)],
          ['Reversed', formatCents(total.reversedCents)],
        ]}
      />
      <FigureCard
        title="Redemptions"
        value={formatFigure(redemptionCount)}
        details={[
          ['Reversals', reversalCount],
          ['Net of reversals', redemptionCount - reversalCount],
        ]}
      />
      {activationCount !== null && (
        <FigureCard
          title="Activations"
          value={formatFigure(activationCount)}
          details={[
            [
              'Redemptions per 100 activations',
              formatFigure(
                activationCount > 0
                  ? Math.round((100 * redemptionCount) / activationCount)
                  : null,
              ),
            ],
          ]}
        />
      )}
    </Stack>
  );
}
