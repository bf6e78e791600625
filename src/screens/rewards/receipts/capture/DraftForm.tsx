import {
  findPurchaseDateRefusal,
  formatCents,
  parseTypedDate,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {ReactElement} from 'react';
import AppButton from '../../../../components/AppButton';
import AppText from '../../../../components/AppText';
import {layoutStyles} from '../../../../components/layoutStyles';
import OfflineBanner from '../../../../components/OfflineBanner';
import Row from '../../../../components/Row';
import ScreenFooter from '../../../../components/ScreenFooter';
import ScrollContent from '../../../../components/ScrollContent';
import {
  useAppStore,
  useDevice,
  useServices,
} from '../../../../context/RuntimeContext';
import {useAction, useExclusiveAction} from '../../../../hooks/useAction';
import {useToday} from '../../../../hooks/useToday';
import {
  getDraftValues,
  hasCurrentMatches,
  listDraftClaims,
  listUnactivatedOffers,
} from '../../../../services/receipts/draftClaims';
import type {UnsentReceipt} from '../../../../services/receipts/unsentReceipt';
import MissedOffersCard from '../MissedOffersCard';
import UnsentPhotos from '../UnsentPhotos';
import {useReceiptDeletion} from '../useUnsentReceipt';
import ClaimPicker from './ClaimPicker';
import DraftNotice from './DraftNotice';
import PurchaseFields from './PurchaseFields';
import RetailerField from './RetailerField';
import {useDraftForm} from './useDraftForm';

interface DraftFormProps {
  draft: UnsentReceipt;
  /** Receives the index of a photo to retake, or the photo count to add one. */
  onChoosePhoto(index: number): void;
  onSubmitted(): void;
}

export default function DraftForm({
  draft,
  onChoosePhoto,
  onSubmitted,
}: DraftFormProps): ReactElement {
  const {clock, haptics, locale} = useDevice();
  const offers = useAppStore('offers', state => state);
  const {receiptDrafts} = useServices();
  const submitDraft = useAppStore('receipts', state => state.submitDraft);
  const formControl = useDraftForm(draft);

  const now = clock.now();
  const timeZone = locale.getTimeZone();
  const today = useToday();
  const {retailerId, purchaseDate} = getDraftValues(draft);
  const parsedDate = parseTypedDate(purchaseDate, today) ?? today;
  const dateRefusal = findPurchaseDateRefusal(parsedDate, now, timeZone);
  const claims = listDraftClaims(draft, offers, {
    retailerId,
    timeZone,
    // An unusable date has its own error, so it does not also disqualify every offer.
    purchaseDate: dateRefusal ? today : parsedDate,
  });
  const expectedCents = sumBy(claims, claim =>
    claim.isSelected ? claim.amountCents : 0,
  );
  const unactivatedOffers = dateRefusal
    ? []
    : listUnactivatedOffers(draft, offers);
  const hasMatches = hasCurrentMatches(draft, offers);
  const isSpendingOnly =
    expectedCents === 0 && (hasMatches || claims.every(claim => claim.refusal));

  const handleDiscard = useReceiptDeletion(draft.id);
  const handleRemove = useAction((index: number) =>
    receiptDrafts.removePhoto(draft.id, draft.photos[index]?.path ?? ''),
  );
  const [handleSubmit, isSubmitting] = useExclusiveAction(
    formControl.form.handleSubmit(async values => {
      await submitDraft(draft.id, values);
      haptics.triggerFeedback('success');
      onSubmitted();
    }),
  );

  return (
    <>
      <OfflineBanner
        message="Submit now and we'll send it later."
        errorCode={draft.isRefused ? null : draft.errorCode}
      />
      <ScrollContent>
        <Card>
          <UnsentPhotos
            receipt={draft}
            onAdd={() => onChoosePhoto(draft.photos.length)}
            onRetake={onChoosePhoto}
            onRemove={handleRemove}
          />
          <DraftNotice draft={draft} onChoosePhoto={onChoosePhoto} />
        </Card>
        <MissedOffersCard
          missedOffers={unactivatedOffers}
          canActivate={parsedDate === today}
          onClaim={offerIds =>
            receiptDrafts.editDraft(draft.id, {
              selectionByOfferId: Object.fromEntries(
                offerIds.map(id => [id, true]),
              ),
            })
          }
        />
        <Card>
          <RetailerField
            receiptId={draft.id}
            retailerId={retailerId}
            isEntered={draft.enteredValues.retailerId !== undefined}
          />
          <PurchaseFields {...formControl} today={today} />
        </Card>
        {!dateRefusal &&
          (claims.length > 0 || unactivatedOffers.length === 0) && (
            <ClaimPicker
              receiptId={draft.id}
              claims={claims}
              hasMatches={Boolean(draft.prefill?.lineCount)}
            />
          )}
        <AppButton
          type="clear"
          title="Discard receipt"
          isDestructive
          onPress={handleDiscard}
        />
      </ScrollContent>
      <ScreenFooter>
        {expectedCents > 0 && !dateRefusal && (
          <Row role="status">
            <AppText variant="large" style={layoutStyles.fill}>
              Expected cash back
            </AppText>
            <AppText variant="heading" color="success">
              {formatCents(expectedCents)}
            </AppText>
          </Row>
        )}
        <AppButton
          title={isSpendingOnly ? 'Save for spending only' : 'Submit receipt'}
          isDisabled={draft.photos.length === 0}
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      </ScreenFooter>
    </>
  );
}
