import {formatCents, formatShortDate} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import Notice from '../../components/Notice';
import type {RewardOverview} from '../../services/rewards/RewardService';
import BalanceCard from './BalanceCard';
import ConfirmedPayoutNotice from './payouts/ConfirmedPayoutNotice';
import SuspensionCard from './SuspensionCard';

/** The balance, with whatever explains an unexpected one. */
export default function BalanceSection({
  overview: {balance, suspension, recentReversals},
  isUS,
}: {
  overview: RewardOverview;
  isUS: boolean;
}): ReactElement {
  return (
    <>
      {suspension && <SuspensionCard suspension={suspension} />}
      <ConfirmedPayoutNotice />
      <BalanceCard balance={balance} canCashOut={isUS && !suspension} />
      {recentReversals.map(({amountCents, reason, reversedAt}) => (
        <Notice
          key={reason}
          tone="neutral"
          icon="undo"
          message={`We reversed ${formatCents(amountCents)} on ${formatShortDate(reversedAt)}: ${reason}`}
        />
      ))}
    </>
  );
}
