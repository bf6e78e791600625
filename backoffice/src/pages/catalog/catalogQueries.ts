import {
  ApiError,
  getErrorCode,
  getRegionName,
  SUPPORTED_REGIONS,
} from '@cartpenny/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {FieldPath, FieldValues, UseFormSetError} from 'react-hook-form';
import {api} from '../../api';
import {describeError} from '../../describeError';
import {queryClient} from '../../queryClient';
import {showToast} from '../../toast';

export const CATALOG_QUERY_KEY = 'catalog';

export interface Option {
  value: string;
  label: string;
}

export const REGION_OPTIONS: Option[] = SUPPORTED_REGIONS.map(value => ({
  value,
  label: getRegionName(value),
}));

export function useRetailerOptions(): Option[] {
  const {data} = useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'retailerOptions'],
    queryFn: () => api.offers.listRetailers(),
    select: ({retailers}) =>
      retailers.map(({id, name}) => ({value: id, label: name})),
  });
  return data ?? [];
}

function refreshCatalog(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: [CATALOG_QUERY_KEY]});
}

interface CatalogMutationOptions<Input, Values extends FieldValues> {
  sendChange(input: Input): Promise<unknown>;
  successMessage: string;
  /** Shows a refusal that names a field beside that field. */
  setError?: UseFormSetError<Values>;
  /** Shows a refusal that the operator can override. */
  onWarning?(message: string, input: Input): void;
  onSuccess(): void;
}

export function useCatalogMutation<Input, Values extends FieldValues>({
  sendChange,
  successMessage,
  setError,
  onWarning,
  onSuccess,
}: CatalogMutationOptions<Input, Values>): UseMutationResult<
  unknown,
  Error,
  Input
> {
  return useMutation({
    mutationFn: (input: Input) => sendChange(input),
    onSuccess() {
      showToast(successMessage);
      onSuccess();
      void refreshCatalog();
    },
    onError(error, input) {
      if (onWarning && getErrorCode(error) === 'confirmation_required') {
        onWarning(describeError(error), input);
      } else if (
        setError &&
        error instanceof ApiError &&
        error.code === 'invalid_field'
      ) {
        setError(
          error.details.field as FieldPath<Values>,
          {message: error.message},
          {shouldFocus: true},
        );
      } else {
        showToast(describeError(error), 'error');
      }
    },
  });
}
