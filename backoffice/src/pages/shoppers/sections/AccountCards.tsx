import {
  formatCents,
  formatDate,
  formatPayoutDestination,
  getRegionName,
  PAYOUT_METHOD_LABELS,
  type AccountRelation,
  type ShopperRecord,
} from '@cartpenny/domain';
import {Box, List, ListItem, ListItemText} from '@mui/material';
import type {ReactElement} from 'react';
import DetailList from '../../../components/DetailList';
import FigureCard from '../../../components/FigureCard';
import SectionCard from '../../../components/SectionCard';
import ShopperLink from '../../../components/ShopperLink';
import Timestamp from '../../../components/Timestamp';
import AccountChips from '../AccountChips';

const RELATION_LABELS: Record<AccountRelation, string> = {
  destination: 'payout destination',
  mailbox: 'mailbox',
  image: 'receipt image',
  purchase: 'purchase',
};
const listFormat = new Intl.ListFormat('en');

export function BalanceCard({record}: {record: ShopperRecord}): ReactElement {
  const {availableCents, pendingCents, earnedCents} = record.balance;
  return (
    <div>
      <FigureCard
        title={
          availableCents < 0
            ? 'Owed, to be taken from later credits'
            : 'Available balance'
        }
        value={formatCents(availableCents)}
        details={[
          ['Pending', formatCents(pendingCents)],
          ['Earned in total', formatCents(earnedCents)],
        ]}
      />
    </div>
  );
}

export function AccountCard({record}: {record: ShopperRecord}): ReactElement {
  const {lastContactAt, payoutAccount} = record;
  return (
    <SectionCard title="Account">
      <Box sx={{p: 2}}>
        <DetailList
          valuesByLabel={{
            Status: (
              <AccountChips
                isSuspended={record.suspension !== null}
                staffRoles={record.staffRoles}
              />
            ),
            'E-mail': record.email,
            Region: getRegionName(record.region),
            Joined: formatDate(record.createdAt),
            'Last seen': lastContactAt && <Timestamp instant={lastContactAt} />,
            ...(payoutAccount && {
              [PAYOUT_METHOD_LABELS[payoutAccount.method]]:
                formatPayoutDestination(payoutAccount.destination),
            }),
            Id: record.id,
          }}
        />
      </Box>
    </SectionCard>
  );
}

export function RelatedAccountsCard({
  record: {relatedAccounts},
}: {
  record: ShopperRecord;
}): ReactElement {
  return (
    <SectionCard
      title="Related accounts"
      emptyMessage={
        relatedAccounts.length === 0 &&
        'No other account shares a payout destination, mailbox, receipt image or purchase.'
      }>
      <List dense>
        {relatedAccounts.map(({userId, email, isSuspended, relations}) => (
          <ListItem key={userId ?? 'deleted'} sx={{gap: 1}}>
            <ListItemText
              primary={<ShopperLink id={userId} email={email} />}
              secondary={`Same ${listFormat.format(relations.map(relation => RELATION_LABELS[relation]))}`}
            />
            {isSuspended && <AccountChips isSuspended />}
          </ListItem>
        ))}
      </List>
    </SectionCard>
  );
}
