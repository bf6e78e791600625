import {
  CONFLICT_KINDS,
  countRowOutcomes,
  MAX_LISTED_IMPORT_ROW_COUNT,
  ROW_OUTCOME_LABELS,
  ROW_OUTCOMES,
  type ConflictKind,
  type ImportResult,
  type RowOutcome,
} from '@cartpenny/domain';
import {Stack, Tab, Tabs, Typography} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../../api';
import QueryView from '../../../components/QueryView';
import SearchField from '../../../components/SearchField';
import PageControls from '../components/PageControls';
import ChoiceButtons from './ChoiceButtons';
import PreviewTable, {type ChoiceProps} from './PreviewTable';

const PLURAL_BY_KIND: Record<ConflictKind, string> = {
  duplicate: 'likely duplicates',
  reusedId: 'reused ids',
  removedRegion: 'removed regions',
};

export interface PreviewProps extends ChoiceProps {
  importId: string;
  result: ImportResult;
}

/** The choice for each row of a kind that has none of its own. */
function KindChoices({
  result,
  choices,
  onChoose,
}: PreviewProps): ReactElement[] {
  return CONFLICT_KINDS.flatMap(kind => {
    const rowCount = result.undecidedCounts?.[kind] ?? 0;
    const label = `All ${rowCount.toLocaleString()} ${PLURAL_BY_KIND[kind]}`;
    return rowCount < 2 ? (
      []
    ) : (
      <Stack
        key={kind}
        direction="row"
        spacing={2}
        sx={{alignItems: 'center', px: 2, py: 1, bgcolor: 'action.hover'}}>
        <Typography variant="body2" sx={{flex: 1}}>
          <b>{label}</b>, except those that you decide one by one
        </Typography>
        <ChoiceButtons
          kind={kind}
          label={label}
          value={choices.byKind?.[kind]}
          onChange={choice =>
            onChoose({...choices, byKind: {...choices.byKind, [kind]: choice}})
          }
        />
      </Stack>
    );
  });
}

/** An import's rows, by outcome. The result must count at least one. */
export default function PreviewRows(props: PreviewProps): ReactElement {
  const {importId, result, choices, onChoose} = props;
  const counts = countRowOutcomes(result);
  const outcomes = ROW_OUTCOMES.filter(outcome => counts[outcome] > 0);
  const [query, setQuery] = useState({
    outcome: outcomes[0]!,
    search: '',
    pageIndex: 0,
  });
  const pageQuery = useQuery({
    queryKey: ['catalogImportRows', importId, query],
    queryFn: () => api.catalog.listImportRows({params: {id: importId}, query}),
    placeholderData: keepPreviousData,
    // Saving an import replaces its rows.
    gcTime: 0,
  });
  return (
    <div>
      <Stack
        direction="row"
        spacing={2}
        sx={{borderBottom: 1, borderColor: 'divider'}}>
        <Tabs
          aria-label="Rows"
          variant="scrollable"
          value={query.outcome}
          onChange={(_event, outcome: RowOutcome) =>
            setQuery({...query, outcome, pageIndex: 0})
          }
          sx={{flex: 1}}>
          {outcomes.map(outcome => (
            <Tab
              key={outcome}
              value={outcome}
              label={`${ROW_OUTCOME_LABELS[outcome]} (${counts[outcome].toLocaleString()})`}
            />
          ))}
        </Tabs>
        <SearchField
          placeholder="Title, id or retailer"
          maxLength={100}
          width={230}
          value={query.search}
          onChange={search => setQuery({...query, search, pageIndex: 0})}
        />
      </Stack>
      {query.outcome === 'undecided' && <KindChoices {...props} />}
      <QueryView query={pageQuery}>
        {({rows, totalCount}) => (
          <>
            <PreviewTable rows={rows} choices={choices} onChoose={onChoose} />
            {totalCount > rows.length && (
              <PageControls
                totalCount={totalCount}
                pageIndex={query.pageIndex}
                onChange={pageIndex => setQuery({...query, pageIndex})}
              />
            )}
          </>
        )}
      </QueryView>
      {counts[query.outcome] > MAX_LISTED_IMPORT_ROW_COUNT && (
        <Typography variant="body2" color="textSecondary" align="right">
          Only {MAX_LISTED_IMPORT_ROW_COUNT.toLocaleString()} of these rows are
          listed.
        </Typography>
      )}
    </div>
  );
}
