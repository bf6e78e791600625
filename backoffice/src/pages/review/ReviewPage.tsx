import {hasStaffRole} from '@cartpenny/domain';
import {Chip, Stack, Tab, Tabs} from '@mui/material';
import type {ReactElement} from 'react';
import {Link, Navigate, Route, Routes, useParams} from 'react-router';
import {useCurrentUser} from '../../currentUser';
import ApprovalSettingsPage from './automatic/ApprovalSettingsPage';
import SamplesPage from './automatic/SamplesPage';
import QueuePage from './QueuePage';
import DecidedReceiptsPage from './reports/DecidedReceiptsPage';
import StatisticsPage from './reports/StatisticsPage';
import {useSamplesQuery} from './reviewQueries';

const TABS = [
  {path: '', label: 'Queue', role: 'reviewer', Page: QueuePage},
  {path: 'samples', label: 'Samples', role: 'reviewer', Page: SamplesPage},
  {
    path: 'decided',
    label: 'Decided',
    role: 'reviewer',
    Page: DecidedReceiptsPage,
  },
  {
    path: 'statistics',
    label: 'Statistics',
    role: 'reviewer',
    Page: StatisticsPage,
  },
  {
    path: 'settings',
    label: 'Automatic approval',
    role: 'admin',
    Page: ApprovalSettingsPage,
  },
] as const;

export default function ReviewPage(): ReactElement {
  const {staffRoles} = useCurrentUser();
  const [currentPath] = (useParams()['*'] ?? '').split('/');
  const sampleCount = useSamplesQuery().data?.uncheckedCount ?? 0;
  const tabs = TABS.filter(({role}) => hasStaffRole(staffRoles, role));
  if (!tabs.some(({path}) => path === currentPath)) {
    return <Navigate to="/receipts" replace />;
  }
  return (
    <Stack sx={{height: '100%'}}>
      <Tabs
        aria-label="Receipts"
        value={currentPath}
        sx={{
          flexShrink: 0,
          minHeight: 40,
          mt: -1.5,
          mb: 1.5,
          borderBottom: 1,
          borderColor: 'divider',
        }}>
        {tabs.map(({path, label}) => (
          <Tab
            key={path}
            component={Link}
            to={`/receipts/${path}`}
            value={path}
            label={label}
            iconPosition="end"
            icon={
              path === 'samples' && sampleCount > 0 ? (
                <Chip
                  component="span"
                  size="small"
                  color="warning"
                  label={sampleCount}
                />
              ) : undefined
            }
            sx={{minHeight: 40, py: 0, textTransform: 'none'}}
          />
        ))}
      </Tabs>
      <Routes>
        {tabs.map(({path, Page}) => (
          <Route key={path} path={path && `${path}/*`} element={<Page />} />
        ))}
      </Routes>
    </Stack>
  );
}
