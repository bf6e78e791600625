import {IMPORT_KINDS, type ImportKind} from '@cartpenny/domain';
import {Box, Tab, Tabs, Typography} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../api';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import ColumnGuide from './import/ColumnGuide';
import {IMPORT_KIND_DETAILS} from './import/importKinds';
import ImportReport from './import/ImportReport';
import {IMPORTS_QUERY_KEY} from './import/ResultDetails';
import UploadForm from './import/UploadForm';

const POLL_INTERVAL_MS = 700;

export default function ImportPage(): ReactElement {
  const [kind, setKind] = useState<ImportKind>('retailers');
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const importsQuery = useQuery({
    queryKey: IMPORTS_QUERY_KEY,
    queryFn: () => api.catalog.listImports(),
    refetchInterval: ({state}) =>
      state.data?.imports.some(({result}) => !result) && POLL_INTERVAL_MS,
  });
  return (
    <>
      <PageHeader title="Import" />
      <Tabs
        value={kind}
        onChange={(_event, value: ImportKind) => setKind(value)}
        sx={{mt: -1, mb: 2, borderBottom: 1, borderColor: 'divider'}}>
        {IMPORT_KINDS.map(value => (
          <Tab
            key={value}
            value={value}
            label={IMPORT_KIND_DETAILS[value].label}
          />
        ))}
      </Tabs>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: {md: 'minmax(0, 5fr) minmax(0, 4fr)'},
          gap: 2,
        }}>
        <UploadForm
          key={kind}
          kind={kind}
          imports={importsQuery.data?.imports ?? []}
          onQueued={importId => {
            setExpandedId(importId);
            return importsQuery.refetch();
          }}
        />
        <ColumnGuide kind={kind} />
      </Box>
      <Typography variant="h2" sx={{my: 2}}>
        Recent files
      </Typography>
      <div>
        <QueryView query={importsQuery}>
          {({imports}) =>
            imports.length === 0 ? (
              <Typography color="textSecondary">
                Results appear here. You can leave this page while a file is
                imported.
              </Typography>
            ) : (
              imports.map(catalogImport => (
                <ImportReport
                  key={catalogImport.id}
                  catalogImport={catalogImport}
                  isExpanded={catalogImport.id === expandedId}
                  onToggle={isExpanded =>
                    setExpandedId(isExpanded ? catalogImport.id : null)
                  }
                />
              ))
            )
          }
        </QueryView>
      </div>
    </>
  );
}
