import {formatCount} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionPill from '../../../components/ActionPill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {OutboxEntry} from '../../../services/sync/OutboxRepository';
import OutboxRow from './OutboxRow';

export default function RefusedChanges({
  entries,
}: {
  entries: OutboxEntry[];
}): ReactElement {
  const {requestConfirmation} = useDialogs();
  const refusedCount = useAppStore('sync', state => state.refusedCount);
  const {outbox} = useServices();
  const handleRetry = useAction(() => outbox.retryRefusedEntries());
  const handleDiscard = useAction((id: string) => outbox.dismissEntry(id));

  const handleDiscardAll = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${formatCount(refusedCount, 'change')}?`,
      message:
        "Discarded changes never reach your account. This can't be undone.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.dismissRefusedEntries();
    }
  });

  return (
    <RowGroup title="Couldn't be synced">
      <Row isWrapping style={styles.actions}>
        <ActionPill icon="refresh" title="Try again" onPress={handleRetry} />
        <ActionPill
          icon="delete-sweep"
          title="Discard all"
          onPress={handleDiscardAll}
        />
      </Row>
      {entries.map(entry => (
        <OutboxRow key={entry.id} entry={entry}>
          <IconButton
            icon="close"
            label={`Discard: ${entry.description}`}
            onPress={() => handleDiscard(entry.id)}
          />
        </OutboxRow>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({actions: {paddingHorizontal: 15}});
