import {PAYOUT_METHOD_LABELS, type PayoutAccount} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import FormField from '../../../components/FormField';
import SegmentedControl from '../../../components/SegmentedControl';

/** The method and destination fields of the enclosing FormProvider. */
export default function PayoutAccountFields(): ReactElement {
  const {control} = useFormContext<PayoutAccount>();
  const {field: method} = useController({control, name: 'method'});
  return (
    <>
      <SegmentedControl
        label="Send to"
        titles={PAYOUT_METHOD_LABELS}
        value={method.value}
        onChange={method.onChange}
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
