import {
  roleChangeSchema,
  STAFF_ROLES,
  type RoleChange,
  type StaffRole,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {FormControlLabel, ListItemText, Radio, RadioGroup} from '@mui/material';
import {capitalize} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import {useRefreshingMutation} from '../../components/useRefreshingMutation';
import {STAFF_QUERY_KEY} from './staffQueries';

const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  reviewer: 'Decides receipts, and reads tickets and shopper records.',
  support:
    'Answers tickets, reads shopper records, reverses credits and gives small goodwill credits.',
  admin:
    'Does everything, including payouts, suspensions, the catalog, reports and roles.',
};

export default function GrantDialog({
  defaultValues,
  onClose,
}: {
  defaultValues: RoleChange;
  onClose(): void;
}): ReactElement {
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(roleChangeSchema),
    defaultValues,
  });
  const {field: roleField} = useController({control, name: 'role'});
  const mutation = useRefreshingMutation(
    STAFF_QUERY_KEY,
    (body: RoleChange) => api.staff.grantRole({body}),
    'Role granted.',
    onClose,
  );
  return (
    <FormDialog
      title="Grant a role"
      submitLabel="Grant role"
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending}
      onSubmit={handleSubmit(body => mutation.mutate(body))}
      onClose={onClose}>
      <FormTextField
        autoFocus
        control={control}
        name="email"
        type="email"
        label="E-mail"
        autoComplete="off"
        helperText="Whoever reads this mailbox can sign in here, so check the spelling."
      />
      <RadioGroup aria-label="Role" {...roleField}>
        {STAFF_ROLES.map(role => (
          <FormControlLabel
            key={role}
            value={role}
            disableTypography
            control={<Radio />}
            label={
              <ListItemText
                primary={capitalize(role)}
                secondary={ROLE_DESCRIPTIONS[role]}
              />
            }
          />
        ))}
      </RadioGroup>
    </FormDialog>
  );
}
