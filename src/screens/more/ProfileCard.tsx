import {Card, makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import InitialAvatar from '../../components/InitialAvatar';
import {layoutStyles} from '../../components/layoutStyles';
import Row from '../../components/Row';
import {useAppStore} from '../../context/RuntimeContext';

const AVATAR_SIZE = 60;

export default function ProfileCard({
  children,
}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const user = useAppStore('session', state => state.user);
  return (
    <Card>
      <Row gap={15}>
        {user ? (
          <InitialAvatar name={user.displayName} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.guestAvatar}>
            <AppIcon name="person" size={32} color="link" />
          </View>
        )}
        <View style={layoutStyles.fill}>
          <AppText variant="heading">{user?.displayName ?? 'Guest'}</AppText>
          <AppText color="secondaryText">
            {user?.email ??
              'Earn cash back, share lists and sync your phones with a free account.'}
          </AppText>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  guestAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
}));
