import {formatDateTime, type TicketMessage} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';

/** One message of a conversation. Its children are its attachments. */
export default function MessageBubble({
  message: {author, text, createdAt},
  children,
}: PropsWithChildren<{message: TicketMessage}>): ReactElement {
  const styles = useStyles();
  const isOwn = author === 'shopper';
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <AppText variant="caption" color="secondaryText">
        {isOwn ? 'You' : 'Support'} · {formatDateTime(createdAt)}
      </AppText>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.supportBubble,
        ]}>
        <AppText variant="large" color={isOwn ? 'onFill' : 'text'} selectable>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  message: {alignItems: 'flex-start', gap: 4, paddingTop: 4},
  ownMessage: {alignItems: 'flex-end'},
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 16,
  },
  ownBubble: {borderTopRightRadius: 4, backgroundColor: colors.primaryFill},
  supportBubble: {
    borderTopLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
