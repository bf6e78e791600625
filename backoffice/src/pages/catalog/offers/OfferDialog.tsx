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
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {api} from '../../../api';
import QueryView from '../../../components/QueryView';
import ImageField from '../components/ImageField';
import RecordDialog, {type EditorProps} from '../components/RecordDialog';
import {createFormValues, createOfferUpdate} from './offerForm';
import OfferFields from './OfferFields';
import OfferPreview from './OfferPreview';
import OfferUsage from './OfferUsage';

function OfferForm({
  row: offer,
  onClose,
}: EditorProps<CatalogOfferDetail>): ReactElement {
  return (
    <RecordDialog
      recordType="Offer"
      row={offer}
      schema={offerFormSchema}
      defaultValues={createFormValues(offer)}
      maxWidth="lg"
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
            <ImageField
              control={control}
              name="imageKey"
              hasThumbnail={false}
            />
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
