import {
  PAYOUT_METHOD_LABELS,
  type PayoutAccount,
  type PayoutMethod,
} from '@cartpenny/domain';
import {useRef, type ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import FormField from '../../../components/FormField';
import SegmentedControl from '../../../components/SegmentedControl';

/** The method and destination fields of the enclosing FormProvider. Each method keeps its own destination. */
export default function PayoutAccountFields(): ReactElement {
  const {control, getValues, setValue, clearErrors} =
    useFormContext<PayoutAccount>();
  const {field: method} = useController({control, name: 'method'});
  const destinationsByMethod = useRef({paypal: '', venmo: ''});

  const handleMethodChange = (nextMethod: PayoutMethod): void => {
    destinationsByMethod.current[method.value] = getValues('destination');
    setValue('destination', destinationsByMethod.current[nextMethod], {
      shouldDirty: true,
    });
    clearErrors('destination');
    method.onChange(nextMethod);
  };

  return (
    <>
      <SegmentedControl
        label="Send to"
        titles={PAYOUT_METHOD_LABELS}
        value={method.value}
        onChange={handleMethodChange}
      />
      <FormField
        control={control}
        name="destination"
        label="E-mail or mobile number"
        hint={`Use the one on your ${PAYOUT_METHOD_LABELS[method.value]} account.`}
        icon="account-circle"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
