import type {MatchAmbiguity, OfferDraft, ReceiptLine} from '@cartpenny/domain';
import {Link, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';

const LABEL_BY_MATCH_METHOD = {
  barcode: 'Barcode match',
  item_number: 'Item number match',
  alias: 'Known name at this store',
  description: 'Similar name',
};

const MESSAGE_BY_AMBIGUITY: Record<MatchAmbiguity, string> = {
  tied_offers:
    'Other offers fit this line too. Approve the one that was bought.',
  unconfirmed_size: "The line doesn't show the size.",
  unconfirmed_variety: "The line doesn't show the variety.",
  weak_description: 'Few letters of the line match.',
  unlisted_barcode: "The line's barcode isn't one of the offer's.",
  removed_identifier:
    "An admin has since removed this name or item number from the offer. Approve it if it is the offer's product.",
};

interface OfferEvidenceProps {
  draft: OfferDraft;
  lines: ReceiptLine[];
  onSelectLine(index: number): void;
}

export default function OfferEvidence({
  draft: {offer, lineIndexes, matchMethod, ambiguities, unitCount, result},
  lines,
  onSelectLine,
}: OfferEvidenceProps): ReactElement {
  if (lineIndexes.length === 0) {
    return result === 'undecided' ? (
      <Typography variant="body2" color="warning">
        No line matches. Look for it on the photo.
      </Typography>
    ) : (
      <Typography variant="body2">No line matches</Typography>
    );
  }
  return (
    <Stack sx={{alignItems: 'flex-start'}}>
      <Typography variant="body2">
        {matchMethod ? LABEL_BY_MATCH_METHOD[matchMethod] : 'Linked by you'}
        {offer.minQuantity > 1 &&
          ` · ${unitCount} bought, ${offer.minQuantity} needed`}
      </Typography>
      {lineIndexes.map(index => (
        <Link
          key={index}
          component="button"
          type="button"
          variant="body2"
          align="left"
          sx={{py: 0.25}}
          onClick={() => onSelectLine(index)}>
          {lines[index]?.description} {lines[index]?.itemCode}
        </Link>
      ))}
      {result !== 'refused' && ambiguities.length > 0 && (
        <Typography variant="body2" color="warning">
          {ambiguities
            .map(ambiguity => MESSAGE_BY_AMBIGUITY[ambiguity])
            .join(' ')}
        </Typography>
      )}
    </Stack>
  );
}
