import {
  ApiError,
  formatCents,
  formatDecimalAmount,
  formatPayoutDestination,
  isCashBackRegion,
  MAX_PAYOUT_CENTS,
  PAYOUT_METHOD_LABELS,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Card} from '@rneui/themed';
import {clamp} from 'es-toolkit/math/clamp';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {View} from 'react-native';
import AppButton from '../../../components/AppButton';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import ScreenFooter from '../../../components/ScreenFooter';
import ScrollContent from '../../../components/ScrollContent';
import SummaryFigures from '../../../components/SummaryFigures';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useBackConfirmation} from '../../../hooks/useDiscardConfirmation';
import type {StackScreenProps} from '../../../navigation/types';
import type {RewardOverview} from '../../../services/rewards/RewardService';
import {describeError, describeErrorCode} from '../../../utils/errorMessages';
import SuspensionCard from '../SuspensionCard';
import UnsupportedRegionView from '../UnsupportedRegionView';
import ConfirmedPayoutNotice from './ConfirmedPayoutNotice';
import PayoutAccountFields from './PayoutAccountFields';
import {createCashOutSchema, getAccountFormValues} from './payoutForm';
import RewardOverviewGate from './RewardOverviewGate';

const UNKNOWN_OUTCOME_MESSAGE =
  "We can't tell yet if this went through. Trying again won't send it twice.";

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

interface CashOutFormProps {
  overview: RewardOverview;
  onRequested(payoutId: string): void;
}

function CashOutForm({
  overview: {
    balance: {availableCents},
    payoutAccount,
  },
  onRequested,
}: CashOutFormProps): ReactElement {
  const {requestConfirmation} = useDialogs();
  const {requestPayout, confirmedPayout, dismissConfirmedPayout} = useAppStore(
    'rewards',
    state => state,
  );
  const defaultAmount = formatDecimalAmount(
    clamp(availableCents, 0, MAX_PAYOUT_CENTS),
  );
  const form = useForm({
    resolver: zodResolver(createCashOutSchema(availableCents)),
    mode: 'onTouched',
    defaultValues: {
      ...getAccountFormValues(payoutAccount),
      amountCents: defaultAmount,
    },
  });
  const {errors, dirtyFields, isDirty, isSubmitting, submitCount} =
    form.formState;

  // A payout that a refresh finds while the form is open replaces the form, where a retry would now pay again.
  const [initialConfirmedPayout] = useState(confirmedPayout);
  const foundPayoutId =
    confirmedPayout === initialConfirmedPayout
      ? undefined
      : confirmedPayout?.id;
  const isResolvedRef = useRef(false);
  useBackConfirmation(isDirty && !isSubmitting && !foundPayoutId);
  useEffect(() => {
    if (foundPayoutId && !isResolvedRef.current) {
      isResolvedRef.current = true;
      onRequested(foundPayoutId);
      dismissConfirmedPayout();
    }
  }, [foundPayoutId, onRequested, dismissConfirmedPayout]);

  // The form opens on the cached balance. The amount follows a refresh until it is edited or submitted, since a retry must repeat it.
  const {resetField} = form;
  const isAmountPristine =
    !dirtyFields.amountCents && !isSubmitting && submitCount === 0;
  useEffect(() => {
    if (isAmountPristine) {
      resetField('amountCents', {defaultValue: defaultAmount});
    }
  }, [defaultAmount, isAmountPristine, resetField]);

  const handleSubmit = form.handleSubmit(async input => {
    const isConfirmed = await requestConfirmation({
      title: `Send ${formatCents(input.amountCents)}?`,
      message: `To this ${PAYOUT_METHOD_LABELS[input.method]} account:\n${formatPayoutDestination(input.destination)}\n\nCheck that it's yours. Money sent to someone else can't be recovered.`,
      confirmLabel: 'Confirm',
    });
    if (isConfirmed && !isResolvedRef.current) {
      await requestPayout(input).then(
        payout => onRequested(payout.id),
        (error: unknown) =>
          form.setError(
            'root',
            isRefusal(error)
              ? {message: describeError(error)}
              : {type: 'unknown_outcome'},
          ),
      );
    }
  });

  return (
    <FormProvider {...form}>
      <OfflineBanner message="Reconnect to cash out." />
      <ScrollContent>
        <ConfirmedPayoutNotice />
        <Card>
          <SummaryFigures
            figures={[
              {
                label: 'Available',
                value: formatCents(availableCents),
                color: 'success',
              },
            ]}
          />
        </Card>
        <Card>
          <PayoutAccountFields />
          <FormField
            control={form.control}
            name="amountCents"
            label="Amount"
            hint={`${describeErrorCode('below_minimum')}, with no fee.`}
            icon="attach-money"
            inputMode="decimal"
            selectTextOnFocus
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {errors.root?.type === 'unknown_outcome' && (
          <View role="alert">
            <Notice tone="warning" message={UNKNOWN_OUTCOME_MESSAGE} />
          </View>
        )}
        {errors.root?.message !== undefined && (
          <Notice tone="error" message={errors.root.message} />
        )}
        <AppButton
          title="Cash out"
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      </ScreenFooter>
    </FormProvider>
  );
}

export default function CashOutScreen({
  navigation,
}: StackScreenProps<'CashOut'>): ReactElement {
  const region = useAppStore('session', state => state.region);
  if (!isCashBackRegion(region)) {
    return <UnsupportedRegionView />;
  }
  return (
    <Screen>
      <RewardOverviewGate subject="your balance">
        {overview =>
          overview.suspension ? (
            <ScrollContent>
              <SuspensionCard suspension={overview.suspension} />
            </ScrollContent>
          ) : (
            <CashOutForm
              overview={overview}
              onRequested={payoutId =>
                navigation.replace('PayoutDetail', {payoutId})
              }
            />
          )
        }
      </RewardOverviewGate>
    </Screen>
  );
}
