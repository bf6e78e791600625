import {
  APPROVAL_PERIOD_DAYS,
  approvalSettingsFormSchema,
  formatCents,
  type ApprovalSettings,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  Button,
  Card,
  FormControlLabel,
  Stack,
  Switch,
  Typography,
} from '@mui/material';
import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {api} from '../../../api';
import FormTextField from '../../../components/FormTextField';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import {queryClient} from '../../../queryClient';
import {showToast} from '../../../toast';

const queryKey = ['approvalSettings'];

function SettingsForm({settings}: {settings: ApprovalSettings}): ReactElement {
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(approvalSettingsFormSchema),
    values: {
      isEnabled: settings.isEnabled,
      maxReceiptCents: formatCents(settings.maxReceiptCents),
      maxPeriodCents: formatCents(settings.maxPeriodCents),
      samplePercent: `${settings.samplePercent}%`,
    },
  });
  const {field} = useController({control, name: 'isEnabled'});
  const mutation = useMutation({
    mutationFn: (body: ApprovalSettings) =>
      api.reviews.updateApprovalSettings({body}),
    onSuccess(savedSettings) {
      queryClient.setQueryData(queryKey, savedSettings);
      showToast(
        `Saved. Automatic approval is ${savedSettings.isEnabled ? 'on' : 'off'}.`,
      );
    },
  });
  return (
    <Card sx={{maxWidth: 600, flexShrink: 0}}>
      <Stack
        component="form"
        noValidate
        spacing={2.5}
        sx={{p: 2.5}}
        onSubmit={handleSubmit(values => mutation.mutate(values))}>
        <Typography color="textSecondary">
          A receipt is approved in seconds when all its offers are set to
          automatic review, it was read in full, nothing is flagged, and a
          reviewer has approved the shopper before. Everything else goes to the
          queue. Nothing is rejected automatically.
        </Typography>
        <FormControlLabel
          label="Approve receipts automatically"
          control={<Switch checked={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="maxReceiptCents"
          label="Limit for one receipt"
          helperText="A receipt that earns more goes to a reviewer."
        />
        <FormTextField
          control={control}
          name="maxPeriodCents"
          label={`Limit for one shopper in ${APPROVAL_PERIOD_DAYS} days`}
          helperText="Counts automatic approvals only."
        />
        <FormTextField
          control={control}
          name="samplePercent"
          label="Share checked by reviewers"
          helperText="Chosen at random, and listed under Samples."
        />
        <Button
          type="submit"
          variant="contained"
          loading={mutation.isPending}
          sx={{alignSelf: 'flex-start'}}>
          Save
        </Button>
      </Stack>
    </Card>
  );
}

export default function ApprovalSettingsPage(): ReactElement {
  const query = useQuery({
    queryKey,
    queryFn: () => api.reviews.getApprovalSettings(),
  });
  return (
    <>
      <PageHeader title="Automatic approval" />
      <QueryView query={query}>
        {settings => <SettingsForm settings={settings} />}
      </QueryView>
    </>
  );
}
