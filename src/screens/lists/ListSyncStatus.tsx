import {formatCount} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import {useAppStore} from '../../context/RuntimeContext';
import {LIST_QUEUE_NAME} from '../../stores/listStore';

/** Says why a signed-in user's changes are not reaching other devices. It shows nothing while they are. */
export default function ListSyncStatus({
  errorCode,
}: {
  errorCode: string | null;
}): ReactElement | null {
  const navigation = useNavigation();
  const status = useAppStore('session', state => state.status);
  const refusedCount = useAppStore('sync', state => state.refusedCount);
  const queueErrorCode = useAppStore(
    'sync',
    state => state.statusByTask[LIST_QUEUE_NAME]?.errorCode,
  );

  if (status === 'guest') {
    return null;
  }
  if (status === 'expired') {
    return (
      <View style={styles.notice}>
        <Notice
          tone="warning"
          message="Sign in again to sync your changes."
          action={{
            label: 'Sign in',
            onPress: () =>
              navigation.navigate('SignIn', {purpose: 'sync your lists'}),
          }}
        />
      </View>
    );
  }
  return (
    <>
      <OfflineBanner
        message="Changes will sync later."
        errorCode={errorCode ?? queueErrorCode}
      />
      {refusedCount > 0 && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            message={`${formatCount(refusedCount, 'change')} couldn't be synced.`}
            action={{
              label: 'Review',
              onPress: () => navigation.navigate('Sync'),
            }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: 10, marginTop: 10},
});
