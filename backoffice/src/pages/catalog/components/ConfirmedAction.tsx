import {Button, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import FormDialog from '../../../components/FormDialog';
import {useCatalogMutation} from '../catalogQueries';

const PAST_TENSE_BY_VERB = {Delete: 'Deleted', End: 'Ended'};

interface ConfirmedActionProps {
  verb: keyof typeof PAST_TENSE_BY_VERB;
  recordName: string;
  consequence: string;
  sendChange(): Promise<unknown>;
}

/** A row's destructive button, which states the consequence before it acts. */
export default function ConfirmedAction({
  verb,
  recordName,
  consequence,
  sendChange,
}: ConfirmedActionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useCatalogMutation({
    sendChange,
    successMessage: `${PAST_TENSE_BY_VERB[verb]} ${recordName}`,
    onSuccess: () => setIsOpen(false),
  });
  return (
    <>
      <Button
        size="small"
        color="error"
        aria-label={`${verb} ${recordName}`}
        onClick={() => setIsOpen(true)}>
        {verb}
      </Button>
      {isOpen && (
        <FormDialog
          title={`${verb} ${recordName}?`}
          submitLabel={verb}
          maxWidth="xs"
          isDestructive
          isSubmitting={mutation.isPending}
          onClose={() => setIsOpen(false)}
          onSubmit={event => {
            event.preventDefault();
            mutation.mutate(undefined);
          }}>
          <Typography>{consequence}</Typography>
        </FormDialog>
      )}
    </>
  );
}
