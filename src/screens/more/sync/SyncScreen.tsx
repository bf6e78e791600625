import {formatCount} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import MenuRow from '../../../components/MenuRow';
import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScreenFooter from '../../../components/ScreenFooter';
import ScrollContent from '../../../components/ScrollContent';
import StateView from '../../../components/StateView';
import SummaryFigures from '../../../components/SummaryFigures';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useSignedInAction} from '../../../hooks/useSignedInAction';
import {useOutboxEntriesQuery} from '../../../queries/outbox';
import {PREFILL_TASK_NAME} from '../../../services/receipts/taskNames';
import type {SyncState} from '../../../stores/syncStore';
import {describeErrorCode} from '../../../utils/errorMessages';
import {UnsentReceiptRow} from '../../rewards/receipts/ReceiptRow';
import OutboxRow from './OutboxRow';
import RefusedChanges from './RefusedChanges';

/** The prefill task fails while OCR is still running, which is not a sync failure. */
function findTaskErrorCode({statusByTask}: SyncState): string | null {
  return (
    Object.entries(statusByTask).find(
      ([name, {errorCode}]) => errorCode && name !== PREFILL_TASK_NAME,
    )?.[1].errorCode ?? null
  );
}

export default function SyncScreen(): ReactElement {
  const sessionStatus = useAppStore('session', state => state.status);
  const sync = useAppStore('sync', state => state);
  const unsentReceipts = useAppStore('receipts', state => state.unsentReceipts);
  const {waitingCount, refusedCount} = sync;
  const {data: entries = []} = useOutboxEntriesQuery();
  const services = useServices();

  const [syncAll, isSyncing] = useExclusiveAction(() =>
    services.sync.runAllTasks(),
  );
  const handleSync = useSignedInAction('sync', syncAll);

  if (sessionStatus === 'guest') {
    return (
      <Screen>
        <StateView
          icon="cloud-queue"
          title="Saved on this phone"
          message="Sign in to back up your lists and scans and see them on your other devices."
          action={{label: 'Sign in', onPress: handleSync}}
        />
      </Screen>
    );
  }

  const errorCode =
    sessionStatus === 'expired' ? 'unauthenticated' : findTaskErrorCode(sync);
  const waitingEntries = entries.filter(entry => entry.errorCode === null);
  const unlistedCount = waitingCount - waitingEntries.length;
  return (
    <Screen>
      <OfflineBanner message="Changes will sync when you reconnect." />
      <ScrollContent>
        <Card>
          <SummaryFigures
            figures={[
              {label: 'Waiting', value: String(waitingCount)},
              {label: 'Receipts', value: String(unsentReceipts.length)},
              {
                label: 'Failed',
                value: String(refusedCount),
                color: refusedCount > 0 ? 'error' : undefined,
              },
            ]}
          />
        </Card>
        {errorCode !== null && sync.isConnected && (
          <Notice tone="warning" message={describeErrorCode(errorCode)} />
        )}
        {refusedCount > 0 && (
          <RefusedChanges
            entries={entries.filter(entry => entry.errorCode !== null)}
          />
        )}
        {unsentReceipts.length > 0 && (
          <RowGroup title="Receipts not sent yet">
            {unsentReceipts.map(receipt => (
              <UnsentReceiptRow
                key={receipt.id}
                receipt={receipt}
                isErrorShown
              />
            ))}
          </RowGroup>
        )}
        {waitingEntries.length > 0 && (
          <RowGroup title="Waiting to sync">
            {waitingEntries.map(entry => (
              <OutboxRow key={entry.id} entry={entry} />
            ))}
            {unlistedCount > 0 && (
              <MenuRow
                icon="more-horiz"
                title={formatCount(unlistedCount, 'more change')}
              />
            )}
          </RowGroup>
        )}
        {waitingCount + refusedCount + unsentReceipts.length === 0 && (
          <StateView
            icon="cloud-done"
            iconColor="success"
            title="Nothing is waiting"
            message="Every change on this phone is saved to your account."
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        <AppButton
          icon="sync"
          title={sessionStatus === 'expired' ? 'Sign in to sync' : 'Sync now'}
          isLoading={isSyncing}
          onPress={handleSync}
        />
      </ScreenFooter>
    </Screen>
  );
}
