import {
  MAX_POSTAL_CODE_INPUT_LENGTH,
  postalCodeSearchSchema,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback, useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {z} from 'zod';
import FormField from '../../../components/FormField';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';
import {describeErrorCode} from '../../../utils/errorMessages';

const formSchema = z.object({postalCode: postalCodeSearchSchema});

export default function PostalCodeForm(): ReactElement {
  const isCanada = useAppStore('session', state => state.region === 'CA');
  const {search, failure, searchStores} = useAppStore(
    'storeLocator',
    state => state,
  );
  const {control, handleSubmit, reset, setError, clearErrors} = useForm({
    resolver: zodResolver(formSchema),
    // The field follows the search, which a region change replaces, unless the user has typed.
    values: {
      postalCode:
        search?.target.kind === 'postalCode' ? search.target.postalCode : '',
    },
    resetOptions: {keepDirtyValues: true, keepErrors: true},
    reValidateMode: 'onSubmit',
  });

  const clearField = useCallback(
    () => reset({postalCode: ''}, {keepDirtyValues: false, keepErrors: false}),
    [reset],
  );

  const target = search?.target;
  useEffect(() => {
    if (target?.kind === 'area') {
      clearField();
    }
  }, [clearField, target]);

  useEffect(() => {
    if (failure?.errorCode === 'unknown_postal_code') {
      setError('postalCode', {message: describeErrorCode(failure.errorCode)});
    }
  }, [failure, setError]);

  const handleSearch = handleSubmit(({postalCode}) => {
    Keyboard.dismiss();
    void searchStores({kind: 'postalCode', postalCode});
  });

  function handleLocate(): void {
    Keyboard.dismiss();
    clearField();
    void searchStores({kind: 'device'});
  }

  return (
    <FormField
      control={control}
      name="postalCode"
      label="ZIP or postal code"
      placeholder={isCanada ? 'Like M5V 3L9' : 'Like 60614'}
      autoComplete="postal-code"
      autoCapitalize="characters"
      autoCorrect={false}
      inputMode={isCanada ? 'text' : 'numeric'}
      enterKeyHint="search"
      maxLength={MAX_POSTAL_CODE_INPUT_LENGTH}
      trailingElement={
        <Row gap={0}>
          <IconButton
            icon="search"
            label="Find stores"
            color="link"
            onPress={() => handleSearch()}
          />
          <IconButton
            icon="my-location"
            label="Find stores near me"
            color="link"
            onPress={handleLocate}
          />
        </Row>
      }
      onChangeText={() => clearErrors()}
      onSubmitEditing={() => handleSearch()}
    />
  );
}
