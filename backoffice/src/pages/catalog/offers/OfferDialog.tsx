import {
  OFFER_CATEGORY_LABELS,
  offerFormSchema,
  type CatalogOffer,
  type CatalogOfferDetail,
  type OfferInput,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  Box,
  Dialog,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
} from '@mui/material';
import {useIsMutating, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {api} from '../../../api';
import FormDialog from '../../../components/FormDialog';
import FormTextField from '../../../components/FormTextField';
import QueryView from '../../../components/QueryView';
import {
  REGION_OPTIONS,
  useCatalogMutation,
  useRetailerOptions,
} from '../catalogQueries';
import type {EditorProps} from '../components/CatalogList';
import FieldRow, {DATE_FIELD_PROPS} from '../components/FieldRow';
import FormOptionField from '../components/FormOptionField';
import {
  createFormValues,
  createOfferUpdate,
  type OfferFormValues,
} from './offerForm';
import OfferImageField, {IMAGE_MUTATION_KEY} from './OfferImageField';
import OfferPreview from './OfferPreview';
import ReceiptTermFields from './ReceiptTermFields';
import RewardFields from './RewardFields';

const CATEGORY_OPTIONS = Object.entries(OFFER_CATEGORY_LABELS).map(
  ([value, label]) => ({value, label}),
);

function OfferForm({
  row: offer,
  onClose,
}: EditorProps<CatalogOfferDetail>): ReactElement {
  const retailerOptions = useRetailerOptions();
  const isUploading = useIsMutating({mutationKey: IMAGE_MUTATION_KEY}) > 0;
  const {control, formState, handleSubmit, setError} = useForm<
    OfferFormValues,
    unknown,
    OfferInput
  >({
    resolver: zodResolver(offerFormSchema),
    defaultValues: createFormValues(offer),
  });
  const mutation = useCatalogMutation({
    sendChange: (body: OfferInput) =>
      offer
        ? api.catalog.updateOffer({
            params: {id: offer.id},
            body: createOfferUpdate(offer, body),
          })
        : api.catalog.createOffer({body}),
    successMessage: 'Offer saved',
    setError,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={offer ? 'Edit offer' : 'New offer'}
      submitLabel="Save"
      maxWidth="lg"
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending || isUploading}
      onSubmit={handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: {md: 'minmax(0, 1fr) 380px'},
          alignItems: 'start',
          gap: 3,
        }}>
        <Stack spacing={2}>
          <Typography variant="h2" component="h3">
            Product
          </Typography>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            placeholder="The brand, product and size, without the amount"
            autoFocus
          />
          <FieldRow>
            <FormTextField
              control={control}
              name="brand"
              label="Brand"
              placeholder="Empty if any brand qualifies"
            />
            <FormOptionField
              control={control}
              name="category"
              label="Category"
              options={CATEGORY_OPTIONS}
            />
          </FieldRow>
          <FormTextField
            control={control}
            name="productBarcodes"
            label="Barcodes"
            multiline
            maxRows={4}
            helperText="UPC or EAN codes, separated by commas or new lines"
          />
          <Typography variant="h2" component="h3">
            Reward
          </Typography>
          <RewardFields control={control} />
          <Typography variant="h2" component="h3">
            Where and when
          </Typography>
          <FormOptionField
            control={control}
            name="retailerIds"
            label="Retailers"
            options={retailerOptions}
          />
          <FormOptionField
            control={control}
            name="regions"
            label="Regions"
            options={REGION_OPTIONS}
          />
          <FieldRow>
            <FormTextField
              control={control}
              name="startsAt"
              label="First day"
              {...DATE_FIELD_PROPS}
            />
            <FormTextField
              control={control}
              name="endsAt"
              label="Last day"
              helperText="Includes the whole day in every time zone"
              {...DATE_FIELD_PROPS}
            />
          </FieldRow>
          <ReceiptTermFields control={control} />
        </Stack>
        <Stack spacing={2} sx={{position: 'sticky', top: 8}}>
          <Typography variant="h2" component="h3">
            In the app
          </Typography>
          <OfferPreview control={control} />
          <OfferImageField control={control} />
          {Boolean(offer?.activationCount) && (
            <Typography variant="body2" color="textSecondary">
              Shoppers who have already activated this offer keep the amount
              that they saw.
            </Typography>
          )}
        </Stack>
      </Box>
    </FormDialog>
  );
}

export default function OfferDialog({
  row,
  onClose,
}: EditorProps<CatalogOffer>): ReactElement {
  // The offer is fetched once per edit: a refetch would replace the revision and terms that the save is compared with.
  const query = useQuery({
    queryKey: ['editedOffer', row?.id],
    queryFn: () => row && api.catalog.getOffer({params: {id: row.id}}),
    staleTime: 'static',
    gcTime: 0,
  });
  return row && !query.data ? (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle>Edit offer</DialogTitle>
      <DialogContent>
        <QueryView query={query}>{() => null}</QueryView>
      </DialogContent>
    </Dialog>
  ) : (
    <OfferForm row={query.data ?? null} onClose={onClose} />
  );
}
