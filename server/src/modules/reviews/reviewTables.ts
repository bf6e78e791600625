import type {DecisionStatus, ReviewDecision} from '@cartpenny/domain';
import type {InstantColumn, JsonColumn} from '../../database/columns';

export interface ReviewTables {
  /** While a decision is `scheduled`, its receipt is `in_review` with no `leaseExpiresAt`, so nobody can lease it. */
  reviewDecisions: {
    receiptId: string;
    id: string;
    reviewerId: string;
    content: JsonColumn<ReviewDecision>;
    status: DecisionStatus;
    applyAt: InstantColumn;
  };
}
