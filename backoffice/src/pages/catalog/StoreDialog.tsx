import {
  DEFAULT_REGION,
  storeFormSchema,
  type CatalogStore,
  type StoreInput,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import {
  REGION_OPTIONS,
  useCatalogMutation,
  useRetailerOptions,
} from './catalogQueries';
import type {EditorProps} from './components/CatalogList';
import FieldRow from './components/FieldRow';
import FormOptionField from './components/FormOptionField';

export default function StoreDialog({
  row,
  onClose,
}: EditorProps<CatalogStore>): ReactElement {
  const retailerOptions = useRetailerOptions();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(storeFormSchema),
    defaultValues: {
      retailerId: '',
      name: '',
      address: '',
      city: '',
      state: '',
      postalCode: '',
      region: DEFAULT_REGION,
      ...row,
      lat: String(row?.lat ?? ''),
      lng: String(row?.lng ?? ''),
    },
  });
  const mutation = useCatalogMutation({
    sendChange: (body: StoreInput) =>
      row
        ? api.catalog.updateStore({params: {id: row.id}, body})
        : api.catalog.createStore({body}),
    successMessage: 'Store saved',
    setError,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={row ? 'Edit store' : 'New store'}
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending}
      onSubmit={handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}>
      <FormTextField control={control} name="name" label="Name" autoFocus />
      <FieldRow>
        <FormOptionField
          control={control}
          name="retailerId"
          label="Retailer"
          options={retailerOptions}
        />
        <FormOptionField
          control={control}
          name="region"
          label="Region"
          options={REGION_OPTIONS}
        />
      </FieldRow>
      <FormTextField control={control} name="address" label="Street address" />
      <FieldRow>
        <FormTextField control={control} name="city" label="City" />
        <FormTextField
          control={control}
          name="state"
          label="State or province"
        />
        <FormTextField
          control={control}
          name="postalCode"
          label="ZIP or postal code"
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="lat"
          label="Latitude"
          placeholder="34.0544"
        />
        <FormTextField
          control={control}
          name="lng"
          label="Longitude"
          placeholder="-118.3819"
        />
      </FieldRow>
    </FormDialog>
  );
}
