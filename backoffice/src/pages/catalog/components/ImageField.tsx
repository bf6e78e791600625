import {MAX_IMAGE_BYTE_SIZE} from '@cartpenny/domain';
import {Button, FormHelperText, Stack} from '@mui/material';
import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {api} from '../../../api';
import {createMediaQuery} from '../../../mediaQuery';
import OfferThumbnail from '../offers/OfferThumbnail';
import {createUploadRequest} from '../uploadRequest';
import FileButton from './FileButton';

export const IMAGE_MUTATION_KEY = ['catalogImage'];

interface ImageFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  noun?: 'image' | 'logo';
  hasThumbnail?: boolean;
}

/** An upload is not public until its record is saved. */
function UploadThumbnail({imageKey}: {imageKey: string}): ReactElement {
  const {data} = useQuery(createMediaQuery(imageKey));
  return <OfferThumbnail imageUrl={data} size={60} />;
}

/** Uploads an image and holds its key. */
export default function ImageField<Values extends FieldValues, Output>({
  control,
  name,
  noun = 'image',
  hasThumbnail = true,
}: ImageFieldProps<Values, Output>): ReactElement {
  const {
    field,
    fieldState: {error},
  } = useController({control, name});
  const upload = useMutation({
    mutationKey: IMAGE_MUTATION_KEY,
    mutationFn: async (file: File) =>
      api.media.uploadImage(
        await createUploadRequest(file, MAX_IMAGE_BYTE_SIZE),
      ),
    onSuccess: ({key}) => field.onChange(key),
  });
  return (
    <Stack direction="row" spacing={2}>
      {hasThumbnail && field.value && (
        <UploadThumbnail imageKey={field.value} />
      )}
      <div>
        <Stack direction="row" spacing={1}>
          <FileButton
            title={`${field.value ? 'Replace' : 'Add'} ${noun}`}
            accept="image/jpeg,image/png,image/webp,image/heic"
            isLoading={upload.isPending}
            onSelect={upload.mutate}
          />
          {field.value && (
            <Button onClick={() => field.onChange(null)}>Remove {noun}</Button>
          )}
        </Stack>
        <FormHelperText error={error !== undefined}>
          {error?.message ?? 'A square image of 480 pixels or more looks best'}
        </FormHelperText>
      </div>
    </Stack>
  );
}
