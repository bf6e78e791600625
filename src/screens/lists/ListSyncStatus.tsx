import {formatCount} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import {useAppStore} from '../../context/RuntimeContext';
import {useRefusedChangeCount} from '../../queries/lists';
import {LIST_QUEUE_NAME} from '../../stores/listStore';

function RefusalNotice({listId}: {listId?: string}): ReactElement | null {
  const navigation = useNavigation();
  const refusedCount = useRefusedChangeCount(listId);
  return refusedCount === 0 ? null : (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        message={`${formatCount(refusedCount, 'change')} couldn't be synced.`}
        action={{label: 'Review', onPress: () => navigation.navigate('Sync')}}
      />
    </View>
  );
}

/** Says why a signed-in user's changes are not reaching other devices. It shows nothing while they are. */
export default function ListSyncStatus({
  listId,
  errorCode,
}: {
  /** Restricts the refused changes to one list's. */
  listId?: string;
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
      {refusedCount > 0 && <RefusalNotice listId={listId} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: 10, marginTop: 10},
});
