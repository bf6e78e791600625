import {
  STAFF_ROLES,
  type RoleChange,
  type StaffMember,
} from '@cartpenny/domain';
import AddIcon from '@mui/icons-material/Add';
import {Button, Card, Checkbox, Stack} from '@mui/material';
import {capitalize} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {Link} from 'react-router';
import DataTable, {type TableColumn} from '../../components/DataTable';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import SecondaryText from '../../components/SecondaryText';
import Timestamp from '../../components/Timestamp';
import GrantDialog from './GrantDialog';
import RevocationDialog from './RevocationDialog';
import {useStaffQuery} from './staffQueries';

interface RoleRequest {
  change: RoleChange;
  isGranted: boolean;
}

function createColumns(
  members: StaffMember[],
  onRequest: (request: RoleRequest) => void,
): TableColumn<StaffMember>[] {
  const adminCount = members.filter(({staffRoles}) =>
    staffRoles.includes('admin'),
  ).length;
  return [
    {heading: 'E-mail', renderCell: ({email}) => email},
    {heading: 'Name', renderCell: ({displayName}) => displayName},
    ...STAFF_ROLES.map(role => ({
      heading: capitalize(role),
      renderCell: ({email, staffRoles}: StaffMember) => (
        <Checkbox
          size="small"
          checked={staffRoles.includes(role)}
          disabled={
            role === 'admin' && staffRoles.includes(role) && adminCount === 1
          }
          slotProps={{
            input: {'aria-label': `${capitalize(role)} role of ${email}`},
          }}
          onChange={(_event, isGranted) =>
            onRequest({change: {email, role}, isGranted})
          }
        />
      ),
    })),
    {
      heading: 'Last seen',
      renderCell: ({lastContactAt}) =>
        lastContactAt ? <Timestamp instant={lastContactAt} /> : 'Not signed in',
    },
    {
      heading: 'Audit log',
      align: 'right',
      renderCell: ({id, email}) => (
        <Button
          size="small"
          component={Link}
          to={`/audit?staffUserId=${id}`}
          aria-label={`Activity of ${email}`}>
          Activity
        </Button>
      ),
    },
  ];
}

export default function StaffPage(): ReactElement {
  const [request, setRequest] = useState<RoleRequest | null>(null);
  const closeDialog = (): void => setRequest(null);
  return (
    <>
      <PageHeader title="Staff">
        <Button
          variant="contained"
          startIcon={<AddIcon />}
          onClick={() =>
            setRequest({change: {email: '', role: 'reviewer'}, isGranted: true})
          }>
          Add staff
        </Button>
      </PageHeader>
      <QueryView query={useStaffQuery()}>
        {members => (
          <Stack spacing={2}>
            <SecondaryText>
              An admin can do all that the other roles can. The last admin's
              role can't be revoked.
            </SecondaryText>
            <Card>
              <DataTable
                label="Staff"
                columns={createColumns(members, setRequest)}
                rows={members}
              />
            </Card>
          </Stack>
        )}
      </QueryView>
      {request &&
        (request.isGranted ? (
          <GrantDialog defaultValues={request.change} onClose={closeDialog} />
        ) : (
          <RevocationDialog change={request.change} onClose={closeDialog} />
        ))}
    </>
  );
}
