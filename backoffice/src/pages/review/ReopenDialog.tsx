import {
  formatCents,
  getInitialPurchase,
  isCreditedStatus,
  listReopeningFlags,
  type PurchaseCorrection,
  type ReviewOffer,
  type StaffReceipt,
} from '@cartpenny/domain';
import {Alert, Box, Stack, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import {describeError} from '../../describeError';
import {queryClient} from '../../queryClient';
import {showToast} from '../../toast';
import FlagList from './FlagList';
import UnitCountField from './offers/UnitCountField';
import PhotoPanel from './photos/PhotoPanel';
import PurchaseConfirmation from './PurchaseConfirmation';
import PurchaseFields from './PurchaseFields';
import {REVIEW_QUERY_KEY, useCorrectedEvidence} from './reviewQueries';

const gridStyle = {
  display: 'grid',
  gridTemplateColumns: 'minmax(0, 1fr) 360px',
  gridTemplateRows: '65vh',
  gap: 2,
};

interface ReopenDialogProps {
  receipt: StaffReceipt;
  offer: ReviewOffer;
  ticketId: string | undefined;
  onClose(): void;
}

export default function ReopenDialog({
  receipt,
  offer,
  ticketId,
  onClose,
}: ReopenDialogProps): ReactElement {
  const [correction, setCorrection] = useState<Partial<PurchaseCorrection>>();
  const [countedQuantity, setCountedQuantity] = useState(offer.minQuantity);
  const [acknowledgedFlagIds, setAcknowledgedFlagIds] = useState<string[]>([]);
  const {evidence} = useCorrectedEvidence(receipt, correction);
  const purchase = {...getInitialPurchase(receipt), ...correction};
  const amount = formatCents((offer.activation ?? offer).amountCents);

  const mutation = useMutation({
    mutationFn: () =>
      api.reviews.reopenOffer({
        params: {receiptId: receipt.id},
        body: {
          ...purchase,
          offerId: offer.id,
          countedQuantity,
          acknowledgedFlagIds,
          ticketId,
        },
      }),
    onSuccess() {
      showToast(`Credited ${amount} for ${offer.title}`);
      onClose();
    },
    // The dialog shows the error, in place of the default toast.
    onError() {},
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: REVIEW_QUERY_KEY}),
  });

  return (
    <FormDialog
      title={`Credit ${offer.title}`}
      submitLabel={`Credit ${amount}`}
      maxWidth={evidence.duplicates.length > 0 ? 'lg' : 'md'}
      isDirty={correction !== undefined}
      isSubmitting={mutation.isPending}
      onSubmit={event => {
        event.preventDefault();
        if (event.currentTarget.reportValidity()) {
          mutation.mutate();
        }
      }}
      onClose={onClose}>
      <Box sx={gridStyle}>
        <PhotoPanel receipt={{...receipt, evidence}} isInDialog />
        <Stack spacing={2} sx={{overflowY: 'auto'}}>
          <Typography variant="body2">{offer.terms}</Typography>
          {!isCreditedStatus(receipt.status) && (
            <PurchaseFields
              receipt={receipt}
              values={purchase}
              onChange={changes => setCorrection({...correction, ...changes})}
            />
          )}
          {(offer.minQuantity > 1 || isCreditedStatus(receipt.status)) && (
            <UnitCountField
              unitCount={countedQuantity}
              onChange={setCountedQuantity}
            />
          )}
          <FlagList
            flags={listReopeningFlags(
              {...receipt, evidence},
              {...purchase, offerId: offer.id, countedQuantity},
            )}
            acknowledgedFlagIds={acknowledgedFlagIds}
            isInDialog
            onAcknowledge={setAcknowledgedFlagIds}
          />
          <PurchaseConfirmation
            receipt={receipt}
            isConfirmed={correction?.isPurchaseConfirmed}
            onChange={isPurchaseConfirmed =>
              setCorrection({...correction, isPurchaseConfirmed})
            }
          />
          <Typography variant="body2" color="textSecondary">
            The shopper is credited and notified at once. This can't be undone.
          </Typography>
          {mutation.error && (
            <Alert severity="error">{describeError(mutation.error)}</Alert>
          )}
        </Stack>
      </Box>
    </FormDialog>
  );
}
