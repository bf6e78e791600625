import {
  DEFAULT_REGION,
  storeFormSchema,
  type CatalogStore,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {api} from '../../api';
import FormTextField from '../../components/FormTextField';
import {REGION_OPTIONS, useRetailerOptions} from './catalogQueries';
import FieldRow from './components/FieldRow';
import FormOptionField from './components/FormOptionField';
import RecordDialog, {type EditorProps} from './components/RecordDialog';

const NEW_STORE = {
  retailerId: '',
  externalId: '',
  name: '',
  address: '',
  city: '',
  state: '',
  postalCode: '',
  region: DEFAULT_REGION,
  lat: '',
  lng: '',
};

export default function StoreDialog({
  row,
  onClose,
}: EditorProps<CatalogStore>): ReactElement {
  const retailerOptions = useRetailerOptions();
  return (
    <RecordDialog
      recordType="Store"
      row={row}
      schema={storeFormSchema}
      defaultValues={
        row
          ? {
              ...row,
              externalId: row.externalId ?? '',
              lat: String(row.lat),
              lng: String(row.lng),
            }
          : NEW_STORE
      }
      createRecord={api.catalog.createStore}
      updateRecord={api.catalog.updateStore}
      onClose={onClose}>
      {control => (
        <>
          <FieldRow>
            <FormTextField
              control={control}
              name="name"
              label="Name"
              autoFocus
            />
            <FormTextField
              control={control}
              name="externalId"
              label="Store number"
              helperText="Optional. Files find the store by it"
            />
          </FieldRow>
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
          <FormTextField
            control={control}
            name="address"
            label="Street address"
          />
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
        </>
      )}
    </RecordDialog>
  );
}
