import {
  createReviewDraft,
  removeReviewLine,
  sumApprovedCents,
  type ReceiptCorrection,
  type ReviewEdits,
  type StaffReceipt,
} from '@cartpenny/domain';
import {Alert, Box, Card, Divider, Stack} from '@mui/material';
import {useRef, useState, type KeyboardEvent, type ReactElement} from 'react';
import DecisionBar from './DecisionBar';
import FlagList from './FlagList';
import AdjustmentList from './lines/AdjustmentList';
import LineList from './lines/LineList';
import OfferList from './offers/OfferList';
import PhotoPanel from './photos/PhotoPanel';
import PurchaseConfirmation from './PurchaseConfirmation';
import PurchaseFields from './PurchaseFields';
import QueueReasonNote from './QueueReasonNote';
import RejectDialog from './RejectDialog';
import {useCorrectedEvidence} from './reviewQueries';
import ShortcutLegend from './shortcuts/ShortcutLegend';
import {MIN_VIEW_DURATION_MS, useHasElapsed} from './useHasElapsed';

const gridStyle = {
  display: 'grid',
  gridTemplateColumns: 'minmax(0, 1fr) 360px 390px',
  gridTemplateRows: 'minmax(0, 1fr)',
  gap: 1.5,
  flex: 1,
  minHeight: 0,
};
const columnStyle = {display: 'flex', flexDirection: 'column'};

/** Shortcuts work only outside fields. React also bubbles a dialog's events here, although it is outside the form. */
function blurField({key, target, currentTarget}: KeyboardEvent): void {
  if (
    (key === 'Enter' || key === 'Escape') &&
    target instanceof HTMLInputElement &&
    currentTarget.contains(target)
  ) {
    target.blur();
  }
}

interface ReceiptReviewProps {
  receipt: StaffReceipt;
  edits: ReviewEdits;
  isPending: boolean;
  onEdit(changes: ReviewEdits): void;
  /** Null approves. */
  onDecide(rejectReason: string | null): void;
  onSkip(): void;
}

export default function ReceiptReview({
  receipt: leasedReceipt,
  edits,
  isPending,
  onEdit,
  onDecide,
  onSkip,
}: ReceiptReviewProps): ReactElement {
  const receipt = useCorrectedEvidence(leasedReceipt, edits.correction);
  const draft = createReviewDraft(receipt, edits);
  const {decision, flags, refusal} = draft;
  const formRef = useRef<HTMLFormElement>(null);
  const [selectedLineIndex, setSelectedLineIndex] = useState<number | null>(
    null,
  );
  const [adjustmentIndex, setAdjustmentIndex] = useState<number | null>(null);
  const adjustments = receipt.extraction?.adjustments ?? [];
  const selectedRow =
    decision.lines[selectedLineIndex ?? -1] ??
    adjustments[adjustmentIndex ?? -1];
  const isViewed =
    useHasElapsed(MIN_VIEW_DURATION_MS) || Object.keys(edits).length > 0;
  const [isRejecting, setIsRejecting] = useState(false);
  const correctReceipt = (changes: Partial<ReceiptCorrection>): void =>
    onEdit({correction: {...edits.correction, ...changes}});

  return (
    <>
      <Box
        component="form"
        ref={formRef}
        aria-label="Receipt review"
        sx={gridStyle}
        onKeyDown={blurField}
        onSubmit={event => event.preventDefault()}>
        <PhotoPanel receipt={receipt} highlight={selectedRow?.region ?? null} />
        <Card sx={columnStyle}>
          <Box sx={{px: 1.5, py: 2}}>
            <PurchaseFields
              receipt={receipt}
              values={decision}
              hasShortcuts
              onChange={correctReceipt}
            />
          </Box>
          <Divider />
          <LineList
            draft={draft}
            adjustmentCents={receipt.extraction?.adjustmentCents ?? 0}
            selectedIndex={selectedLineIndex}
            onSelect={setSelectedLineIndex}
            onChange={lines => correctReceipt({lines})}
            onRemove={index => {
              onEdit(removeReviewLine(receipt, edits, index));
              setSelectedLineIndex(null);
            }}>
            <AdjustmentList
              adjustments={adjustments}
              selectedIndex={
                selectedLineIndex === null ? adjustmentIndex : null
              }
              onSelect={index => {
                setAdjustmentIndex(index);
                setSelectedLineIndex(null);
              }}
            />
          </LineList>
        </Card>
        <Card sx={columnStyle}>
          <Stack spacing={1.5} sx={{flex: 1, overflowY: 'auto', p: 1.5}}>
            {flags.length === 0 && !refusal && (
              <Alert role="note" sx={{py: 0, px: 1.5}}>
                No flags
              </Alert>
            )}
            <FlagList
              flags={flags}
              acknowledgedFlagIds={decision.acknowledgedFlagIds}
              onAcknowledge={acknowledgedFlagIds =>
                onEdit({acknowledgedFlagIds})
              }
            />
            <PurchaseConfirmation
              receipt={receipt}
              isConfirmed={decision.isPurchaseConfirmed}
              onChange={isPurchaseConfirmed =>
                correctReceipt({isPurchaseConfirmed})
              }
            />
            <QueueReasonNote receipt={receipt} />
            <OfferList
              receipt={receipt}
              draft={draft}
              editsByOfferId={edits.offers ?? {}}
              selectedLineIndex={selectedLineIndex}
              onSelectLine={setSelectedLineIndex}
              onChange={offers => onEdit({offers})}
            />
          </Stack>
          <DecisionBar
            approvedCents={sumApprovedCents(receipt, decision)}
            refusal={refusal}
            isPending={isPending}
            isViewed={isViewed}
            onApprove={() =>
              formRef.current?.reportValidity() && onDecide(null)
            }
            onReject={() =>
              formRef.current?.reportValidity() && setIsRejecting(true)
            }
            onSkip={onSkip}
          />
        </Card>
      </Box>
      <ShortcutLegend />
      {isRejecting && (
        <RejectDialog
          isSubmitting={isPending}
          onReject={onDecide}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
