import {
  LIST_POLL_TIMEOUT_SECONDS,
  SECOND_MS,
  type ShoppingList,
} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionPill from '../../components/ActionPill';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../components/FloatingButton';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import TabHeader from '../../components/TabHeader';
import {useAppStore} from '../../context/RuntimeContext';
import {useSyncTasks} from '../../hooks/useSyncTasks';
import type {TabScreenProps} from '../../navigation/types';
import {LIST_TASK_NAME} from '../../stores/listStore';
import DepartureNotices from './DepartureNotices';
import JoinDialog from './JoinDialog';
import ListCard from './ListCard';
import ListFormDialog from './ListFormDialog';
import ListSyncStatus from './ListSyncStatus';
import {useListRemoval} from './useListRemoval';

const TASK_NAMES = [LIST_TASK_NAME];

export default function ListsScreen({
  navigation,
}: TabScreenProps<'Lists'>): ReactElement {
  const sync = useSyncTasks(TASK_NAMES, LIST_POLL_TIMEOUT_SECONDS * SECOND_MS);
  const lists = useAppStore('lists', state => state.lists);
  const hasRefreshed = useAppStore('lists', state => state.hasRefreshed);
  const sessionStatus = useAppStore('session', state => state.status);
  const getRemovalAction = useListRemoval();
  const [form, setForm] = useState<{list?: ShoppingList} | null>(null);
  const [isJoining, setIsJoining] = useState(false);

  const handleCreate = (): void => setForm({});
  const isAwaitingDownload =
    lists.length === 0 && !hasRefreshed && sessionStatus === 'signed_in';

  return (
    <Screen>
      <TabHeader title="Lists">
        <ActionPill
          icon="link"
          title="Join a list"
          onPress={() => setIsJoining(true)}
        />
      </TabHeader>
      {!isAwaitingDownload && <ListSyncStatus errorCode={sync.errorCode} />}
      <ScrollContent sync={sync}>
        <DepartureNotices />
        {lists.map(list => (
          <ListCard
            key={list.id}
            list={list}
            actions={[
              {
                label: 'Rename list',
                icon: 'edit',
                onPress: () => setForm({list}),
              },
              getRemovalAction(list),
            ]}
            onPress={() => navigation.navigate('ListDetail', {listId: list.id})}
          />
        ))}
        {lists.length === 0 &&
          (isAwaitingDownload ? (
            <LoadState
              subject="your lists"
              errorCode={sync.errorCode}
              onRetry={sync.refresh}
            />
          ) : (
            <StateView
              icon="checklist"
              title="No lists yet"
              message="Plan your next trip. Lists work without a signal and find their own coupons."
              action={{label: 'Create a list', onPress: handleCreate}}
            />
          ))}
        {lists.length > 0 && sessionStatus === 'guest' && (
          <Notice
            tone="info"
            message="These lists are only on this phone. Sign in to back them up and share them."
            action={{
              label: 'Sign in',
              onPress: () =>
                navigation.navigate('SignIn', {purpose: 'share your lists'}),
            }}
          />
        )}
        <View style={styles.buttonClearance} />
      </ScrollContent>
      <FloatingButton label="New list" onPress={handleCreate} />
      {form && (
        <ListFormDialog list={form.list} onClose={() => setForm(null)} />
      )}
      {isJoining && <JoinDialog onClose={() => setIsJoining(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttonClearance: {height: FLOATING_BUTTON_CLEARANCE},
});
