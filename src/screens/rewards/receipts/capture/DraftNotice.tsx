import {formatCount} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import Notice from '../../../../components/Notice';
import {
  getImageKeys,
  isDocumentFile,
  type UnsentReceipt,
} from '../../../../services/receipts/unsentReceipt';
import {describeErrorCode} from '../../../../utils/errorMessages';
import {describeNonPurchase, getPhotoAdvice} from '../readingMessages';
import {useCanUpload} from '../useUnsentReceipt';

/** Says why the server refused the draft, how far OCR is, or what it could not read. */
export default function DraftNotice({
  draft,
  onChoosePhoto,
}: {
  draft: UnsentReceipt;
  /** Receives the index of a photo to retake, or the photo count to add one. */
  onChoosePhoto(index: number): void;
}): ReactElement | null {
  const canUpload = useCanUpload();
  const {prefill, errorCode} = draft;
  if (draft.photos.length === 0) {
    return (
      <Notice tone="info" message="Add a photo or a file of your receipt." />
    );
  }
  const documentFile = draft.photos.find(isDocumentFile);
  if (documentFile?.errorCode) {
    return (
      <Notice
        tone="error"
        message={describeErrorCode(documentFile.errorCode)}
        action={{label: 'Add screenshots', onPress: () => onChoosePhoto(0)}}
      />
    );
  }
  if (!getImageKeys(draft)) {
    return null;
  }
  if (draft.isRefused && errorCode) {
    return <Notice tone="error" message={describeErrorCode(errorCode)} />;
  }
  if (!prefill) {
    return canUpload ? (
      <Notice
        tone="info"
        icon="document-scanner"
        message="Reading your receipt… You don't have to wait."
      />
    ) : null;
  }
  if (prefill.nonPurchaseReason === 'return') {
    return (
      <Notice
        tone="warning"
        message="This looks like a return, which earns no cash back. If it isn't, choose Purchase below."
      />
    );
  }
  if (prefill.nonPurchaseReason) {
    return (
      <Notice
        tone="warning"
        message={describeNonPurchase(prefill.nonPurchaseReason)}
      />
    );
  }
  if (
    documentFile &&
    (prefill.lineCount === 0 || prefill.totalCents === null)
  ) {
    return (
      <Notice
        tone="warning"
        message={`We couldn't find the ${prefill.lineCount === 0 ? 'items' : 'total'}. Check that this is the final receipt with every item, or fill in the details and send it as it is.`}
      />
    );
  }
  if (prefill.lineCount === 0) {
    return (
      <Notice
        tone="warning"
        message="We couldn't read the items. Retake the photo, or fill in the details and send it as it is."
      />
    );
  }
  if (prefill.totalCents === null) {
    return (
      <Notice
        tone="warning"
        message="We can't see the total. If the receipt goes on, add the next section."
      />
    );
  }
  const summary = `We read ${formatCount(prefill.lineCount, 'item')}`;
  if (!prefill.photoProblem) {
    return (
      <Notice tone="success" message={`${summary}. Check the details below.`} />
    );
  }
  const photoCount = draft.photos.length;
  const {message, actionLabel, photoIndex} = getPhotoAdvice(
    prefill.photoProblem,
    photoCount,
  );
  return (
    <Notice
      tone="warning"
      message={`${summary}, but the prices don't add up to the total. ${message}`}
      action={{
        label: actionLabel,
        onPress: () => onChoosePhoto(photoIndex ?? photoCount),
      }}
    />
  );
}
