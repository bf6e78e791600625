import {payoutAccountInputSchema, type PayoutAccount} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import ScreenFooter from '../../../components/ScreenFooter';
import ScrollContent from '../../../components/ScrollContent';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useBackConfirmation} from '../../../hooks/useDiscardConfirmation';
import PayoutAccountFields from './PayoutAccountFields';
import {getAccountFormValues} from './payoutForm';
import RewardOverviewGate from './RewardOverviewGate';

function PayoutAccountForm({
  linkedAccount,
}: {
  linkedAccount: PayoutAccount | null;
}): ReactElement {
  const navigation = useNavigation();
  const {showToast} = useDialogs();
  const savePayoutAccount = useAppStore(
    'rewards',
    state => state.savePayoutAccount,
  );
  const form = useForm({
    resolver: zodResolver(payoutAccountInputSchema),
    mode: 'onTouched',
    defaultValues: getAccountFormValues(linkedAccount),
  });

  const [handleSave, isSaving] = useExclusiveAction(
    async (account: PayoutAccount | null) => {
      await savePayoutAccount(account);
      showToast(account ? 'Payout account saved.' : 'Payout account removed.');
      navigation.goBack();
    },
  );
  useBackConfirmation(form.formState.isDirty && !isSaving);

  return (
    <FormProvider {...form}>
      <OfflineBanner message="Reconnect to save changes." />
      <ScrollContent>
        <Card>
          <AppText variant="title" role="heading">
            Where should we send your cash back?
          </AppText>
          <PayoutAccountFields />
        </Card>
        {linkedAccount && (
          <AppButton
            type="clear"
            title="Remove this account"
            isDestructive
            onPress={() => handleSave(null)}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        <AppButton
          title="Save"
          isLoading={isSaving}
          onPress={form.handleSubmit(account => handleSave(account))}
        />
      </ScreenFooter>
    </FormProvider>
  );
}

export default function PayoutAccountScreen(): ReactElement {
  // The region is not checked, so that a user who has left the US can remove a linked account.
  return (
    <Screen>
      <RewardOverviewGate subject="your payout account">
        {({payoutAccount}) => (
          <PayoutAccountForm linkedAccount={payoutAccount} />
        )}
      </RewardOverviewGate>
    </Screen>
  );
}
