import {formatCents} from '@cartpenny/domain';
import {Box, useTheme} from '@mui/material';
import {BarChart} from '@mui/x-charts/BarChart';
import type {ReactElement} from 'react';
import SectionCard from '../../components/SectionCard';
import {formatPeriod} from './reportFormats';

const axisFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  notation: 'compact',
  maximumSignificantDigits: 3,
});

interface AmountChartProps {
  title: string;
  periodIds: string[];
  series: {
    label: string;
    color: 'primary' | 'success' | 'warning' | 'error';
    amountsCents: number[];
  }[];
}

/** Stacked bars by day or month. The table below a chart has the same figures. */
export default function AmountChart({
  title,
  periodIds,
  series,
}: AmountChartProps): ReactElement {
  const {palette} = useTheme();
  const hasAmounts = series.some(({amountsCents}) =>
    amountsCents.some(Boolean),
  );
  return (
    <SectionCard
      title={title}
      emptyMessage={!hasAmounts && 'Nothing in this period.'}>
      <Box sx={{px: 1}}>
        <BarChart
          skipAnimation
          height={220}
          grid={{horizontal: true}}
          margin={{top: 8, bottom: 8, left: 0}}
          xAxis={[
            {
              data: periodIds,
              valueFormatter: (id: string) => formatPeriod(id, 'MMM D'),
              tickLabelMinGap: 16,
              disableTicks: true,
            },
          ]}
          yAxis={[
            {
              width: 64,
              tickNumber: 4,
              valueFormatter: (cents: number) => axisFormat.format(cents / 100),
              disableLine: true,
              disableTicks: true,
            },
          ]}
          series={series.map(({label, color, amountsCents}) => ({
            label,
            color: palette[color].main,
            data: amountsCents,
            stack: 'total',
            valueFormatter: cents => formatCents(cents ?? 0),
          }))}
        />
      </Box>
    </SectionCard>
  );
}
