import {
  createReviewDraft,
  getReceiptCorrection,
  isPermanentRefusal,
  REVIEW_UNDO_WINDOW_MS,
  type ReviewDecision,
  type ReviewEdits,
  type StaffReceipt,
} from '@cartpenny/domain';
import {useMutation} from '@tanstack/react-query';
import {without} from 'es-toolkit';
import {useRef, useState} from 'react';
import {api} from '../../api';
import {describeError} from '../../describeError';
import {queryClient} from '../../queryClient';
import {showToast} from '../../toast';
import {createEvidenceQuery, REVIEW_QUERY_KEY} from './reviewQueries';
import {removeReceipt, restoreReceipt} from './useReviewQueue';

export interface SentDecision {
  decisionId: string;
  receipt: StaffReceipt;
  decision: ReviewDecision;
}

interface DecisionInput {
  receipt: StaffReceipt;
  edits: ReviewEdits;
  /** Null approves. */
  rejectReason: string | null;
}

interface Decisions {
  /** The latest decision whose undo window is open. */
  undoableDecision: SentDecision | undefined;
  /** The approvals whose outcome the reviewer does not know yet. */
  unconfirmedApprovals: SentDecision[];
  isPending: boolean;
  decideReceipt(input: DecisionInput): void;
  undoDecision(sentDecision: SentDecision): void;
  dismissApproval(sentDecision: SentDecision): void;
}

/** Waits for the evidence of a correction, because a reviewer can type a value and decide before it arrives. */
async function createDecision({
  receipt,
  edits,
  rejectReason,
}: DecisionInput): Promise<ReviewDecision> {
  const evidence = edits.correction
    ? await queryClient.fetchQuery(
        createEvidenceQuery(receipt, getReceiptCorrection(receipt, edits)),
      )
    : receipt.evidence;
  const {decision} = createReviewDraft({...receipt, evidence}, edits);
  return rejectReason
    ? {...decision, rejectReason, approvedOffers: []}
    : decision;
}

async function handleError(error: Error): Promise<void> {
  showToast(describeError(error), 'error');
  if (isPermanentRefusal(error)) {
    await queryClient.invalidateQueries({queryKey: REVIEW_QUERY_KEY});
  }
}

/** The page moves on only after the server has stored a decision, so a failure loses no edit. */
export function useDecisions(): Decisions {
  const [undoableDecisions, setUndoableDecisions] = useState<SentDecision[]>(
    [],
  );
  const [unconfirmedApprovals, setUnconfirmedApprovals] = useState<
    SentDecision[]
  >([]);
  const dismissApproval = (sentDecision: SentDecision): void =>
    setUnconfirmedApprovals(approvals => without(approvals, sentDecision));
  // A retry after a lost reply reuses its id, so the server answers it as a success.
  const unconfirmedIdsByContent = useRef(new Map<string, string>()).current;
  const closeUndoWindow = (sentDecision: SentDecision): void =>
    setUndoableDecisions(decisions => without(decisions, sentDecision));

  const decisionMutation = useMutation({
    async mutationFn(input: DecisionInput): Promise<SentDecision> {
      const {receipt} = input;
      const decision = await createDecision(input);
      const content = JSON.stringify([receipt.id, decision]);
      const decisionId =
        unconfirmedIdsByContent.get(content) ?? crypto.randomUUID();
      unconfirmedIdsByContent.set(content, decisionId);
      await api.reviews.decideReceipt({
        params: {receiptId: receipt.id, decisionId},
        body: decision,
      });
      unconfirmedIdsByContent.clear();
      return {decisionId, receipt, decision};
    },
    onSuccess(sentDecision) {
      setUndoableDecisions(decisions => [...decisions, sentDecision]);
      if (sentDecision.decision.approvedOffers.length > 0) {
        setUnconfirmedApprovals(approvals => [...approvals, sentDecision]);
      }
      setTimeout(() => closeUndoWindow(sentDecision), REVIEW_UNDO_WINDOW_MS);
      return removeReceipt(sentDecision.receipt.id);
    },
    onError: handleError,
  });

  const undoMutation = useMutation({
    async mutationFn(sentDecision: SentDecision) {
      const {receipt, decisionId} = sentDecision;
      await api.reviews.undoDecision({
        params: {receiptId: receipt.id, decisionId},
      });
      closeUndoWindow(sentDecision);
      dismissApproval(sentDecision);
      await restoreReceipt(receipt);
    },
    onError: handleError,
  });

  return {
    undoableDecision: undoableDecisions.at(-1),
    unconfirmedApprovals,
    dismissApproval,
    isPending: decisionMutation.isPending || undoMutation.isPending,
    decideReceipt: decisionMutation.mutate,
    undoDecision: undoMutation.mutate,
  };
}
