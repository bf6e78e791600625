import {noteFormSchema, type ShopperRecord} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Box, Button, Stack, Typography} from '@mui/material';
import {useEffect, useRef, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {api} from '../../../api';
import FormTextField from '../../../components/FormTextField';
import SectionCard from '../../../components/SectionCard';
import Timestamp from '../../../components/Timestamp';
import {useRefreshingMutation} from '../../../components/useRefreshingMutation';
import {SHOPPER_QUERY_KEY} from '../shopperQueries';
import SectionPagination from './SectionPagination';

/** The draft is kept while the staff member follows a link and comes back. */
function NoteForm({shopperId}: {shopperId: string}): ReactElement {
  const draftKey = `cartpenny-note-${shopperId}`;
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {text: sessionStorage.getItem(draftKey) ?? ''},
  });
  const draft = useWatch({control, name: 'text'});
  useEffect(() => sessionStorage.setItem(draftKey, draft), [draftKey, draft]);
  // A retry of the same text repeats its id, so a lost response adds no second note.
  const sentNote = useRef<{id: string; text: string}>(null);
  const mutation = useRefreshingMutation(
    SHOPPER_QUERY_KEY,
    (text: string) => {
      if (sentNote.current?.text !== text) {
        sentNote.current = {id: crypto.randomUUID(), text};
      }
      return api.shoppers.addNote({
        params: {shopperId},
        body: sentNote.current,
      });
    },
    'Note added.',
    () => {
      sentNote.current = null;
      sessionStorage.removeItem(draftKey);
      reset({text: ''});
    },
  );
  return (
    <Stack
      component="form"
      noValidate
      spacing={1}
      sx={{p: 2, alignItems: 'end'}}
      onSubmit={handleSubmit(({text}) => mutation.mutate(text))}>
      <FormTextField
        multiline
        minRows={2}
        control={control}
        name="text"
        label="New note"
        helperText="Only staff read notes. They can't be edited."
        slotProps={{htmlInput: {readOnly: mutation.isPending}}}
      />
      <Button type="submit" variant="outlined" loading={mutation.isPending}>
        Add note
      </Button>
    </Stack>
  );
}

export default function NotesSection({
  record,
}: {
  record: ShopperRecord;
}): ReactElement {
  return (
    <SectionCard title="Staff notes">
      <NoteForm shopperId={record.id} />
      {record.notes.rows.map(({id, text, authorEmail, createdAt}) => (
        <Box
          key={id}
          component="article"
          sx={{
            px: 2,
            py: 1.5,
            borderTop: 1,
            borderColor: 'divider',
            overflowWrap: 'anywhere',
          }}>
          <Typography variant="body2" sx={{whiteSpace: 'pre-wrap'}}>
            {text}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {authorEmail ?? 'Former staff'} · <Timestamp instant={createdAt} />
          </Typography>
        </Box>
      ))}
      <SectionPagination record={record} name="notes" />
    </SectionCard>
  );
}
