import type {MonthlySpending} from '@cartpenny/domain';
import dayjs from 'dayjs';
import {useToday} from '../../../hooks/useToday';

export function useCurrentMonth(): string {
  return useToday().slice(0, 7);
}

export function formatMonth(month: string): string {
  return dayjs(month).format('MMMM YYYY');
}

export function formatShortMonth(month: string): string {
  return dayjs(month).format('MMM');
}

/** Returns zero totals for a month with no purchases. */
export function getMonthSpending(
  spendingMonths: MonthlySpending[],
  month: string,
): MonthlySpending {
  return (
    spendingMonths.find(spending => spending.month === month) ?? {
      month,
      totalCents: 0,
      cashBackCents: 0,
      discountCents: 0,
      receiptCount: 0,
      retailers: [],
    }
  );
}
