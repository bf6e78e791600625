import {canRetakeReceipt, formatCents, formatDate} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {MailMessage} from '../../integrations/mailer';
import {defineMailJob} from '../../jobs/mailJob';
import {findReceipt, getOwnReceipt} from '../receipts';
import {findReceiptOwner} from './reviewRepository';

/** Returns null if the receipt has since been deleted or credited. */
async function composeRejectionMail(
  context: ServerContext,
  {receiptId}: {receiptId: string},
): Promise<MailMessage | null> {
  const row = await findReceipt(context.database, receiptId);
  const shopper = await findReceiptOwner(context.database, receiptId);
  if (!shopper || row?.status !== 'rejected') {
    return null;
  }
  const receipt = await getOwnReceipt(context, shopper.id, receiptId);
  const {retailerName, purchaseDate, totalCents, rejectReason} = receipt;
  const details = [
    retailerName,
    formatDate(purchaseDate),
    totalCents !== null && formatCents(totalCents),
  ].filter(Boolean);
  const nextStep = canRetakeReceipt(receipt, context.clock.now(), row.timeZone)
    ? 'To send a new photo or get help'
    : 'If you think this is a mistake';
  return {
    to: shopper.email,
    subject: "Your receipt wasn't approved",
    text: [
      `We couldn't approve your receipt (${details.join(', ')}).`,
      `Reason: ${rejectReason}`,
      `${nextStep}, open the receipt under Rewards in Cartpenny.`,
    ].join('\n\n'),
  };
}

export const mailRejectionJob = defineMailJob(
  'mail_receipt_rejection',
  composeRejectionMail,
);
