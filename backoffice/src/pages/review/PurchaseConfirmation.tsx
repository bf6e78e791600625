import type {StaffReceipt} from '@cartpenny/domain';
import {Checkbox, FormControlLabel} from '@mui/material';
import type {ReactElement} from 'react';

interface PurchaseConfirmationProps {
  receipt: StaffReceipt;
  isConfirmed: boolean | undefined;
  onChange(isConfirmed: boolean): void;
}

/** Overrules an OCR result that is not a purchase. It has no shortcut, so that no reflex can set it. */
export default function PurchaseConfirmation({
  receipt: {extraction, isPurchaseConfirmed},
  isConfirmed = false,
  onChange,
}: PurchaseConfirmationProps): ReactElement | null {
  return extraction?.isPurchase === false && !isPurchaseConfirmed ? (
    <FormControlLabel
      label="OCR is wrong: this is a completed purchase"
      sx={{pl: '3px'}}
      slotProps={{typography: {variant: 'body2', sx: {fontWeight: 600}}}}
      control={
        <Checkbox
          size="small"
          checked={isConfirmed}
          onChange={(_event, isChecked) => onChange(isChecked)}
        />
      }
    />
  ) : null;
}
