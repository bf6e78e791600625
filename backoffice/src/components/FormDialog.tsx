import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
  type DialogProps,
} from '@mui/material';
import {
  useId,
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  cancelLabel?: string;
  /** True makes Escape ask before it closes the form. */
  isDirty?: boolean;
  isDestructive?: boolean;
  maxWidth?: DialogProps['maxWidth'];
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose(): void;
}

/** A form that shows while it is mounted. A click outside does not discard what was typed. */
export default function FormDialog({
  title,
  submitLabel,
  isSubmitting,
  cancelLabel = 'Cancel',
  isDirty,
  isDestructive,
  maxWidth = 'sm',
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<FormDialogProps>): ReactElement {
  const formId = useId();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const handleEscape = isDirty ? () => setIsConfirmingDiscard(true) : onClose;
  return (
    <Dialog
      open
      fullWidth
      maxWidth={maxWidth}
      onClose={(_event, reason) =>
        reason !== 'backdropClick' && handleEscape()
      }>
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
          {cancelLabel}
        </Button>
        <Button
          variant="contained"
          color={isDestructive ? 'error' : 'primary'}
          type="submit"
          form={formId}
          loading={isSubmitting}>
          {submitLabel}
        </Button>
      </DialogActions>
      {isConfirmingDiscard && (
        <FormDialog
          title="Discard your changes?"
          cancelLabel="Keep editing"
          submitLabel="Discard"
          maxWidth="xs"
          isDestructive
          isSubmitting={false}
          onSubmit={event => {
            event.preventDefault();
            onClose();
          }}
          onClose={() => setIsConfirmingDiscard(false)}>
          <Typography>What you entered will not be saved.</Typography>
        </FormDialog>
      )}
    </Dialog>
  );
}
