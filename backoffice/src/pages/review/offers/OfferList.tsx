import {
  findOfferRefusal,
  type OfferEdit,
  type ReviewDraft,
  type StaffReceipt,
} from '@cartpenny/domain';
import {Typography} from '@mui/material';
import type {ReactElement} from 'react';
import OfferPicker from './OfferPicker';
import OfferRow from './OfferRow';

interface OfferListProps {
  receipt: StaffReceipt;
  draft: ReviewDraft;
  editsByOfferId: Record<string, OfferEdit>;
  selectedLineIndex: number | null;
  onSelectLine(index: number): void;
  onChange(editsByOfferId: Record<string, OfferEdit>): void;
}

export default function OfferList({
  receipt,
  draft: {decision, offers},
  editsByOfferId,
  selectedLineIndex,
  onSelectLine,
  onChange,
}: OfferListProps): ReactElement {
  const otherOffers = receipt.offers.filter(
    ({id, minQuantity}) =>
      !offers.some(({offerId}) => offerId === id) &&
      !findOfferRefusal(receipt, decision, id, minQuantity),
  );
  const editOffer = (offerId: string, changes: OfferEdit): void =>
    onChange({
      ...editsByOfferId,
      [offerId]: {...editsByOfferId[offerId], ...changes},
    });

  return (
    <>
      <Typography variant="h2">Offers</Typography>
      {offers.length === 0 && (
        <Typography variant="body2" color="textSecondary">
          No offer was claimed, and no line matches an activated one.
        </Typography>
      )}
      {offers.map((offerDraft, index) => (
        <OfferRow
          key={offerDraft.offerId}
          draft={offerDraft}
          edit={editsByOfferId[offerDraft.offerId] ?? {}}
          offerNumber={index + 1}
          lines={decision.lines}
          selectedLineIndex={selectedLineIndex}
          onSelectLine={onSelectLine}
          onEdit={changes => editOffer(offerDraft.offerId, changes)}
        />
      ))}
      {otherOffers.length > 0 && (
        <OfferPicker
          label="Add another activated offer"
          shortcut="O"
          offers={otherOffers}
          onPick={({id}) => editOffer(id, {isApproved: true})}
        />
      )}
    </>
  );
}
