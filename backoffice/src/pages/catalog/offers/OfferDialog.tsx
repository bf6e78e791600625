import {
  offerFormSchema,
  type CatalogOffer,
  type CatalogOfferDetail,
} from '@cartpenny/domain';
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
import {api} from '../../../api';
import QueryView from '../../../components/QueryView';
import RecordDialog, {type EditorProps} from '../components/RecordDialog';
import {createFormValues, createOfferUpdate} from './offerForm';
import OfferFields from './OfferFields';
import OfferImageField, {IMAGE_MUTATION_KEY} from './OfferImageField';
import OfferPreview from './OfferPreview';
import OfferUsage from './OfferUsage';

function OfferForm({
  row: offer,
  onClose,
}: EditorProps<CatalogOfferDetail>): ReactElement {
  const isUploading = useIsMutating({mutationKey: IMAGE_MUTATION_KEY}) > 0;
  return (
    <RecordDialog
      recordType="Offer"
      row={offer}
      schema={offerFormSchema}
      defaultValues={createFormValues(offer)}
      maxWidth="lg"
      isBusy={isUploading}
      createRecord={api.catalog.createOffer}
      updateRecord={({params, body}) =>
        api.catalog.updateOffer({params, body: createOfferUpdate(offer!, body)})
      }
      onClose={onClose}>
      {control => (
        <Box
          sx={{
            display: 'grid',
            gridTemplateColumns: {md: 'minmax(0, 1fr) 380px'},
            alignItems: 'start',
            gap: 3,
          }}>
          <OfferFields control={control} />
          <Stack spacing={2} sx={{position: 'sticky', top: 8}}>
            <Typography variant="h2" component="h3">
              In the app
            </Typography>
            <OfferPreview control={control} />
            <OfferImageField control={control} />
            {offer && <OfferUsage offer={offer} />}
          </Stack>
        </Box>
      )}
    </RecordDialog>
  );
}

export default function OfferDialog({
  row,
  onClose,
}: EditorProps<CatalogOffer>): ReactElement {
  // The offer is fetched once per edit: a refetch would replace the revision and identifiers that the save is compared with.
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
