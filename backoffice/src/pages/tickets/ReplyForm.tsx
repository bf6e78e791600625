import {
  ticketReplySchema,
  type StaffTicket,
  type TicketReply,
} from '@cartpenny/domain';
import {Button, Stack, TextField, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {api} from '../../api';
import {saveReplyDraft, useReplyDrafts} from './replyDrafts';
import {refetchTickets} from './ticketQueries';

export default function ReplyForm({
  ticket: {id: ticketId, contactEmail, revision},
}: {
  ticket: StaffTicket;
}): ReactElement {
  const draft = useReplyDrafts(drafts => drafts[ticketId]);
  const {data: reply, error} = ticketReplySchema.safeParse(draft);
  const errorMessage = draft?.message.trim() && error?.issues[0]?.message;
  const {mutate: sendReply, isPending} = useMutation({
    mutationFn: (body: TicketReply) =>
      api.tickets.replyToTicket({
        params: {ticketId},
        body: {...body, seenRevision: revision},
      }),
    async onSettled(_response, failure) {
      await refetchTickets();
      if (!failure) {
        saveReplyDraft(ticketId, '');
      }
    },
  });

  const handleSend = (): void => {
    if (reply && !isPending) {
      sendReply(reply);
    }
  };

  return (
    <Stack sx={{p: 2, gap: 1}}>
      <TextField
        label="Reply"
        multiline
        minRows={3}
        maxRows={10}
        value={draft?.message ?? ''}
        error={Boolean(errorMessage)}
        helperText={errorMessage}
        slotProps={{input: {readOnly: isPending}}}
        onChange={event => saveReplyDraft(ticketId, event.target.value)}
        onKeyDown={({key, ctrlKey, metaKey}) =>
          key === 'Enter' && (ctrlKey || metaKey) && handleSend()
        }
      />
      <Stack direction="row" sx={{alignItems: 'center', gap: 2}}>
        <Typography
          variant="caption"
          color="textSecondary"
          sx={{flex: 1, overflowWrap: 'anywhere'}}>
          Goes to the app and to {contactEmail}. Ctrl+Enter sends.
        </Typography>
        <Button
          variant="contained"
          disabled={!reply}
          loading={isPending}
          onClick={handleSend}>
          Send reply
        </Button>
      </Stack>
    </Stack>
  );
}
