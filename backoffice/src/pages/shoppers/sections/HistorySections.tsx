import {
  formatCents,
  formatDate,
  formatTicketReference,
  type RecordRow,
  type ShopperRecord,
} from '@cartpenny/domain';
import {Chip, Link} from '@mui/material';
import type {ReactElement} from 'react';
import {Link as RouterLink} from 'react-router';
import type {TableColumn} from '../../../components/DataTable';
import SecondaryText from '../../../components/SecondaryText';
import Timestamp from '../../../components/Timestamp';
import {
  describeDestination,
  describeStatusReason,
  getStatusAppearance,
} from '../../payouts/describePayout';
import StatusLabel from '../../review/StatusLabel';
import TicketStatusChip from '../../tickets/TicketStatusChip';
import ReceiptLink from './ReceiptLink';
import TableSection from './TableSection';

function createReceiptColumns(
  onOpenReceipt: (receiptId: string) => void,
): TableColumn<RecordRow<'receipts'>>[] {
  return [
    {
      heading: 'Sent',
      renderCell: ({submittedAt}) => <Timestamp instant={submittedAt} />,
    },
    {
      heading: 'Purchase',
      renderCell: ({id, retailerName, purchaseDate, rejectReason}) => (
        <>
          <ReceiptLink onOpen={() => onOpenReceipt(id)}>
            {retailerName ?? 'Unknown store'}, {formatDate(purchaseDate)}
          </ReceiptLink>
          <SecondaryText>{rejectReason}</SecondaryText>
        </>
      ),
    },
    {
      heading: 'Result',
      renderCell: ({status}) => <StatusLabel status={status} />,
    },
    {
      heading: 'Total',
      align: 'right',
      renderCell: ({totalCents}) =>
        totalCents !== null && formatCents(totalCents),
    },
    {
      heading: 'Cash back',
      align: 'right',
      renderCell: ({creditedCents}) => formatCents(creditedCents),
    },
  ];
}

export function ReceiptsSection({
  record,
  onOpenReceipt,
}: {
  record: ShopperRecord;
  onOpenReceipt(receiptId: string): void;
}): ReactElement {
  return (
    <TableSection
      record={record}
      name="receipts"
      title="Receipts"
      columns={createReceiptColumns(onOpenReceipt)}
    />
  );
}

function createPayoutColumns(
  hasLinks: boolean,
): TableColumn<RecordRow<'payouts'>>[] {
  return [
    {
      heading: 'Requested',
      renderCell: ({createdAt}) => <Timestamp instant={createdAt} />,
    },
    {
      heading: 'Destination',
      renderCell: payout => (
        <>
          {hasLinks ? (
            <Link component={RouterLink} to={`/payouts?search=${payout.id}`}>
              {describeDestination(payout)}
            </Link>
          ) : (
            describeDestination(payout)
          )}
          <SecondaryText>
            {payout.status !== 'sent' && describeStatusReason(payout)}
          </SecondaryText>
        </>
      ),
    },
    {
      heading: 'Status',
      renderCell: payout => (
        <Chip
          size="small"
          variant="outlined"
          {...getStatusAppearance(payout)}
        />
      ),
    },
    {
      heading: 'Amount',
      align: 'right',
      renderCell: ({amountCents}) => formatCents(amountCents),
    },
  ];
}

export function PayoutsSection({
  record,
  hasLinks,
}: {
  record: ShopperRecord;
  hasLinks: boolean;
}): ReactElement {
  return (
    <TableSection
      record={record}
      name="payouts"
      title="Payouts"
      columns={createPayoutColumns(hasLinks)}
    />
  );
}

const ACTIVATION_COLUMNS: TableColumn<RecordRow<'activations'>>[] = [
  {
    heading: 'Activated',
    renderCell: ({activatedAt}) => <Timestamp instant={activatedAt} />,
  },
  {heading: 'Offer', renderCell: ({title}) => title},
  {
    heading: 'Kind',
    renderCell: ({cashBack}) => (cashBack ? 'Cash back' : 'Coupon'),
  },
  {
    heading: 'Times credited',
    align: 'right',
    renderCell: ({cashBack, creditCount}) => cashBack && creditCount,
  },
  {
    heading: 'Amount',
    align: 'right',
    renderCell: ({amountCents}) => formatCents(amountCents),
  },
];

export function ActivationsSection({
  record,
}: {
  record: ShopperRecord;
}): ReactElement {
  return (
    <TableSection
      record={record}
      name="activations"
      title="Activations"
      columns={ACTIVATION_COLUMNS}
    />
  );
}

const TICKET_COLUMNS: TableColumn<RecordRow<'tickets'>>[] = [
  {
    heading: 'Updated',
    renderCell: ({updatedAt}) => <Timestamp instant={updatedAt} />,
  },
  {
    heading: 'Ticket',
    renderCell: ({id, excerpt}) => (
      <>
        <Link component={RouterLink} to={`/tickets/${id}`}>
          {formatTicketReference(id)}
        </Link>
        <SecondaryText>{excerpt}</SecondaryText>
      </>
    ),
  },
  {
    heading: 'Status',
    renderCell: ({status}) => <TicketStatusChip status={status} />,
  },
];

export function TicketsSection({
  record,
}: {
  record: ShopperRecord;
}): ReactElement {
  return (
    <TableSection
      record={record}
      name="tickets"
      title="Tickets"
      columns={TICKET_COLUMNS}
    />
  );
}
