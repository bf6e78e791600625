import {
  formatCents,
  formatDate,
  formatDateTime,
  getPaidCents,
  type ReviewOffer,
  type SampleCheck,
  type StaffReceipt,
} from '@cartpenny/domain';
import {Box, Card, Link, Stack, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../../api';
import {queryClient} from '../../../queryClient';
import {showToast} from '../../../toast';
import PhotoPanel from '../photos/PhotoPanel';
import {REVIEW_QUERY_KEY, useRetailers} from '../reviewQueries';
import ShortcutButton from '../shortcuts/ShortcutButton';
import {MIN_VIEW_DURATION_MS, useHasElapsed} from '../useHasElapsed';
import ReversalDialog from './ReversalDialog';

const gridStyle = {
  display: 'grid',
  gridTemplateColumns: 'minmax(0, 1fr) 420px',
  gridTemplateRows: 'minmax(0, 1fr)',
  gap: 1.5,
  flex: 1,
  minHeight: 480,
};

function describeCredit({claim}: ReviewOffer): string {
  if (!claim?.availableAt) {
    return `Reversed: ${claim?.reversalReason}`;
  }
  const state =
    new Date(claim.availableAt) > new Date()
      ? 'Pending until'
      : 'Available since';
  return `${state} ${formatDateTime(claim.availableAt)}`;
}

interface SampleReviewProps {
  receipt: StaffReceipt;
  onSkip?(): void;
}

export default function SampleReview({
  receipt,
  onSkip,
}: SampleReviewProps): ReactElement {
  const {lines, purchaseDate, totalCents} = receipt;
  const retailer = useRetailers().find(({id}) => id === receipt.retailerId);
  const offers = receipt.offers.filter(
    ({claim}) => claim?.result === 'credited',
  );
  const [lineIndex, setLineIndex] = useState(offers[0]?.claim?.lineIndexes[0]);
  const [isReversing, setIsReversing] = useState(false);
  const isViewed = useHasElapsed(MIN_VIEW_DURATION_MS);
  const {mutate: checkSample, isPending} = useMutation({
    mutationFn: (body: SampleCheck) =>
      api.reviews.checkSample({params: {receiptId: receipt.id}, body}),
    onSuccess: (_response, {reversals}) =>
      showToast(
        `${reversals.length > 0 ? 'Reversed' : 'Confirmed'} the cash back of ${receipt.shopper.email}`,
      ),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: REVIEW_QUERY_KEY}),
  });

  return (
    <Box sx={gridStyle}>
      <PhotoPanel
        receipt={receipt}
        highlight={lines[lineIndex ?? -1]?.region ?? null}
      />
      <Card sx={{display: 'flex', flexDirection: 'column'}}>
        <Stack spacing={1.5} sx={{flex: 1, overflowY: 'auto', p: 1.5}}>
          <div>
            <Typography variant="h2">{retailer?.name ?? 'Receipt'}</Typography>
            <Typography variant="body2">
              {formatDate(purchaseDate)} · {formatCents(totalCents ?? 0)}
            </Typography>
          </div>
          {offers.map(offer => (
            <Stack
              key={offer.id}
              role="group"
              aria-label={offer.title}
              spacing={0.5}
              sx={{pt: 1.5, borderTop: 1, borderColor: 'divider'}}>
              <Stack
                direction="row"
                sx={{gap: 1, justifyContent: 'space-between', fontWeight: 700}}>
                <span>{offer.title}</span>
                <span>{formatCents(offer.claim!.amountCents)}</span>
              </Stack>
              <Typography variant="caption" color="textSecondary">
                {offer.terms}
              </Typography>
              {offer.claim!.lineIndexes.map(index => (
                <Link
                  key={index}
                  component="button"
                  variant="body2"
                  align="left"
                  sx={{py: 0.25}}
                  onClick={() => setLineIndex(index)}>
                  {lines[index]!.quantity} × {lines[index]!.description}, paid{' '}
                  {formatCents(getPaidCents(lines[index]!))}
                </Link>
              ))}
              <Typography variant="body2" color="textSecondary">
                {describeCredit(offer)}
              </Typography>
            </Stack>
          ))}
        </Stack>
        <Stack spacing={1} sx={{p: 1.5, borderTop: 1, borderColor: 'divider'}}>
          <ShortcutButton
            shortcut="A"
            variant="contained"
            size="large"
            disabled={isPending || !isViewed}
            onClick={() => checkSample({reversals: []})}>
            Approval was correct
          </ShortcutButton>
          <Stack direction="row" spacing={1}>
            <ShortcutButton
              shortcut="R"
              variant="outlined"
              color="error"
              fullWidth
              disabled={isPending}
              onClick={() => setIsReversing(true)}>
              Reverse
            </ShortcutButton>
            <ShortcutButton
              shortcut="S"
              variant="outlined"
              fullWidth
              disabled={isPending || !onSkip}
              onClick={() => onSkip?.()}>
              Skip
            </ShortcutButton>
          </Stack>
        </Stack>
      </Card>
      {isReversing && (
        <ReversalDialog
          offers={offers}
          isSubmitting={isPending}
          onReverse={checkSample}
          onClose={() => setIsReversing(false)}
        />
      )}
    </Box>
  );
}
