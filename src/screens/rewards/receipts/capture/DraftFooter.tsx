import {formatCents} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import AppButton from '../../../../components/AppButton';
import AppText from '../../../../components/AppText';
import {layoutStyles} from '../../../../components/layoutStyles';
import Row from '../../../../components/Row';
import ScreenFooter from '../../../../components/ScreenFooter';
import {useDialogs} from '../../../../context/DialogContext';
import {useAppStore, useDevice} from '../../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../../hooks/useAction';
import {findTotalMismatch} from '../../../../services/receipts/draftClaims';
import type {UnsentReceipt} from '../../../../services/receipts/unsentReceipt';
import type {DraftFormControl} from './useDraftForm';

interface DraftFooterProps extends Pick<DraftFormControl, 'form'> {
  draft: UnsentReceipt;
  expectedCents: number;
  isSpendingOnly: boolean;
  /** True if the date is too old for cash back, but not for spending. */
  isLate: boolean;
  /** True if activating an offer would still earn cash back. */
  hasClaimableOffers: boolean;
  onSubmitted(): void;
}

export default function DraftFooter({
  draft,
  form,
  expectedCents,
  isSpendingOnly,
  isLate,
  hasClaimableOffers,
  onSubmitted,
}: DraftFooterProps): ReactElement {
  const {haptics} = useDevice();
  const {requestConfirmation} = useDialogs();
  const submitDraft = useAppStore('receipts', state => state.submitDraft);
  const keepForSpending = useAppStore(
    'receipts',
    state => state.keepForSpending,
  );

  const confirmTotal = async (): Promise<boolean> => {
    const mismatch = findTotalMismatch(draft, form.getValues('total'));
    return (
      !mismatch ||
      requestConfirmation({
        title: `Is the total ${formatCents(mismatch.typedCents)}?`,
        message: `The receipt seems to say ${formatCents(mismatch.readCents)}. Your spending will count the total that you typed.`,
        confirmLabel: 'Yes, send it',
        cancelLabel: 'Change it',
      })
    );
  };
  const sendDraft = async (
    enqueueDraft: () => Promise<void>,
  ): Promise<void> => {
    if (await confirmTotal()) {
      await enqueueDraft();
      haptics.triggerFeedback('success');
      onSubmitted();
    }
  };
  const [handleSubmit, isSubmitting] = useExclusiveAction(
    form.handleSubmit(values => sendDraft(() => submitDraft(draft.id, values))),
  );
  const [handleKeep, isKeeping] = useExclusiveAction(async () => {
    if (await form.trigger('total', {shouldFocus: true})) {
      await sendDraft(() => keepForSpending(draft.id));
    }
  });

  const isEmpty = draft.photos.length === 0;
  const isSecondary = isLate || (isSpendingOnly && hasClaimableOffers);
  return (
    <ScreenFooter>
      {expectedCents > 0 && (
        <Row role="status">
          <AppText variant="large" style={layoutStyles.fill}>
            Expected cash back
          </AppText>
          <AppText variant="heading" color="success">
            {formatCents(expectedCents)}
          </AppText>
        </Row>
      )}
      {isLate && (
        <AppButton
          title="Keep for spending only"
          isDisabled={isEmpty}
          isLoading={isKeeping}
          onPress={handleKeep}
        />
      )}
      <AppButton
        type={isSecondary ? 'outline' : 'solid'}
        title={
          isSpendingOnly && !isLate
            ? 'Save for spending only'
            : 'Submit receipt'
        }
        isDisabled={isEmpty}
        isLoading={isSubmitting}
        onPress={handleSubmit}
      />
    </ScreenFooter>
  );
}
