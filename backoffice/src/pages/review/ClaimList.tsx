import {
  formatCents,
  hasStaffRole,
  isAwaitingDecision,
  type ReviewOffer,
  type StaffReceipt,
} from '@cartpenny/domain';
import {Button, Stack, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {useCurrentUser} from '../../currentUser';
import OfferPicker from './offers/OfferPicker';
import ReopenDialog from './ReopenDialog';
import StatusLabel from './StatusLabel';

interface ClaimListProps {
  receipt: StaffReceipt;
  ticketId: string | undefined;
}

/** Shows each offer's result, and lets a reviewer credit one that was rejected or missed. */
export default function ClaimList({
  receipt,
  ticketId,
}: ClaimListProps): ReactElement {
  const user = useCurrentUser();
  const [reopenedOffer, setReopenedOffer] = useState<ReviewOffer | null>(null);
  const canReopen =
    hasStaffRole(user.staffRoles, 'reviewer') &&
    user.id !== receipt.shopper.id &&
    !isAwaitingDecision(receipt.status);
  const unclaimedOffers = receipt.offers.filter(({claim}) => !claim);

  return (
    <>
      {unclaimedOffers.length === receipt.offers.length && (
        <Typography variant="body2" color="textSecondary">
          No offer was claimed.
        </Typography>
      )}
      {receipt.offers.map(
        offer =>
          offer.claim && (
            <Stack
              key={offer.id}
              role="group"
              aria-label={offer.title}
              spacing={0.5}
              sx={{pt: 1.5, borderTop: 1, borderColor: 'divider'}}>
              <Stack
                direction="row"
                sx={{
                  gap: 1,
                  justifyContent: 'space-between',
                  fontSize: 14,
                  fontWeight: 700,
                }}>
                <span>{offer.title}</span>
                <span>{formatCents(offer.claim.amountCents)}</span>
              </Stack>
              <StatusLabel
                status={
                  offer.claim.reversalReason ? 'reversed' : offer.claim.result
                }
              />
              {offer.claim.reversalReason && (
                <Typography variant="body2" color="textSecondary">
                  {offer.claim.reversalReason}
                </Typography>
              )}
              {offer.claim.rejectReason !== receipt.rejectReason && (
                <Typography variant="body2" color="textSecondary">
                  {offer.claim.rejectReason}
                </Typography>
              )}
              {canReopen && offer.claim.result === 'rejected' && (
                <Button
                  size="small"
                  variant="outlined"
                  sx={{alignSelf: 'flex-start'}}
                  onClick={() => setReopenedOffer(offer)}>
                  Reopen and credit
                </Button>
              )}
            </Stack>
          ),
      )}
      {canReopen && unclaimedOffers.length > 0 && (
        <OfferPicker
          label="Credit a missed offer"
          offers={unclaimedOffers}
          onPick={setReopenedOffer}
        />
      )}
      {reopenedOffer && (
        <ReopenDialog
          receipt={receipt}
          offer={reopenedOffer}
          ticketId={ticketId}
          onClose={() => setReopenedOffer(null)}
        />
      )}
    </>
  );
}
