import {
  hasStaffRole,
  isOwnAccount,
  shopperRecordQuerySchema,
  type ShopperRecord,
} from '@cartpenny/domain';
import {Alert, Box, Button, Stack} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {Link} from 'react-router';
import {api} from '../../api';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import Timestamp from '../../components/Timestamp';
import {useUrlFilters} from '../../components/useUrlFilters';
import {useCurrentUser} from '../../currentUser';
import ReceiptDialog from '../review/reports/ReceiptDialog';
import GoodwillDialog from './dialogs/GoodwillDialog';
import RestorationDialog from './dialogs/RestorationDialog';
import ReversalDialog from './dialogs/ReversalDialog';
import SuspensionDialog from './dialogs/SuspensionDialog';
import {
  AccountCard,
  BalanceCard,
  RelatedAccountsCard,
} from './sections/AccountCards';
import {
  ActivationsSection,
  PayoutsSection,
  ReceiptsSection,
  TicketsSection,
} from './sections/HistorySections';
import LedgerSection from './sections/LedgerSection';
import NotesSection from './sections/NotesSection';
import {SHOPPER_QUERY_KEY} from './shopperQueries';

function RecordView({
  record,
  onRefresh,
}: {
  record: ShopperRecord;
  onRefresh(): void;
}): ReactElement {
  const user = useCurrentUser();
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const dialogProps = {record, onClose: () => setDialog(null)};
  const isAdmin = hasStaffRole(user.staffRoles, 'admin');
  const isOwnRecord = isOwnAccount(user, record);
  const canCorrect = hasStaffRole(user.staffRoles, 'support') && !isOwnRecord;
  const {suspension} = record;

  /** A reviewer can credit an offer from the receipt. */
  function handleReceiptClose(): void {
    setDialog(null);
    onRefresh();
  }
  const openReceipt = (receiptId: string): void =>
    setDialog(
      <ReceiptDialog receiptId={receiptId} onClose={handleReceiptClose} />,
    );

  return (
    <>
      <PageHeader title={record.displayName}>
        {isAdmin && (
          <Button component={Link} to={`/audit?search=${record.id}`}>
            Audit log
          </Button>
        )}
        {canCorrect && (
          <Button
            variant="outlined"
            onClick={() => setDialog(<GoodwillDialog {...dialogProps} />)}>
            Give goodwill
          </Button>
        )}
        {canCorrect && isAdmin && (
          <Button
            variant="contained"
            color={suspension ? 'primary' : 'error'}
            onClick={() =>
              setDialog(
                suspension ? (
                  <RestorationDialog {...dialogProps} />
                ) : (
                  <SuspensionDialog {...dialogProps} />
                ),
              )
            }>
            {suspension ? 'Restore' : 'Suspend'}
          </Button>
        )}
      </PageHeader>
      <Stack spacing={2}>
        {suspension && (
          <Alert severity="error">
            Earning and cash-out are suspended since{' '}
            <Timestamp instant={suspension.createdAt} />.{' '}
            {suspension.reason ??
              'An earlier account with this address was suspended.'}
          </Alert>
        )}
        {isOwnRecord && (
          <Alert severity="info">
            This account has your mailbox, so a colleague must make any
            correction.
          </Alert>
        )}
        <Box
          sx={{
            display: 'grid',
            gridTemplateColumns: {
              xs: 'minmax(0, 1fr)',
              lg: '360px minmax(0, 1fr)',
            },
            alignItems: 'start',
            gap: 2,
          }}>
          <Stack spacing={2}>
            <BalanceCard record={record} />
            <RelatedAccountsCard record={record} />
            <AccountCard record={record} />
            <NotesSection record={record} />
          </Stack>
          <Stack spacing={2}>
            <LedgerSection
              record={record}
              onOpenReceipt={openReceipt}
              onReverse={
                canCorrect
                  ? entry =>
                      setDialog(
                        <ReversalDialog {...dialogProps} entry={entry} />,
                      )
                  : undefined
              }
            />
            <ReceiptsSection record={record} onOpenReceipt={openReceipt} />
            <PayoutsSection record={record} hasLinks={isAdmin} />
            <ActivationsSection record={record} />
            <TicketsSection record={record} />
          </Stack>
        </Box>
      </Stack>
      {dialog}
    </>
  );
}

export default function RecordPage({
  shopperId,
}: {
  shopperId: string;
}): ReactElement {
  const [pageIndexes] = useUrlFilters(shopperRecordQuerySchema);
  const query = useQuery({
    queryKey: [SHOPPER_QUERY_KEY, shopperId, pageIndexes],
    queryFn: () =>
      api.shoppers.getRecord({params: {shopperId}, query: pageIndexes}),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return (
    <QueryView query={query}>
      {record => <RecordView record={record} onRefresh={query.refetch} />}
    </QueryView>
  );
}
