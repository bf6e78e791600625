import type {OfferDraft, ReceiptLine} from '@cartpenny/domain';
import {Link, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';

const LABEL_BY_MATCH_METHOD = {
  barcode: 'Barcode match',
  item_number: 'Item number match',
  alias: 'Known name at this store',
  description: 'Similar name',
};

interface OfferEvidenceProps {
  draft: OfferDraft;
  lines: ReceiptLine[];
  onSelectLine(index: number): void;
}

export default function OfferEvidence({
  draft: {offer, lineIndexes, matchMethod, unitCount, result},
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
    </Stack>
  );
}
