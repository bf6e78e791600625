import type {ListMember} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import InitialAvatar from '../../components/InitialAvatar';
import Row from '../../components/Row';

const MAX_AVATAR_COUNT = 3;

export default function MemberAvatars({
  members,
}: {
  members: ListMember[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={0} aria-hidden style={styles.avatars}>
      {members.slice(0, MAX_AVATAR_COUNT).map(({userId, displayName}) => (
        <View key={userId} style={styles.avatar}>
          <InitialAvatar name={displayName} size={26} />
        </View>
      ))}
      {members.length > MAX_AVATAR_COUNT && (
        <AppText variant="caption" color="secondaryText">
          +{members.length - MAX_AVATAR_COUNT}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  avatars: {paddingLeft: 8},
  avatar: {
    marginLeft: -8,
    padding: 2,
    borderRadius: 15,
    backgroundColor: colors.card,
  },
}));
