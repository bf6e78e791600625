import {
  canRetakeReceipt,
  isAwaitingDecision,
  type Receipt,
} from '@cartpenny/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppButton from '../../../../components/AppButton';
import LoadState from '../../../../components/LoadState';
import Notice from '../../../../components/Notice';
import OfflineBanner from '../../../../components/OfflineBanner';
import ScrollContent from '../../../../components/ScrollContent';
import {useAppStore, useDevice} from '../../../../context/RuntimeContext';
import {useToday} from '../../../../hooks/useToday';
import {useReceipt} from '../../../../queries/receipts';
import ReceiptActions from '../history/ReceiptActions';
import MissedOffersCard from '../MissedOffersCard';
import {describeNonPurchase} from '../readingMessages';
import {APPEARANCE_BY_STATUS} from '../receiptAppearance';
import ClaimResults from './ClaimResults';
import ItemsCard from './ItemsCard';
import ListComparisonCard from './ListComparisonCard';
import OverviewCard from './OverviewCard';
import ReceiptImagesCard from './ReceiptImagesCard';
import TimelineCard from './TimelineCard';
import {listSentSteps} from './timelineSteps';

function describeSpendingOnly({
  totalCents,
  isReturn,
  nonPurchaseReason,
  isWithdrawn,
  isExtracting,
  decidedAt,
}: Receipt): string {
  if (isReturn) {
    return 'Saved to your spending as a return, so it is subtracted.';
  }
  if (nonPurchaseReason !== null) {
    return "It isn't counted in your spending. If you paid for it, choose Correct below and save it as a purchase.";
  }
  if (totalCents === null && !isExtracting) {
    return "Saved, but we couldn't read its total. Choose Correct below and enter it to count it in your spending.";
  }
  if (isWithdrawn) {
    return 'You withdrew this receipt from review. It still counts in your spending.';
  }
  return decidedAt
    ? 'A reviewer found none of your offers on this receipt. It still counts in your spending.'
    : "Saved to your spending. It claims no offers, so there's nothing to review.";
}

export default function SentReceiptView({
  receiptId,
}: {
  receiptId: string;
}): ReactElement {
  const navigation = useNavigation();
  const {clock, locale} = useDevice();
  const today = useToday();
  const {receipt, sync} = useReceipt(receiptId);
  const claimMissedOffers = useAppStore(
    'receipts',
    state => state.claimMissedOffers,
  );
  if (!receipt) {
    return (
      <LoadState
        subject="this receipt"
        errorCode={sync.errorCode}
        onRetry={sync.refresh}
      />
    );
  }

  const {
    status,
    rejectReason,
    claims,
    purchaseDate,
    otherReceiptId,
    nonPurchaseReason,
  } = receipt;
  const isSavedReturn = receipt.isReturn && status === 'spending_only';
  const now = clock.now();
  const timeZone = locale.getTimeZone();
  return (
    <>
      <OfflineBanner
        message="This status may be out of date."
        errorCode={sync.errorCode}
      />
      <ScrollContent sync={sync}>
        <OverviewCard
          {...receipt}
          appearance={APPEARANCE_BY_STATUS[status]}
          isDecided={!isAwaitingDecision(status)}>
          {rejectReason !== null && (
            <Notice tone="error" message={rejectReason} />
          )}
          {nonPurchaseReason !== null &&
            rejectReason === null &&
            !isSavedReturn && (
              <Notice
                tone="warning"
                message={describeNonPurchase(nonPurchaseReason)}
              />
            )}
          {otherReceiptId !== null && (
            <AppButton
              type="outline"
              title="See your other receipt"
              onPress={() =>
                navigation.dispatch(
                  StackActions.push('ReceiptStatus', {
                    receiptId: otherReceiptId,
                  }),
                )
              }
            />
          )}
          {canRetakeReceipt(receipt, now, timeZone) && (
            <AppButton
              icon="photo-camera"
              title="Retake and send again"
              onPress={() =>
                navigation.navigate('ReceiptCapture', {
                  retakenReceiptId: receiptId,
                })
              }
            />
          )}
          {status === 'spending_only' && (
            <Notice tone="info" message={describeSpendingOnly(receipt)} />
          )}
        </OverviewCard>
        {status !== 'spending_only' && (
          <TimelineCard steps={listSentSteps(receipt, now)} />
        )}
        {claims.length > 0 && <ClaimResults receipt={receipt} />}
        <MissedOffersCard
          missedOffers={receipt.missedOffers}
          canActivate={receipt.decidedAt === null && purchaseDate === today}
          onClaim={() => claimMissedOffers(receiptId)}
        />
        {!receipt.isReturn && <ListComparisonCard receipt={receipt} />}
        <ItemsCard receipt={receipt} />
        <ReceiptImagesCard receipt={receipt} />
        <ReceiptActions receipt={receipt} />
      </ScrollContent>
    </>
  );
}
