import {
  createReceiptFormSchema,
  formatCents,
  formatDate,
  formatDecimalAmount,
  formatTypedDate,
  isFarFromReadTotal,
  SPENDING_MONTH_COUNT,
  type Receipt,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import AppButton from '../../../../components/AppButton';
import FormField from '../../../../components/FormField';
import LoadState from '../../../../components/LoadState';
import Notice from '../../../../components/Notice';
import Screen from '../../../../components/Screen';
import ScreenFooter from '../../../../components/ScreenFooter';
import ScrollContent from '../../../../components/ScrollContent';
import SegmentedControl from '../../../../components/SegmentedControl';
import {useDialogs} from '../../../../context/DialogContext';
import {useServices} from '../../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../../hooks/useAction';
import {useBackConfirmation} from '../../../../hooks/useDiscardConfirmation';
import type {StackScreenProps} from '../../../../navigation/types';
import {useReceipt} from '../../../../queries/receipts';
import {describeError} from '../../../../utils/errorMessages';
import {RetailerPicker} from '../capture/RetailerField';

function ReceiptEditForm({receipt}: {receipt: Receipt}): ReactElement {
  const navigation = useNavigation();
  const {device, receiptHistory} = useServices();
  const {requestConfirmation, showToast} = useDialogs();
  const [retailerId, setRetailerId] = useState(receipt.retailerId);
  const [isReturn, setIsReturn] = useState(receipt.isReturn);
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(
      createReceiptFormSchema(
        new Date(receipt.submittedAt),
        device.locale.getTimeZone(),
        true,
        {
          purchase_date_in_future: `You added this receipt on ${formatDate(receipt.submittedAt)}, so its date can't be later.`,
          purchase_date_too_old: `Spending covers the last ${SPENDING_MONTH_COUNT} months. Check the year.`,
        },
      ),
    ),
    defaultValues: {
      purchaseDate: formatTypedDate(receipt.purchaseDate),
      total:
        receipt.totalCents === null
          ? ''
          : formatDecimalAmount(receipt.totalCents),
    },
  });
  const isDirty =
    formState.isDirty ||
    retailerId !== receipt.retailerId ||
    isReturn !== receipt.isReturn;

  const confirmTotal = async (typedCents: number | null): Promise<boolean> => {
    const knownCents = receipt.readTotalCents ?? receipt.totalCents;
    return (
      typedCents === null ||
      knownCents === null ||
      typedCents === receipt.totalCents ||
      !isFarFromReadTotal(typedCents, knownCents) ||
      requestConfirmation({
        title: `Is the total ${formatCents(typedCents)}?`,
        message: `The receipt ${knownCents === receipt.readTotalCents ? 'seems to say' : 'was saved with'} ${formatCents(knownCents)}. Your spending will count the total that you typed.`,
        confirmLabel: 'Yes, keep it',
        cancelLabel: 'Change it',
      })
    );
  };
  const [handleSave, isSaving] = useExclusiveAction(() =>
    handleSubmit(async ({purchaseDate, totalCents}) => {
      if (!(await confirmTotal(totalCents))) {
        return;
      }
      try {
        await receiptHistory.correctReceipt(receipt.id, {
          retailerId,
          purchaseDate,
          totalCents,
          isReturn,
        });
        showToast('Receipt corrected');
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      } catch (error) {
        setError('root', {message: describeError(error)});
      }
    })(),
  );
  useBackConfirmation(isDirty && !isSaving);

  return (
    <Screen>
      <ScrollContent>
        <Card>
          <RetailerPicker
            retailerId={retailerId}
            isEntered
            onChange={setRetailerId}
          />
          <FormField
            control={control}
            name="purchaseDate"
            label="Purchase date"
            icon="event"
            placeholder="MM/DD/YYYY"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="total"
            label="Total"
            icon="attach-money"
            inputMode="decimal"
          />
          <SegmentedControl
            label="Kind of receipt"
            titles={{purchase: 'Purchase', return: 'Return'}}
            value={isReturn ? 'return' : 'purchase'}
            onChange={kind => setIsReturn(kind === 'return')}
          />
          {formState.errors.root?.message !== undefined && (
            <Notice tone="error" message={formState.errors.root.message} />
          )}
        </Card>
        <Notice
          tone="info"
          message="This changes your spending and prices. It doesn't send the receipt for cash back."
        />
      </ScrollContent>
      <ScreenFooter>
        <AppButton title="Save" isLoading={isSaving} onPress={handleSave} />
      </ScreenFooter>
    </Screen>
  );
}

export default function ReceiptEditScreen({
  route,
}: StackScreenProps<'ReceiptEdit'>): ReactElement {
  const {receipt, sync} = useReceipt(route.params.receiptId);
  return receipt ? (
    <ReceiptEditForm receipt={receipt} />
  ) : (
    <LoadState
      subject="this receipt"
      errorCode={sync.errorCode}
      onRetry={sync.refresh}
    />
  );
}
