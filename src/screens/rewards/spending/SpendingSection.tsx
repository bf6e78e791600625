import {
  addCalendarMonths,
  formatCents,
  type MonthlySpending,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card, Divider} from '@rneui/themed';
import dayjs from 'dayjs';
import {useState, type ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import ErrorBoundary from '../../../components/ErrorBoundary';
import SummaryFigures from '../../../components/SummaryFigures';
import {useAppStore} from '../../../context/RuntimeContext';
import {SPENDING_TASK_NAME} from '../../../services/receipts/taskNames';
import TaskLoadState from '../receipts/TaskLoadState';
import BudgetCard from './BudgetCard';
import MonthPicker from './MonthPicker';
import MonthReceiptsSheet from './MonthReceiptsSheet';
import {getMonthSpending, useCurrentMonth} from './months';
import RetailerBreakdown from './RetailerBreakdown';
import SpendingChart from './SpendingChart';

const CHART_MONTH_COUNT = 6;

/** The chart moves in whole pages counted back from `currentMonth`, so that a pressed bar stays in place. */
function listChartMonths(
  selectedMonth: string,
  currentMonth: string,
): string[] {
  const pageIndex = Math.floor(
    dayjs(currentMonth).diff(selectedMonth, 'month') / CHART_MONTH_COUNT,
  );
  const firstOffset = 1 - (pageIndex + 1) * CHART_MONTH_COUNT;
  return Array.from({length: CHART_MONTH_COUNT}, (_value, index) =>
    addCalendarMonths(currentMonth, firstOffset + index),
  );
}

function SpendingDetails({
  spendingMonths,
}: {
  spendingMonths: MonthlySpending[];
}): ReactElement {
  const navigation = useNavigation();
  const currentMonth = useCurrentMonth();
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedMonth =
    chosenMonth ??
    spendingMonths[spendingMonths.length - 1]?.month ??
    currentMonth;
  const spending = getMonthSpending(spendingMonths, selectedMonth);

  const handleBarPress = ({month, receiptCount}: MonthlySpending): void => {
    setChosenMonth(month);
    setIsSheetOpen(receiptCount > 0);
  };

  return (
    <>
      <MonthPicker
        spendingMonths={spendingMonths}
        selectedMonth={selectedMonth}
        onSelect={setChosenMonth}
      />
      <SummaryFigures
        figures={[
          {label: 'Spent', value: formatCents(spending.totalCents)},
          {
            label: 'Cash back',
            value: formatCents(spending.cashBackCents),
            color: 'success',
          },
        ]}
      />
      <SpendingChart
        months={listChartMonths(selectedMonth, currentMonth).map(month =>
          getMonthSpending(spendingMonths, month),
        )}
        selectedMonth={selectedMonth}
        onSelect={handleBarPress}
      />
      <Divider />
      {spending.receiptCount === 0 ? (
        <AppText color="secondaryText" isCentered>
          No receipts in this month
        </AppText>
      ) : (
        <RetailerBreakdown spending={spending} />
      )}
      <AppButton
        type="outline"
        icon="donut-small"
        title="See where it went"
        onPress={() => navigation.navigate('Spending', {month: selectedMonth})}
      />
      {isSheetOpen && (
        <MonthReceiptsSheet
          month={selectedMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export default function SpendingSection(): ReactElement {
  const spendingMonths = useAppStore('receipts', state => state.spendingMonths);
  const hasBudget = useAppStore('preferences', state =>
    state.monthlyBudget.has(''),
  );
  const currentMonth = useCurrentMonth();
  return (
    <>
      {hasBudget && spendingMonths && (
        <BudgetCard
          title="This month's budget"
          spentCents={getMonthSpending(spendingMonths, currentMonth).totalCents}
        />
      )}
      <Card>
        <AppText variant="title" role="heading">
          Spending
        </AppText>
        {spendingMonths === null && (
          <TaskLoadState
            subject="your spending"
            taskName={SPENDING_TASK_NAME}
          />
        )}
        {spendingMonths?.length === 0 && (
          <AppText color="secondaryText">
            Add any grocery receipt, with or without an offer, to see what you
            spend each month and where.
          </AppText>
        )}
        {spendingMonths && spendingMonths.length > 0 && (
          <ErrorBoundary subject="your spending">
            <SpendingDetails spendingMonths={spendingMonths} />
          </ErrorBoundary>
        )}
      </Card>
    </>
  );
}
