import {
  formatCents,
  formatDate,
  MOVEMENT_KINDS,
  MOVEMENT_LABELS,
  REPORT_GROUP_LABELS,
  sumLiability,
  type FinancePeriod,
  type FinanceReport,
  type Liability,
  type MovementKind,
  type ReportInterval,
} from '@cartpenny/domain';
import {Box, Stack} from '@mui/material';
import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import type {TableColumn} from '../../components/DataTable';
import FigureCard from '../../components/FigureCard';
import SecondaryText from '../../components/SecondaryText';
import SectionCard from '../../components/SectionCard';
import SortableTable from '../../components/SortableTable';
import AmountChart from '../reports/AmountChart';
import {
  createAmountColumn,
  describeRange,
  formatPeriod,
} from '../reports/reportFormats';

function sumMovements(period: FinancePeriod, kinds: MovementKind[]): number {
  return sumBy(kinds, kind => period.centsByKind[kind]);
}

function createColumns(
  interval: ReportInterval,
  total: FinancePeriod,
): TableColumn<FinancePeriod>[] {
  return [
    {
      heading: REPORT_GROUP_LABELS[interval],
      total: 'Whole period',
      renderCell: ({id}) => formatPeriod(id),
      getSortValue: ({id}) => id,
    },
    createAmountColumn('Opening', row => sumLiability(row.opening), total),
    ...MOVEMENT_KINDS.map(kind =>
      createAmountColumn(
        MOVEMENT_LABELS[kind],
        row => row.centsByKind[kind],
        total,
      ),
    ),
    createAmountColumn('Closing', row => sumLiability(row.closing), total),
    createAmountColumn('Pending', row => row.closing.pendingCents, total),
    createAmountColumn('Available', row => row.closing.availableCents, total),
  ];
}

function LiabilityCard({
  title,
  liability,
}: {
  title: string;
  liability: Liability;
}): ReactElement {
  return (
    <FigureCard
      title={title}
      value={formatCents(sumLiability(liability))}
      details={[
        ['Pending', formatCents(liability.pendingCents)],
        ['Available', formatCents(liability.availableCents)],
      ]}
    />
  );
}

function MovementCard({
  title,
  period,
  kinds,
}: {
  title: string;
  period: FinancePeriod;
  kinds: MovementKind[];
}): ReactElement {
  return (
    <FigureCard
      title={title}
      value={formatCents(sumMovements(period, kinds))}
      details={kinds.map(kind => [
        MOVEMENT_LABELS[kind],
        formatCents(period.centsByKind[kind]),
      ])}
    />
  );
}

interface FinanceViewProps {
  report: FinanceReport;
  interval: ReportInterval;
  /** True if the report closes now. */
  isCurrent: boolean;
}

export default function FinanceView({
  report,
  interval,
  isCurrent,
}: FinanceViewProps): ReactElement {
  const {periods, total, unsettledPayoutCents} = report;
  const periodIds = periods.map(({id}) => id);
  const listAmounts = (...kinds: MovementKind[]): number[] =>
    periods.map(period => sumMovements(period, kinds));
  return (
    <Stack spacing={2}>
      <SecondaryText>
        {describeRange(report)} The liability is the sum of all shoppers'
        balances, net of their debts.
        {isCurrent &&
          unsettledPayoutCents > 0 &&
          ` Another ${formatCents(unsettledPayoutCents)} is in cash-outs that are held or not yet paid.`}
      </SecondaryText>
      <Stack direction="row" sx={{flexWrap: 'wrap', gap: 2}}>
        <LiabilityCard title="Opening liability" liability={total.opening} />
        <MovementCard
          title="Earned"
          period={total}
          kinds={['credit', 'goodwill', 'reversal']}
        />
        <MovementCard
          title="Cashed out and forfeited"
          period={total}
          kinds={['payout', 'payout_return', 'forfeiture']}
        />
        <LiabilityCard
          title={
            isCurrent
              ? 'Liability now'
              : `Liability on ${formatDate(report.endDate)}`
          }
          liability={total.closing}
        />
      </Stack>
      <Box sx={{display: 'grid', gridTemplateColumns: {lg: '1fr 1fr'}, gap: 2}}>
        <AmountChart
          title={`Liability at the end of each ${interval}`}
          periodIds={periodIds}
          series={[
            {
              label: 'Available',
              color: 'primary',
              amountsCents: periods.map(({closing}) => closing.availableCents),
            },
            {
              label: 'Pending',
              color: 'warning',
              amountsCents: periods.map(({closing}) => closing.pendingCents),
            },
          ]}
        />
        <AmountChart
          title="Credits, payouts and reversals"
          periodIds={periodIds}
          series={[
            {
              label: 'Credits and goodwill',
              color: 'success',
              amountsCents: listAmounts('credit', 'goodwill'),
            },
            {
              label: 'Payouts, net of returns',
              color: 'primary',
              amountsCents: listAmounts('payout', 'payout_return'),
            },
            {
              label: 'Reversals',
              color: 'error',
              amountsCents: listAmounts('reversal'),
            },
          ]}
        />
      </Box>
      <SectionCard
        title={`By ${interval}`}
        emptyMessage={
          periods.length === 0 && "This period hasn't started yet."
        }>
        <SortableTable
          label={`By ${interval}`}
          columns={createColumns(interval, total)}
          rows={periods.toReversed()}
        />
      </SectionCard>
    </Stack>
  );
}
