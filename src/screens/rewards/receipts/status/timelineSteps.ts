import {
  CLEARING_PERIOD_HOURS,
  formatDateTime,
  isAwaitingDecision,
  type Receipt,
} from '@cartpenny/domain';
import {APPEARANCE_BY_STATUS} from '../receiptAppearance';

export interface TimelineStep {
  title: string;
  detail: string;
  state: 'done' | 'current' | 'failed' | 'upcoming';
}

const REVIEW_STEP: TimelineStep = {
  title: 'Review',
  detail: 'We check your receipt against your offers',
  state: 'upcoming',
};
const CLEARING_STEP: TimelineStep = {
  title: 'Cash back available',
  detail: `${CLEARING_PERIOD_HOURS} hours after approval`,
  state: 'upcoming',
};

export function listQueuedSteps(isForCashBack: boolean): TimelineStep[] {
  return [
    {
      title: 'Upload',
      detail: 'Saved on this phone. It sends itself while Cartpenny is open.',
      state: 'current',
    },
    ...(isForCashBack ? [REVIEW_STEP, CLEARING_STEP] : []),
  ];
}

function listReviewSteps(
  {status, decidedAt, claims, isExtracting, isScreening}: Receipt,
  now: Date,
): TimelineStep[] {
  if (isAwaitingDecision(status)) {
    const waitingDetail =
      isExtracting || isScreening
        ? 'Checking your receipt…'
        : 'Waiting for a reviewer';
    const detail =
      status === 'in_review' ? 'A reviewer is checking it now' : waitingDetail;
    return [{...REVIEW_STEP, detail, state: 'current'}, CLEARING_STEP];
  }
  const decisionStep: TimelineStep = {
    title: `Reviewed: ${APPEARANCE_BY_STATUS[status].title.toLowerCase()}`,
    detail: decidedAt ? formatDateTime(decidedAt) : '',
    state: status === 'rejected' ? 'failed' : 'done',
  };
  // A reopened offer clears later than the others.
  const availableAt = claims
    .flatMap(claim => claim.availableAt ?? [])
    .sort()
    .pop();
  if (!availableAt) {
    return [decisionStep];
  }
  const clearingTime = formatDateTime(availableAt);
  return [
    decisionStep,
    new Date(availableAt) <= now
      ? {...CLEARING_STEP, detail: clearingTime, state: 'done'}
      : {
          title: 'Cash back pending',
          detail: `Available ${clearingTime}`,
          state: 'current',
        },
  ];
}

export function listSentSteps(receipt: Receipt, now: Date): TimelineStep[] {
  return [
    {
      title: 'Received',
      detail: formatDateTime(receipt.submittedAt),
      state: 'done',
    },
    ...listReviewSteps(receipt, now),
  ];
}
