import {useState, type ReactElement} from 'react';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import {useAppStore} from '../../../context/RuntimeContext';
import {useSyncTasks} from '../../../hooks/useSyncTasks';
import type {StackScreenProps} from '../../../navigation/types';
import {useMonthDetails} from '../../../queries/spending';
import {SPENDING_TASK_NAME} from '../../../services/receipts/taskNames';
import {PREFERENCE_TASK_NAME} from '../../../stores/preferenceStore';
import TaskLoadState from '../receipts/TaskLoadState';
import BudgetCard from './BudgetCard';
import CategoryCard from './CategoryCard';
import ExportCard from './ExportCard';
import MonthPicker from './MonthPicker';
import {getMonthSpending, useCurrentMonth} from './months';
import SavingsCard from './SavingsCard';

const TASK_NAMES = [SPENDING_TASK_NAME, PREFERENCE_TASK_NAME];

export default function SpendingScreen({
  route,
}: StackScreenProps<'Spending'>): ReactElement {
  const spendingMonths = useAppStore('receipts', state => state.spendingMonths);
  const currentMonth = useCurrentMonth();
  const [month = currentMonth, setMonth] = useState(route.params?.month);
  const sync = useSyncTasks(TASK_NAMES);
  const details = useMonthDetails(month);
  if (!spendingMonths) {
    return (
      <TaskLoadState subject="your spending" taskName={SPENDING_TASK_NAME} />
    );
  }
  const refresh = (): void => {
    sync.refresh();
    details.sync.refresh();
  };
  return (
    <Screen>
      <OfflineBanner
        message="These are your last saved figures."
        errorCode={sync.errorCode ?? details.sync.errorCode}
      />
      <ScrollContent sync={{...sync, refresh}}>
        <MonthPicker
          spendingMonths={spendingMonths}
          selectedMonth={month}
          onSelect={setMonth}
        />
        <BudgetCard
          title="Monthly budget"
          spentCents={getMonthSpending(spendingMonths, month).totalCents}
        />
        <CategoryCard {...details} />
        <SavingsCard spendingMonths={spendingMonths} month={month} />
        <ExportCard />
      </ScrollContent>
    </Screen>
  );
}
