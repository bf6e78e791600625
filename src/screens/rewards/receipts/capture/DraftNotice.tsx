import {formatCount} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import Notice from '../../../../components/Notice';
import {
  getImageKeys,
  type UnsentReceipt,
} from '../../../../services/receipts/unsentReceipt';
import {describeErrorCode} from '../../../../utils/errorMessages';
import {useCanUpload} from '../useUnsentReceipt';

/** Says why the server refused the draft, or how far OCR is. */
export default function DraftNotice({
  draft,
}: {
  draft: UnsentReceipt;
}): ReactElement | null {
  const canUpload = useCanUpload();
  const {prefill, errorCode} = draft;
  if (draft.photos.length === 0) {
    return <Notice tone="info" message="Add a photo of your receipt." />;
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
  if (prefill.lineCount === 0) {
    return (
      <Notice
        tone="warning"
        message="We couldn't read the items. Retake the photo, or fill in the details and send it as it is."
      />
    );
  }
  return prefill.totalCents === null ? (
    <Notice
      tone="warning"
      message="We can't see the total. If the receipt goes on, add the next section."
    />
  ) : (
    <Notice
      tone="success"
      message={`We read ${formatCount(prefill.lineCount, 'item')}. Check the details below.`}
    />
  );
}
