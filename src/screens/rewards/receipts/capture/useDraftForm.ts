import {
  createReceiptFormSchema,
  type ReceiptFormInput,
  type ReceiptFormOutput,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useAppStore, useDevice} from '../../../../context/RuntimeContext';
import {useAction} from '../../../../hooks/useAction';
import {getDraftValues} from '../../../../services/receipts/draftClaims';
import type {UnsentReceipt} from '../../../../services/receipts/unsentReceipt';

type FieldName = keyof ReceiptFormInput;

export interface DraftFormControl {
  form: UseFormReturn<ReceiptFormInput, unknown, ReceiptFormOutput>;
  /** Saves the shopper's text in the draft. The prefill then leaves that field alone. */
  saveField(name: FieldName, text: string): void;
}

export function useDraftForm(draft: UnsentReceipt): DraftFormControl {
  const {clock, locale} = useDevice();
  const enterValues = useAppStore('receipts', state => state.enterValues);
  const {purchaseDate, total} = getDraftValues(draft);
  // The draft records an edit only after its commit, and a prefill can arrive before that.
  const [editedNames] = useState(
    () => new Set(Object.keys(draft.enteredValues)),
  );
  const form = useForm({
    resolver: zodResolver(
      createReceiptFormSchema(clock.now(), locale.getTimeZone()),
    ),
    defaultValues: {purchaseDate, total},
    mode: 'onTouched',
  });

  const {setValue, clearErrors} = form;
  useEffect(() => {
    for (const [name, text] of Object.entries({purchaseDate, total})) {
      if (!editedNames.has(name)) {
        clearErrors(name as FieldName);
        setValue(name as FieldName, text, {
          shouldValidate: text !== '',
          shouldTouch: text !== '',
        });
      }
    }
  }, [clearErrors, editedNames, purchaseDate, setValue, total]);

  return {
    form,
    saveField: useAction((name: FieldName, text: string) => {
      editedNames.add(name);
      return enterValues(draft.id, {[name]: text});
    }),
  };
}
