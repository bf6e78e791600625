import {formatCents, type MonthlySpending} from '@cartpenny/domain';
import {Card, Divider} from '@rneui/themed';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import DetailRow from '../../../components/DetailRow';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import {formatMonth, useCurrentMonth} from './months';

function PeriodSavings({
  title,
  months,
}: {
  title: string;
  months: MonthlySpending[];
}): ReactElement {
  const cashBackCents = sumBy(months, month => month.cashBackCents);
  const discountCents = sumBy(months, month => month.discountCents);
  return (
    <View role="group" aria-label={title} style={styles.period}>
      <Row isWrapping style={styles.heading}>
        <AppText variant="title" role="heading" style={layoutStyles.shrink}>
          {title}
        </AppText>
        <AppText variant="figure" color="success">
          {formatCents(cashBackCents + discountCents)}
        </AppText>
      </Row>
      <DetailRow label="Cash back" value={formatCents(cashBackCents)} />
      <DetailRow label="Store discounts" value={formatCents(discountCents)} />
    </View>
  );
}

export default function SavingsCard({
  spendingMonths,
  month,
}: {
  spendingMonths: MonthlySpending[];
  month: string;
}): ReactElement {
  const currentMonth = useCurrentMonth();
  const year = month.slice(0, 4);
  const listMonths = (prefix: string): MonthlySpending[] =>
    spendingMonths.filter(spending => spending.month.startsWith(prefix));
  return (
    <Card>
      <PeriodSavings
        title={
          month === currentMonth
            ? 'Saved this month'
            : `Saved in ${formatMonth(month)}`
        }
        months={listMonths(month)}
      />
      <Divider />
      <PeriodSavings
        title={
          currentMonth.startsWith(year) ? 'Saved this year' : `Saved in ${year}`
        }
        months={listMonths(year)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  period: {gap: 4},
  heading: {justifyContent: 'space-between', rowGap: 0},
});
