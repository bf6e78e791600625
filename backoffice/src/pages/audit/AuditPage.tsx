import {
  AUDIT_FILE_NAME,
  auditFilterSchema,
  MAX_STAFF_SEARCH_LENGTH,
  type AuditEntry,
} from '@cartpenny/domain';
import HistoryIcon from '@mui/icons-material/History';
import {Box, Card, Stack} from '@mui/material';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {api} from '../../api';
import DataTable, {type TableColumn} from '../../components/DataTable';
import DownloadButton from '../../components/DownloadButton';
import EmptyState from '../../components/EmptyState';
import FilterBar from '../../components/FilterBar';
import OptionFilter from '../../components/OptionFilter';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import SearchField from '../../components/SearchField';
import SecondaryText from '../../components/SecondaryText';
import ShowMoreButton from '../../components/ShowMoreButton';
import Timestamp from '../../components/Timestamp';
import {useUrlFilters} from '../../components/useUrlFilters';
import DateRangeFilter from '../reports/DateRangeFilter';
import {
  useReportOptionsQuery,
  type ReportOptions,
} from '../reports/reportQueries';
import {useStaffQuery} from '../staff/staffQueries';
import AuditSubject from './AuditSubject';
import {describeAction, describeDetails} from './describeAuditEntry';

function createColumns(timeZone: string): TableColumn<AuditEntry>[] {
  return [
    {
      heading: 'Time',
      renderCell: ({createdAt}) => (
        <Timestamp instant={createdAt} timeZone={timeZone} />
      ),
    },
    {
      heading: 'By',
      renderCell: ({staffUserId, staffEmail}) =>
        staffEmail ??
        (staffUserId ? `Deleted account ${staffUserId}` : 'Server or operator'),
    },
    {
      heading: 'Action',
      renderCell: ({action}) => (
        <Box sx={{whiteSpace: 'nowrap'}}>{describeAction(action)}</Box>
      ),
    },
    {
      heading: 'Subject',
      renderCell: entry => (
        <Box sx={{minWidth: 260}}>
          <AuditSubject {...entry} />
        </Box>
      ),
    },
    {
      heading: 'Details',
      renderCell: ({details}) => (
        <Box sx={{maxWidth: '34vw'}}>
          <SecondaryText>{describeDetails(details)}</SecondaryText>
        </Box>
      ),
    },
  ];
}

function FilteredLog({today, timeZone}: ReportOptions): ReactElement {
  const [filters, updateFilters] = useUrlFilters(auditFilterSchema);
  const members = useStaffQuery().data ?? [];
  const query = useInfiniteQuery({
    queryKey: ['audit', filters],
    queryFn: ({pageParam: cursor, signal}) =>
      api.audit.searchEntries({query: {...filters, cursor}, signal}),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({nextCursor}) => nextCursor,
    select: ({pages}) => ({
      actions: pages[0]!.actions,
      entries: pages.flatMap(({entries}) => entries),
    }),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <PageHeader title="Audit log">
        <DownloadButton
          fileName={AUDIT_FILE_NAME}
          fetchFile={options =>
            api.audit.downloadEntries({...options, query: filters})
          }
        />
      </PageHeader>
      <FilterBar>
        <SearchField
          placeholder="A whole e-mail address or id"
          maxLength={MAX_STAFF_SEARCH_LENGTH}
          value={filters.search}
          onChange={search => updateFilters({search: search || undefined})}
        />
        <OptionFilter
          label="By"
          width={270}
          options={members.map(({id, email}) => ({value: id, label: email}))}
          value={filters.staffUserId}
          onChange={staffUserId => updateFilters({staffUserId})}
        />
        <OptionFilter
          label="Action"
          width={260}
          options={(query.data?.actions ?? []).map(value => ({
            value,
            label: describeAction(value),
          }))}
          value={filters.action}
          onChange={action => updateFilters({action})}
        />
        <DateRangeFilter
          isOptional
          today={today}
          range={filters}
          onChange={updateFilters}
        />
      </FilterBar>
      <QueryView query={query}>
        {({entries}) => (
          <Stack spacing={2}>
            <SecondaryText>
              Times are in the {timeZone} time zone.
            </SecondaryText>
            <Card>
              {entries.length > 0 ? (
                <DataTable
                  label="Audit log"
                  columns={createColumns(timeZone)}
                  rows={entries}
                />
              ) : (
                <EmptyState
                  Icon={HistoryIcon}
                  title="No entries match"
                  message="Enter a whole e-mail address or id, or clear a filter."
                />
              )}
              <ShowMoreButton query={query} />
            </Card>
          </Stack>
        )}
      </QueryView>
    </>
  );
}

export default function AuditPage(): ReactElement {
  return (
    <QueryView query={useReportOptionsQuery()}>
      {options => <FilteredLog {...options} />}
    </QueryView>
  );
}
