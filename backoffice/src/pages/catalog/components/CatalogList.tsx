import type {CatalogPage, CatalogQuery} from '@cartpenny/domain';
import AddIcon from '@mui/icons-material/Add';
import {Box, Button, Card, type SvgIconProps} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import EmptyState from '../../../components/EmptyState';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import SearchField from '../../../components/SearchField';
import {CATALOG_QUERY_KEY, useRetailerOptions} from '../catalogQueries';
import DataTable, {type TableColumn} from '../../../components/DataTable';
import OptionFilter from '../../../components/OptionFilter';
import PageControls from './PageControls';
import type {EditorProps} from './RecordDialog';

interface CatalogListProps<Row, Phase> {
  title: string;
  recordType: string;
  Icon: ComponentType<SvgIconProps>;
  Editor: ComponentType<EditorProps<Row>>;
  columns: TableColumn<Row>[];
  hasRetailerFilter?: boolean;
  phaseOptions?: {value: Phase; label: string}[];
  fetchPage(request: {
    query: CatalogQuery & {phase?: NoInfer<Phase>};
  }): Promise<CatalogPage<Row>>;
  getName(row: Row): string;
  renderAction(row: Row): ReactNode;
}

/** A page that searches, pages through and edits one type of record. */
export default function CatalogList<Row extends {id: string}, Phase = never>({
  title,
  recordType,
  Icon,
  Editor,
  columns,
  hasRetailerFilter = true,
  phaseOptions,
  fetchPage,
  getName,
  renderAction,
}: CatalogListProps<Row, Phase>): ReactElement {
  const [query, setQuery] = useState<CatalogQuery & {phase?: Phase}>({
    search: '',
    pageIndex: 0,
  });
  const [editor, setEditor] = useState<{row: Row | null} | null>(null);
  const retailerOptions = useRetailerOptions();
  const pageQuery = useQuery({
    queryKey: [CATALOG_QUERY_KEY, recordType, query],
    queryFn: () => fetchPage({query}),
    placeholderData: keepPreviousData,
  });
  // A deletion can empty the last page.
  if (
    query.pageIndex > 0 &&
    !pageQuery.isFetching &&
    pageQuery.data?.rows.length === 0
  ) {
    setQuery({...query, pageIndex: query.pageIndex - 1});
  }
  const isFiltered = Boolean(query.search || query.retailerId || query.phase);
  const actionColumn: TableColumn<Row> = {
    heading: 'Actions',
    align: 'right',
    renderCell: row => (
      <Box sx={{display: 'inline-grid', gridTemplateColumns: '64px 64px'}}>
        <Button
          size="small"
          aria-label={`Edit ${getName(row)}`}
          onClick={() => setEditor({row})}>
          Edit
        </Button>
        {renderAction(row)}
      </Box>
    ),
  };
  return (
    <>
      <PageHeader title={title}>
        <SearchField
          placeholder={`Find ${recordType}s`}
          maxLength={100}
          width={230}
          value={query.search}
          onChange={search => setQuery({...query, search, pageIndex: 0})}
        />
        {hasRetailerFilter && (
          <OptionFilter
            label="Retailer"
            options={retailerOptions}
            value={query.retailerId}
            onChange={retailerId =>
              setQuery({...query, retailerId, pageIndex: 0})
            }
          />
        )}
        {phaseOptions && (
          <OptionFilter
            label="Status"
            options={phaseOptions}
            value={query.phase}
            onChange={phase => setQuery({...query, phase, pageIndex: 0})}
          />
        )}
        <Button
          variant="contained"
          startIcon={<AddIcon />}
          onClick={() => setEditor({row: null})}>
          New {recordType}
        </Button>
      </PageHeader>
      <QueryView query={pageQuery}>
        {({rows, totalCount}) => (
          <Card>
            {rows.length === 0 ? (
              <EmptyState
                Icon={Icon}
                title={`No ${recordType}s ${isFiltered ? 'match' : 'yet'}`}
                message={
                  isFiltered
                    ? 'Try fewer words, or clear a filter.'
                    : `Choose New ${recordType}, or upload a spreadsheet under Import.`
                }
              />
            ) : (
              <>
                <DataTable
                  label={title}
                  columns={[...columns, actionColumn]}
                  rows={rows}
                />
                <PageControls
                  totalCount={totalCount}
                  pageIndex={query.pageIndex}
                  onChange={pageIndex => setQuery({...query, pageIndex})}
                />
              </>
            )}
          </Card>
        )}
      </QueryView>
      {editor && <Editor row={editor.row} onClose={() => setEditor(null)} />}
    </>
  );
}
