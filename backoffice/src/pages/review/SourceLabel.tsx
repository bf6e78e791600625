import {SOURCE_TYPE_LABELS, type StaffReceipt} from '@cartpenny/domain';
import DocumentIcon from '@mui/icons-material/Description';
import PaperIcon from '@mui/icons-material/ReceiptLong';
import {Chip} from '@mui/material';
import type {ReactElement} from 'react';

/** Says what the receipt was read from. It shows nothing while that is unknown. */
export default function SourceLabel({
  receipt: {extraction},
}: {
  receipt: StaffReceipt;
}): ReactElement | null {
  const sourceType = extraction?.sourceType;
  if (!sourceType) {
    return null;
  }
  const isPaper = sourceType === 'paper';
  return (
    <Chip
      size="small"
      variant="outlined"
      color={isPaper ? 'default' : 'warning'}
      icon={isPaper ? <PaperIcon /> : <DocumentIcon />}
      label={`Source: ${SOURCE_TYPE_LABELS[sourceType]}`}
      sx={{width: 'fit-content', fontWeight: 600}}
    />
  );
}
