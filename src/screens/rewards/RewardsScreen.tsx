import {isCashBackRegion, SECOND_MS, US_ONLY_MESSAGE} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import ActionPill from '../../components/ActionPill';
import AppButton from '../../components/AppButton';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import TabHeader from '../../components/TabHeader';
import {useAppStore} from '../../context/RuntimeContext';
import {useSignedInAction} from '../../hooks/useSignedInAction';
import {useSyncTasks, type SyncControl} from '../../hooks/useSyncTasks';
import type {TabScreenProps} from '../../navigation/types';
import {RECEIPT_TASK_NAMES} from '../../stores/receiptStore';
import {REWARD_TASK_NAMES} from '../../stores/rewardStore';
import ActivitySection from './ActivitySection';
import BalanceSection from './BalanceSection';
import CashBackGuide from './CashBackGuide';
import ReceiptsSection from './receipts/ReceiptsSection';
import SpendingSection from './spending/SpendingSection';
import UnsupportedRegionView from './UnsupportedRegionView';

const TASK_NAMES = [...REWARD_TASK_NAMES, ...RECEIPT_TASK_NAMES];
const POLL_INTERVAL_MS = 30 * SECOND_MS;

function GuestContent({onSignIn}: {onSignIn(): void}): ReactElement {
  return (
    <>
      <Card>
        <StateView
          isInCard
          icon="savings"
          iconColor="success"
          title="Get cash back on groceries"
          message="Turn the receipts you already get into real money."
          action={{label: 'Sign in to start earning', onPress: onSignIn}}
        />
      </Card>
      <CashBackGuide />
    </>
  );
}

function AccountContent({
  isUS,
  sync,
}: {
  isUS: boolean;
  sync: SyncControl;
}): ReactElement {
  const overview = useAppStore('rewards', state => state.overview);
  const hasUnsentReceipts = useAppStore(
    'receipts',
    state => state.unsentReceipts.length > 0,
  );
  if (!overview) {
    return (
      <>
        <LoadState
          subject="your rewards"
          errorCode={sync.errorCode}
          onRetry={sync.refresh}
        />
        {hasUnsentReceipts && <ReceiptsSection />}
      </>
    );
  }
  const hasEntries = overview.entries.length > 0;
  return (
    <>
      {!isUS && <Notice tone="info" icon="public" message={US_ONLY_MESSAGE} />}
      <BalanceSection overview={overview} isUS={isUS} />
      <ReceiptsSection />
      {isUS && !hasEntries && <CashBackGuide />}
      <SpendingSection />
      {hasEntries && <ActivitySection overview={overview} />}
    </>
  );
}

export default function RewardsScreen({
  navigation,
}: TabScreenProps<'Rewards'>): ReactElement {
  const {status, region} = useAppStore('session', state => state);
  const hasOverview = useAppStore('rewards', state => state.overview !== null);
  const isSuspended = useAppStore(
    'rewards',
    state => state.overview?.suspension !== undefined,
  );
  const hasReceipts = useAppStore(
    'receipts',
    ({unsentReceipts, receiptList}) =>
      unsentReceipts.length > 0 || Boolean(receiptList?.receipts.length),
  );
  const sync = useSyncTasks(TASK_NAMES, POLL_INTERVAL_MS);
  const isUS = isCashBackRegion(region);

  const handleAddReceipt = useSignedInAction('add a receipt', () =>
    navigation.navigate('ReceiptCapture'),
  );
  const handleSignIn = (): void =>
    navigation.navigate('SignIn', {purpose: 'earn cash back'});

  return (
    <Screen>
      <TabHeader title="Rewards">
        {hasReceipts && (
          <ActionPill
            icon="search"
            title="Search"
            label="Search receipts"
            onPress={() => navigation.navigate('ReceiptSearch')}
          />
        )}
        {hasOverview && (isUS || hasReceipts) && (
          <ActionPill
            icon="donut-small"
            title="Budget"
            label="Budget and spending"
            onPress={() => navigation.navigate('Spending')}
          />
        )}
      </TabHeader>
      {hasOverview && isUS && (
        <OfflineBanner
          message="Receipts you add are sent later."
          errorCode={sync.errorCode}
        />
      )}
      <ScrollContent sync={sync}>
        {status === 'expired' && (
          <Notice
            tone="warning"
            message="Your session has ended."
            action={{label: 'Sign in', onPress: handleSignIn}}
          />
        )}
        {!isUS && !hasReceipts ? (
          <UnsupportedRegionView />
        ) : status === 'guest' ? (
          <GuestContent onSignIn={handleSignIn} />
        ) : (
          <AccountContent isUS={isUS} sync={sync} />
        )}
      </ScrollContent>
      {isUS && !isSuspended && (
        <ScreenFooter>
          <AppButton
            icon="photo-camera"
            title="Add receipt"
            onPress={handleAddReceipt}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
