import {
  canKeepForSpending,
  findPurchaseDateRefusal,
  parseTypedDate,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {ReactElement} from 'react';
import AppButton from '../../../../components/AppButton';
import OfflineBanner from '../../../../components/OfflineBanner';
import ScrollContent from '../../../../components/ScrollContent';
import {
  useAppStore,
  useDevice,
  useServices,
} from '../../../../context/RuntimeContext';
import {useAction} from '../../../../hooks/useAction';
import {useToday} from '../../../../hooks/useToday';
import {
  getDraftValues,
  hasCurrentMatches,
  listDraftClaims,
  listUnactivatedOffers,
} from '../../../../services/receipts/draftClaims';
import {
  hasUsableFile,
  isDocumentFile,
  type UnsentReceipt,
} from '../../../../services/receipts/unsentReceipt';
import MissedOffersCard from '../MissedOffersCard';
import UnsentDocument from '../UnsentDocument';
import UnsentPhotos from '../UnsentPhotos';
import {useReceiptDeletion} from '../useUnsentReceipt';
import ClaimPicker from './ClaimPicker';
import DraftFooter from './DraftFooter';
import DraftNotice from './DraftNotice';
import OnlineOrderActions, {
  type OnlineOrderHandlers,
} from './OnlineOrderActions';
import PurchaseFields from './PurchaseFields';
import RetailerField from './RetailerField';
import ReturnField from './ReturnField';
import TotalWarning from './TotalWarning';
import {useDraftForm} from './useDraftForm';

interface DraftFormProps extends OnlineOrderHandlers {
  draft: UnsentReceipt;
  /** Receives the index of a photo to retake, or the photo count to add one. */
  onChoosePhoto(index: number): void;
  onSubmitted(): void;
}

export default function DraftForm({
  draft,
  onChoosePhoto,
  onSubmitted,
  ...orderHandlers
}: DraftFormProps): ReactElement {
  const {clock, locale} = useDevice();
  const offers = useAppStore('offers', state => state);
  const {receiptDrafts} = useServices();
  const formControl = useDraftForm(draft);

  const now = clock.now();
  const timeZone = locale.getTimeZone();
  const today = useToday();
  const {retailerId, purchaseDate, isReturn} = getDraftValues(draft);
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
  const canEarn = !dateRefusal && !isReturn;
  const unactivatedOffers = canEarn ? listUnactivatedOffers(draft, offers) : [];
  const canActivate = parsedDate === today;
  const hasMatches = hasCurrentMatches(draft, offers);
  const isSpendingOnly =
    isReturn ||
    (expectedCents === 0 &&
      (hasMatches || claims.every(claim => claim.refusal)));
  const documentFile = draft.photos.find(isDocumentFile);

  const handleDiscard = useReceiptDeletion(draft.id);
  const handleRemove = useAction((index: number) =>
    receiptDrafts.removePhoto(draft.id, draft.photos[index]?.path ?? ''),
  );

  return (
    <>
      <OfflineBanner
        message="Submit now and we'll send it later."
        errorCode={draft.isRefused ? null : draft.errorCode}
      />
      <ScrollContent>
        <Card>
          {documentFile ? (
            <UnsentDocument
              file={documentFile}
              onRemove={() => handleRemove(0)}
            />
          ) : (
            <UnsentPhotos
              receipt={draft}
              onAdd={() => onChoosePhoto(draft.photos.length)}
              onRetake={onChoosePhoto}
              onRemove={handleRemove}
            />
          )}
          <DraftNotice draft={draft} onChoosePhoto={onChoosePhoto} />
          {!hasUsableFile(draft.photos) && (
            <OnlineOrderActions {...orderHandlers} />
          )}
        </Card>
        <MissedOffersCard
          missedOffers={unactivatedOffers}
          canActivate={canActivate}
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
          <TotalWarning {...formControl} draft={draft} />
          <ReturnField receiptId={draft.id} isReturn={isReturn} />
        </Card>
        {canEarn && (claims.length > 0 || unactivatedOffers.length === 0) && (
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
      <DraftFooter
        draft={draft}
        form={formControl.form}
        expectedCents={canEarn ? expectedCents : 0}
        isSpendingOnly={isSpendingOnly}
        isLate={
          dateRefusal === 'purchase_date_too_old' &&
          canKeepForSpending(parsedDate, now, timeZone)
        }
        hasClaimableOffers={canActivate && unactivatedOffers.length > 0}
        onSubmitted={onSubmitted}
      />
    </>
  );
}
