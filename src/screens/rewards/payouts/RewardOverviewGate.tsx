import type {ReactElement} from 'react';
import LoadState from '../../../components/LoadState';
import {useAppStore} from '../../../context/RuntimeContext';
import {useSyncTasks} from '../../../hooks/useSyncTasks';
import type {RewardOverview} from '../../../services/rewards/RewardService';
import {REWARD_TASK_NAMES} from '../../../stores/rewardStore';

/** Shows its children once the balance and payout account are known. */
export default function RewardOverviewGate({
  subject,
  children,
}: {
  subject: string;
  children(overview: RewardOverview): ReactElement;
}): ReactElement {
  const overview = useAppStore('rewards', state => state.overview);
  const {errorCode, refresh} = useSyncTasks(REWARD_TASK_NAMES);
  return overview ? (
    children(overview)
  ) : (
    <LoadState subject={subject} errorCode={errorCode} onRetry={refresh} />
  );
}
