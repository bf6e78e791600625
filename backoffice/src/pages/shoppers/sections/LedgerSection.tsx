import {
  formatCents,
  type RecordRow,
  type ShopperRecord,
} from '@cartpenny/domain';
import {Button, Chip, type ChipProps} from '@mui/material';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import type {TableColumn} from '../../../components/DataTable';
import SecondaryText from '../../../components/SecondaryText';
import Timestamp from '../../../components/Timestamp';
import ReceiptLink from './ReceiptLink';
import TableSection from './TableSection';

type Entry = RecordRow<'entries'>;

const CHIP_BY_STATE: Record<Entry['state'], ChipProps> = {
  pending: {label: 'Pending', color: 'warning'},
  available: {label: 'Cleared', color: 'success'},
  paid: {label: 'Debited'},
  reversed: {label: 'Reversed', color: 'error'},
};

export function describeEntry({offerTitle, amountCents}: Entry): string {
  return offerTitle ?? (amountCents < 0 ? 'Cash-out' : 'Goodwill credit');
}

interface LedgerSectionProps {
  record: ShopperRecord;
  onOpenReceipt(receiptId: string): void;
  /** Absent if the staff member may not reverse a credit. */
  onReverse?(entry: Entry): void;
}

function createColumns({
  onOpenReceipt,
  onReverse,
}: LedgerSectionProps): TableColumn<Entry>[] {
  return compact<TableColumn<Entry> | undefined>([
    {
      heading: 'Date',
      renderCell: ({createdAt}) => <Timestamp instant={createdAt} />,
    },
    {
      heading: 'Entry',
      renderCell: entry => (
        <>
          {entry.receiptId ? (
            <ReceiptLink onOpen={() => onOpenReceipt(entry.receiptId!)}>
              {describeEntry(entry)}
            </ReceiptLink>
          ) : (
            describeEntry(entry)
          )}
          <SecondaryText>{entry.goodwillReason}</SecondaryText>
          <SecondaryText>
            {entry.reversalReason && `Reversed: ${entry.reversalReason}`}
          </SecondaryText>
        </>
      ),
    },
    {
      heading: 'State',
      renderCell: ({state, amountCents}) => (
        <Chip
          size="small"
          variant="outlined"
          {...(state === 'reversed' && amountCents < 0
            ? {label: 'Returned'}
            : CHIP_BY_STATE[state])}
        />
      ),
    },
    {
      heading: 'Amount',
      align: 'right',
      renderCell: ({state, amountCents}) =>
        state === 'reversed' ? (
          <s>{formatCents(amountCents)}</s>
        ) : (
          formatCents(amountCents)
        ),
    },
    onReverse && {
      heading: 'Action',
      align: 'right',
      renderCell: entry =>
        ['pending', 'available'].includes(entry.state) && (
          <Button
            size="small"
            aria-label={`Reverse ${formatCents(entry.amountCents)} for ${describeEntry(entry)}`}
            sx={{my: -0.5}}
            onClick={() => onReverse(entry)}>
            Reverse
          </Button>
        ),
    },
  ]);
}

export default function LedgerSection(props: LedgerSectionProps): ReactElement {
  return (
    <TableSection
      record={props.record}
      name="entries"
      title="Ledger"
      columns={createColumns(props)}
    />
  );
}
