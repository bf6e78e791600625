import {MAX_IMAGE_BYTE_SIZE} from '@cartpenny/domain';
import {Button, FormHelperText, Stack} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {api} from '../../../api';
import FileButton from '../components/FileButton';
import {createUploadRequest} from '../uploadRequest';
import type {OfferFormProps} from './offerForm';

export const IMAGE_MUTATION_KEY = ['offerImage'];

export default function OfferImageField({
  control,
}: OfferFormProps): ReactElement {
  const {
    field,
    fieldState: {error},
  } = useController({control, name: 'imageKey'});
  const upload = useMutation({
    mutationKey: IMAGE_MUTATION_KEY,
    mutationFn: async (file: File) =>
      api.media.uploadImage(
        await createUploadRequest(file, MAX_IMAGE_BYTE_SIZE),
      ),
    onSuccess: ({key}) => field.onChange(key),
  });
  return (
    <div>
      <Stack direction="row" spacing={1}>
        <FileButton
          title={field.value ? 'Replace image' : 'Add image'}
          accept="image/jpeg,image/png,image/webp,image/heic"
          isLoading={upload.isPending}
          onSelect={upload.mutate}
        />
        {field.value && (
          <Button onClick={() => field.onChange(null)}>Remove image</Button>
        )}
      </Stack>
      <FormHelperText error={error !== undefined}>
        {error?.message ?? 'A square image of 480 pixels or more looks best'}
      </FormHelperText>
    </div>
  );
}
