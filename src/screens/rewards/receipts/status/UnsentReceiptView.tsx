import {canKeepForSpending} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {ReactElement} from 'react';
import AppButton from '../../../../components/AppButton';
import AppText from '../../../../components/AppText';
import MenuRow from '../../../../components/MenuRow';
import Notice from '../../../../components/Notice';
import OfflineBanner from '../../../../components/OfflineBanner';
import RowGroup from '../../../../components/RowGroup';
import ScrollContent from '../../../../components/ScrollContent';
import {
  useAppStore,
  useDevice,
  useServices,
} from '../../../../context/RuntimeContext';
import {useAction} from '../../../../hooks/useAction';
import {RECEIPT_QUEUE_TASK_NAME} from '../../../../services/receipts/taskNames';
import {
  isDocumentFile,
  type UnsentReceipt,
} from '../../../../services/receipts/unsentReceipt';
import {describeErrorCode} from '../../../../utils/errorMessages';
import UnsentDocument from '../UnsentDocument';
import UnsentPhotos from '../UnsentPhotos';
import {needsFix, useUnsentOverview} from '../useUnsentOverview';
import {useReceiptDeletion} from '../useUnsentReceipt';
import OverviewCard from './OverviewCard';
import TimelineCard from './TimelineCard';
import {listQueuedSteps} from './timelineSteps';

function FailureNotice({
  receipt: {errorCode, isRefused},
}: {
  receipt: UnsentReceipt;
}): ReactElement | null {
  const navigation = useNavigation();
  const services = useServices();
  const isConnected = useAppStore('sync', state => state.isConnected);
  const isExpired = useAppStore('session', state => state.status === 'expired');
  if (isRefused && errorCode) {
    return <Notice tone="error" message={describeErrorCode(errorCode)} />;
  }
  if (isExpired) {
    return (
      <Notice
        tone="warning"
        message={describeErrorCode('unauthenticated')}
        action={{
          label: 'Sign in',
          onPress: () =>
            navigation.navigate('SignIn', {purpose: 'send your receipt'}),
        }}
      />
    );
  }
  return errorCode && isConnected ? (
    <Notice
      tone="warning"
      message={describeErrorCode(errorCode)}
      action={{
        label: 'Retry',
        onPress: () => services.sync.runTask(RECEIPT_QUEUE_TASK_NAME),
      }}
    />
  ) : null;
}

/** A receipt that is queued, or that the server has just refused. */
export default function UnsentReceiptView({
  receipt,
  onReopened,
}: {
  receipt: UnsentReceipt;
  onReopened(): void;
}): ReactElement {
  const {submission} = receipt;
  const {deadlineWarning, isTooOld, ...overview} = useUnsentOverview(receipt);
  const {receiptDrafts} = useServices();
  const expectedCents = useAppStore('offers', ({activationsByOfferId}) =>
    sumBy(
      submission?.offerIds ?? [],
      id => activationsByOfferId[id]?.amountCents ?? 0,
    ),
  );
  const {clock, locale} = useDevice();
  const canKeep =
    receipt.errorCode === 'purchase_date_too_old' &&
    overview.purchaseDate !== null &&
    canKeepForSpending(
      overview.purchaseDate,
      clock.now(),
      locale.getTimeZone(),
    );
  const documentFile = receipt.photos.find(isDocumentFile);

  const keepForSpending = useAction(
    useAppStore('receipts', state => state.keepForSpending),
  );
  const handleDiscard = useReceiptDeletion(receipt.id);
  const handleEdit = useAction(async () => {
    await receiptDrafts.reopenReceipt(receipt.id);
    onReopened();
  });

  return (
    <>
      <OfflineBanner message="We'll send this when you're back online." />
      <ScrollContent>
        <OverviewCard
          {...overview}
          cashBackCents={isTooOld ? 0 : expectedCents}
          isDecided={false}>
          <FailureNotice receipt={receipt} />
          {submission && deadlineWarning !== null && (
            <Notice tone="warning" message={deadlineWarning} />
          )}
          {canKeep && (
            <AppButton
              title="Keep for spending only"
              onPress={() => keepForSpending(receipt.id)}
            />
          )}
          {needsFix(receipt) && (
            <AppButton title="Fix receipt" onPress={handleEdit} />
          )}
        </OverviewCard>
        {submission && (
          <TimelineCard
            steps={listQueuedSteps(
              submission.shouldMatchOffers || expectedCents > 0,
            )}
          />
        )}
        <Card>
          {documentFile ? (
            <UnsentDocument file={documentFile} />
          ) : (
            <>
              <AppText variant="title" role="heading">
                Photos
              </AppText>
              <UnsentPhotos receipt={receipt} />
            </>
          )}
        </Card>
        {!receipt.isOutcomeUnknown && (
          <RowGroup>
            {!needsFix(receipt) && (
              <MenuRow icon="edit" title="Edit receipt" onPress={handleEdit} />
            )}
            <MenuRow
              icon="delete-outline"
              title="Discard receipt"
              color="error"
              trailingElement={null}
              onPress={handleDiscard}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </>
  );
}
