import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
} from '@mui/material';
import type {ReactElement} from 'react';
import ReceiptSummary from '../ReceiptSummary';

interface ReceiptDialogProps {
  receiptId: string;
  onClose(): void;
}

export default function ReceiptDialog({
  receiptId,
  onClose,
}: ReceiptDialogProps): ReactElement {
  return (
    <Dialog open fullWidth maxWidth="md" onClose={onClose}>
      <DialogTitle>Receipt</DialogTitle>
      <DialogContent>
        <ReceiptSummary receiptId={receiptId} />
      </DialogContent>
      <DialogActions sx={{px: 3, pb: 2}}>
        <Button variant="outlined" onClick={onClose}>
          Close
        </Button>
      </DialogActions>
    </Dialog>
  );
}
