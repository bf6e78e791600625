import {ticketReplyFormSchema} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {TextInput} from 'react-native';
import AppButton from '../../../components/AppButton';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import ScreenFooter from '../../../components/ScreenFooter';
import {useAppStore} from '../../../context/RuntimeContext';
import {MIN_TOUCH_SIZE, usePalette} from '../../../context/theme';
import {useAction, useExclusiveAction} from '../../../hooks/useAction';
import type {LocalTicket} from '../../../services/tickets/TicketRepository';
import {describeError} from '../../../utils/errorMessages';

export default function MessageComposer({
  ticket,
}: {
  ticket: LocalTicket;
}): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const {draftsByKey, saveDraftText, sendMessage} = useAppStore(
    'tickets',
    state => state,
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const message = draftsByKey[ticket.id]?.message ?? '';

  const handleTextChange = useAction((text: string) => {
    setErrorMessage(undefined);
    return saveDraftText(ticket.id, {message: text});
  });
  const [handleSend, isSending] = useExclusiveAction(async () => {
    const result = ticketReplyFormSchema.safeParse({message});
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success) {
      await sendMessage(ticket, message).catch((error: unknown) =>
        setErrorMessage(describeError(error)),
      );
    }
  });

  return (
    <ScreenFooter>
      {errorMessage !== undefined && (
        <Notice tone="error" message={errorMessage} />
      )}
      <Row style={styles.composer}>
        <TextInput
          aria-label="Reply"
          placeholder={
            ticket.status === 'closed' ? 'Reply to reopen' : 'Write a reply'
          }
          placeholderTextColor={palette.secondaryText}
          multiline
          readOnly={isSending}
          value={message}
          numberOfLines={message === '' ? 1 : undefined}
          style={styles.input}
          onChangeText={handleTextChange}
        />
        <AppButton
          title="Send"
          isDisabled={message.trim() === ''}
          isLoading={isSending}
          onPress={handleSend}
        />
      </Row>
    </ScreenFooter>
  );
}

const useStyles = makeStyles(({colors}) => ({
  composer: {alignItems: 'flex-end'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 136,
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: 16,
  },
}));
