import {
  formatCents,
  formatElapsedTime,
  QUEUE_AGE_BOUNDS_MS,
  type ReviewStatistics,
} from '@cartpenny/domain';
import {
  Card,
  Stack,
  ToggleButton,
  ToggleButtonGroup,
  Typography,
} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {sum} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {api} from '../../../api';
import FigureCard from '../../../components/FigureCard';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import DataTable, {type TableColumn} from '../../../components/DataTable';
import {REVIEW_QUERY_KEY} from '../reviewQueries';

const DAY_COUNTS = [1, 7, 30, 90];
const NO_VALUE = '–';
const percentFormat = new Intl.NumberFormat('en-US', {
  style: 'percent',
  maximumFractionDigits: 1,
});

function formatDuration(durationMs: number | null): string {
  return durationMs === null ? NO_VALUE : formatElapsedTime(durationMs);
}

function formatShare(count: number, totalCount: number): string {
  return totalCount === 0 ? NO_VALUE : percentFormat.format(count / totalCount);
}

function describeAgeGroup(index: number): string {
  const [minAge, maxAge] = [index - 1, index]
    .map(boundIndex => QUEUE_AGE_BOUNDS_MS[boundIndex])
    .map(ageMs => ageMs && formatElapsedTime(ageMs));
  if (minAge && maxAge) {
    return `${minAge} to ${maxAge}`;
  }
  return maxAge ? `Under ${maxAge}` : `Over ${minAge}`;
}

const REVIEWER_COLUMNS: TableColumn<ReviewStatistics['reviewers'][number]>[] = [
  {heading: 'Reviewer', renderCell: ({email}) => email ?? 'A former reviewer'},
  {
    heading: 'Decisions',
    align: 'right',
    renderCell: row => row.decisionCount.toLocaleString(),
  },
  {
    heading: 'Approved',
    align: 'right',
    renderCell: row => row.approvedCount.toLocaleString(),
  },
  {
    heading: 'Rejected',
    align: 'right',
    renderCell: row => row.rejectedCount.toLocaleString(),
  },
  {
    heading: 'Credited',
    align: 'right',
    renderCell: row => formatCents(row.creditedCents),
  },
  {
    heading: 'Median time to decision',
    align: 'right',
    renderCell: row => formatDuration(row.medianDurationMs),
  },
];

function Statistics({
  waitingCounts,
  oldestAgeMs,
  automatic,
  manual,
  checkedSampleCount,
  wrongSampleCount,
  reviewers,
}: ReviewStatistics): ReactElement {
  return (
    <Stack spacing={2} sx={{flexShrink: 0}}>
      <Stack direction="row" sx={{flexWrap: 'wrap', gap: 2}}>
        <FigureCard
          title="Waiting now"
          value={sum(waitingCounts).toLocaleString()}
          details={[
            ...waitingCounts.map((count, index): [string, number] => [
              describeAgeGroup(index),
              count,
            ]),
            ['Oldest', formatDuration(oldestAgeMs)],
          ]}
        />
        <FigureCard
          title="Median time in the queue"
          value={formatDuration(manual.medianDurationMs)}
          details={[
            ['90th percentile', formatDuration(manual.p90DurationMs)],
            ['Automatic, median', formatDuration(automatic.medianDurationMs)],
          ]}
        />
        <FigureCard
          title="Automatic share"
          value={formatShare(
            automatic.decisionCount,
            automatic.decisionCount + manual.decisionCount,
          )}
          details={[
            ['Approved automatically', automatic.decisionCount],
            ['Decided by reviewers', manual.decisionCount],
            ['Credited automatically', formatCents(automatic.creditedCents)],
            ['Credited by reviewers', formatCents(manual.creditedCents)],
          ]}
        />
        <FigureCard
          title="Sampled error rate"
          value={formatShare(wrongSampleCount, checkedSampleCount)}
          details={[
            ['Samples checked', checkedSampleCount],
            ['Found wrong', wrongSampleCount],
          ]}
        />
      </Stack>
      <Card>
        <Typography variant="h2" sx={{px: 2, pt: 2}}>
          Decisions per reviewer
        </Typography>
        {reviewers.length > 0 ? (
          <DataTable
            label="Decisions per reviewer"
            columns={REVIEWER_COLUMNS}
            rows={reviewers}
          />
        ) : (
          <Typography color="textSecondary" sx={{p: 2}}>
            No reviewer decided a receipt in this period.
          </Typography>
        )}
      </Card>
    </Stack>
  );
}

export default function StatisticsPage(): ReactElement {
  const [dayCount, setDayCount] = useState(7);
  const query = useQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'statistics', dayCount],
    queryFn: () => api.reviews.getStatistics({query: {dayCount}}),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <PageHeader title="Review statistics">
        <ToggleButtonGroup
          exclusive
          size="small"
          color="primary"
          aria-label="Period"
          value={dayCount}>
          {DAY_COUNTS.map(count => (
            <ToggleButton
              key={count}
              value={count}
              sx={{px: 1.5, color: 'text.secondary'}}
              onClick={() => setDayCount(count)}>
              {count === 1 ? '24 hours' : `${count} days`}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
      </PageHeader>
      <QueryView query={query}>
        {statistics => <Statistics {...statistics} />}
      </QueryView>
    </>
  );
}
