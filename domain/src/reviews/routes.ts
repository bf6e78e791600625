import {z} from 'zod';
import type {RouteGroup} from '../api';
import {emptyResponseSchema, idSchema} from '../common';
import {
  approvalSettingsSchema,
  sampleCheckSchema,
  samplePageSchema,
} from './automaticApproval';
import {
  decisionStatusSchema,
  offerReopeningSchema,
  receiptCorrectionSchema,
  reviewDecisionSchema,
} from './decision';
import {leaseRequestSchema, reviewQueueSchema} from './queue';
import {
  decidedReceiptPageSchema,
  decidedReceiptQuerySchema,
  reviewStatisticsSchema,
  statisticsQuerySchema,
} from './reports';
import {reviewEvidenceSchema, staffReceiptSchema} from './staffReceipt';

const receiptParamsSchema = z.object({receiptId: idSchema});
/** The client chooses `decisionId`, so that a repeated request decides once. */
const decisionParamsSchema = receiptParamsSchema.extend({decisionId: idSchema});

export const reviewRoutes = {
  leaseReceipts: {
    summary: "Renew the caller's leases and add the oldest free receipts",
    method: 'PUT',
    path: '/staff/receipt-leases',
    access: 'reviewer',
    body: leaseRequestSchema,
    response: reviewQueueSchema,
  },
  releaseReceipts: {
    summary: "Return the caller's undecided receipts to the queue",
    method: 'DELETE',
    path: '/staff/receipt-leases',
    access: 'reviewer',
    response: emptyResponseSchema,
  },
  getReceipt: {
    summary: 'Get a receipt with its OCR result, offers and evidence',
    method: 'GET',
    path: '/staff/receipts/:receiptId',
    access: 'staff',
    params: receiptParamsSchema,
    response: staffReceiptSchema,
  },
  findEvidence: {
    summary:
      'Find the offer matches and suspected duplicates of corrected values, saving nothing',
    method: 'POST',
    path: '/staff/receipts/:receiptId/evidence',
    access: 'reviewer',
    params: receiptParamsSchema,
    body: receiptCorrectionSchema,
    response: reviewEvidenceSchema,
  },
  decideReceipt: {
    summary: 'Store a decision, which takes effect after the undo window',
    method: 'PUT',
    path: '/staff/receipts/:receiptId/decisions/:decisionId',
    access: 'reviewer',
    params: decisionParamsSchema,
    body: reviewDecisionSchema,
    response: z.object({status: decisionStatusSchema}),
  },
  undoDecision: {
    summary: "Undo the caller's decision before it takes effect",
    method: 'DELETE',
    path: '/staff/receipts/:receiptId/decisions/:decisionId',
    access: 'reviewer',
    params: decisionParamsSchema,
    response: emptyResponseSchema,
  },
  reopenOffer: {
    summary: 'Credit a rejected or missed offer of a decided receipt, once',
    method: 'POST',
    path: '/staff/receipts/:receiptId/credits',
    access: 'reviewer',
    params: receiptParamsSchema,
    body: offerReopeningSchema,
    response: staffReceiptSchema,
  },
  searchDecidedReceipts: {
    summary: 'List one page of decided receipts, latest decision first',
    method: 'GET',
    path: '/staff/receipts',
    access: 'reviewer',
    query: decidedReceiptQuerySchema,
    response: decidedReceiptPageSchema,
  },
  getStatistics: {
    summary:
      "Get the queue's age, decision times, decisions per reviewer and the sampled error rate",
    method: 'GET',
    path: '/staff/review-statistics',
    access: 'reviewer',
    query: statisticsQuerySchema,
    response: reviewStatisticsSchema,
  },
  listSamples: {
    summary: 'List the sampled automatic approvals that nobody has checked',
    method: 'GET',
    path: '/staff/approval-samples',
    access: 'reviewer',
    response: samplePageSchema,
  },
  checkSample: {
    summary:
      'Confirm a sampled automatic approval, or reverse its wrong credits',
    method: 'PUT',
    path: '/staff/approval-samples/:receiptId',
    access: 'reviewer',
    params: receiptParamsSchema,
    body: sampleCheckSchema,
    response: emptyResponseSchema,
  },
  getApprovalSettings: {
    summary: 'Get the settings of automatic approval',
    method: 'GET',
    path: '/staff/approval-settings',
    access: 'admin',
    response: approvalSettingsSchema,
  },
  updateApprovalSettings: {
    summary: 'Change the limits of automatic approval, or switch it off',
    method: 'PUT',
    path: '/staff/approval-settings',
    access: 'admin',
    body: approvalSettingsSchema,
    response: approvalSettingsSchema,
  },
} satisfies RouteGroup;
