import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  type DialogProps,
} from '@mui/material';
import {
  useId,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  maxWidth?: DialogProps['maxWidth'];
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose(): void;
}

/** A form that shows while it is mounted. A click outside does not discard what was typed. */
export default function FormDialog({
  title,
  submitLabel,
  isSubmitting,
  maxWidth = 'sm',
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<FormDialogProps>): ReactElement {
  const formId = useId();
  return (
    <Dialog
      open
      fullWidth
      maxWidth={maxWidth}
      onClose={(_event, reason) => reason !== 'backdropClick' && onClose()}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack
          component="form"
          id={formId}
          noValidate
          spacing={2}
          sx={{pt: 1}}
          onSubmit={onSubmit}>
          {children}
        </Stack>
      </DialogContent>
      <DialogActions sx={{px: 3, pb: 2}}>
        <Button variant="outlined" onClick={onClose}>
          Cancel
        </Button>
        <Button
          variant="contained"
          type="submit"
          form={formId}
          loading={isSubmitting}>
          {submitLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
