import {
  formatCents,
  getErrorCode,
  listDeletionWarnings,
  MIN_PAYOUT_CENTS,
  type DeletionWarning,
  type Palette,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../components/AppButton';
import AppIcon, {type IconName} from '../../components/AppIcon';
import AppText from '../../components/AppText';
import QueryLoadState from '../../components/QueryLoadState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useDialogs} from '../../context/DialogContext';
import {useAppStore, useServices} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import type {StackScreenProps} from '../../navigation/types';
import {useDeletionPreviewQuery} from '../../queries/account';

const WARNING_ICONS: Record<
  DeletionWarning['kind'],
  {name: IconName; color?: keyof Palette}
> = {
  balance: {name: 'money-off', color: 'error'},
  sharedLists: {name: 'group-off', color: 'error'},
  payout: {name: 'schedule', color: 'warning'},
  erasedData: {name: 'delete-outline'},
  retainedData: {name: 'receipt-long'},
};

function WarningRow({kind, title, lines}: DeletionWarning): ReactElement {
  return (
    <Row gap={12} style={styles.warning}>
      <AppIcon {...WARNING_ICONS[kind]} />
      <View style={styles.warningText}>
        <AppText variant="title">{title}</AppText>
        <AppText color="secondaryText">{lines.join('\n')}</AppText>
      </View>
    </Row>
  );
}

export default function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const {requestConfirmation, showToast} = useDialogs();
  const user = useAppStore('session', state => state.user);
  const deleteAccount = useAppStore('session', state => state.deleteAccount);
  const {api} = useServices();
  const query = useDeletionPreviewQuery();
  const preview = query.data;

  const [handleDelete, isDeleting] = useExclusiveAction(async () => {
    // A receipt can be approved while the screen is open.
    const {availableCents, pendingCents} = await api.accounts.previewDeletion();
    const forfeitedCents = availableCents + pendingCents;
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `This deletes ${user?.email}${forfeitedCents > 0 ? ` and forfeits ${formatCents(forfeitedCents)}` : ''}. It can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount().catch((error: unknown) =>
        getErrorCode(error) === 'network_error'
          ? showToast(
              "We couldn't confirm the deletion. If it went through, we'll tell you when you reconnect.",
            )
          : Promise.reject(error),
      );
    }
  });

  if (!preview) {
    return <QueryLoadState subject="your account" query={query} />;
  }
  return (
    <Screen>
      <ScrollContent>
        <Card wrapperStyle={styles.warnings}>
          <AppText variant="heading" role="heading">
            Before you delete your account
          </AppText>
          {listDeletionWarnings(preview).map(warning => (
            <WarningRow key={warning.kind} {...warning} />
          ))}
        </Card>
        {user?.isUS && preview.availableCents >= MIN_PAYOUT_CENTS && (
          <AppButton
            type="outline"
            title={`Cash out ${formatCents(preview.availableCents)} first`}
            onPress={() => navigation.navigate('CashOut')}
          />
        )}
        <AppButton
          title="Delete my account"
          isDestructive
          isLoading={isDeleting}
          onPress={handleDelete}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  warnings: {gap: 16},
  warning: {alignItems: 'flex-start'},
  warningText: {flex: 1, gap: 2},
});
