import {isCashBackRegion, US_ONLY_MESSAGE} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import LoadState from '../../../components/LoadState';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import {useSyncTasks} from '../../../hooks/useSyncTasks';
import type {RewardOverview} from '../../../services/rewards/RewardService';
import {REWARD_TASK_NAMES} from '../../../stores/rewardStore';

/** Shows its children once the balance and payout account are known. */
export default function RewardOverviewGate({
  isUSOnly = true,
  children,
}: {
  isUSOnly?: boolean;
  children(overview: RewardOverview): ReactElement;
}): ReactElement {
  const overview = useAppStore('rewards', state => state.overview);
  const region = useAppStore('session', state => state.region);
  const {errorCode, refresh} = useSyncTasks(REWARD_TASK_NAMES);
  if (isUSOnly && !isCashBackRegion(region)) {
    return (
      <StateView
        icon="public"
        title="Not available in your region"
        message={US_ONLY_MESSAGE}
      />
    );
  }
  return overview ? (
    children(overview)
  ) : (
    <LoadState subject="your rewards" errorCode={errorCode} onRetry={refresh} />
  );
}
