import {formatCents, formatDecimalAmount} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import Notice from '../../../../components/Notice';
import {findTotalMismatch} from '../../../../services/receipts/draftClaims';
import type {UnsentReceipt} from '../../../../services/receipts/unsentReceipt';
import type {DraftFormControl} from './useDraftForm';

export default function TotalWarning({
  draft,
  form: {control, setValue},
  saveField,
}: DraftFormControl & {draft: UnsentReceipt}): ReactElement | null {
  const mismatch = findTotalMismatch(draft, useWatch({control, name: 'total'}));
  if (!mismatch) {
    return null;
  }
  const {typedCents, readCents} = mismatch;
  const handleRestore = (): void => {
    const text = formatDecimalAmount(readCents);
    setValue('total', text, {shouldValidate: true});
    saveField('total', text);
  };
  return (
    <Notice
      tone="warning"
      message={`You typed ${formatCents(typedCents)}, but we read ${formatCents(readCents)}.`}
      action={{label: `Use ${formatCents(readCents)}`, onPress: handleRestore}}
    />
  );
}
