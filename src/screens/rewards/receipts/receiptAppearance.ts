import type {CalendarDate, ReceiptStatus} from '@cartpenny/domain';
import type {StatusAppearance} from '../../../components/tones';

export const APPEARANCE_BY_STATUS: Record<ReceiptStatus, StatusAppearance> = {
  submitted: {title: 'Submitted', tone: 'info', icon: 'schedule'},
  in_review: {title: 'In review', tone: 'info', icon: 'visibility'},
  approved: {title: 'Approved', tone: 'success'},
  partially_approved: {title: 'Partly approved', tone: 'warning', icon: 'rule'},
  rejected: {title: 'Rejected', tone: 'error', icon: 'cancel'},
  spending_only: {title: 'Spending only', tone: 'neutral', icon: 'bar-chart'},
};

/** What a row or a heading shows of a receipt, sent or not. */
export interface ReceiptOverview {
  retailerName: string | null;
  purchaseDate: CalendarDate | null;
  totalCents: number | null;
  isReturn?: boolean;
  appearance: StatusAppearance;
}
