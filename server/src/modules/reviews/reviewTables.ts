import type {
  ApprovalSettings,
  DecisionStatus,
  ReceiptStatus,
  ReviewDecision,
} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn, JsonColumn} from '../../database/columns';

export type SampleResult = 'unchecked' | 'correct' | 'wrong';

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
  /** Each receipt's first decision. It outlives the receipt, so that statistics do not change. */
  reviewOutcomes: {
    id: Generated<string>;
    receiptId: string | null;
    isAutomatic: boolean;
    reviewerId: string | null;
    status: ReceiptStatus;
    creditedCents: number;
    submittedAt: InstantColumn;
    decidedAt: InstantColumn;
    /** Null unless the approval is in the sample that reviewers check. */
    sampleResult: SampleResult | null;
  };
  /** Has exactly one row. */
  approvalSettings: ApprovalSettings;
}
