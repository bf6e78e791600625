import {addCalendarMonths, type MonthlySpending} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionPill from '../../../components/ActionPill';
import AppDialog from '../../../components/AppDialog';
import AppText from '../../../components/AppText';
import ChoiceChip from '../../../components/ChoiceChip';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import {formatMonth, formatShortMonth, useCurrentMonth} from './months';

interface MonthPickerProps {
  /** The dialog offers these months and the current one. The arrows stay between the first and the last. */
  spendingMonths: MonthlySpending[];
  selectedMonth: string;
  onSelect(month: string): void;
}

export default function MonthPicker({
  spendingMonths,
  selectedMonth,
  onSelect,
}: MonthPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const currentMonth = useCurrentMonth();
  const months = [
    ...new Set([...spendingMonths.map(({month}) => month), currentMonth]),
  ].sort();
  const years = [...new Set(months.map(month => month.slice(0, 4)))].reverse();
  const handleSelect = (month: string): void => {
    setIsOpen(false);
    onSelect(month);
  };
  return (
    <Row gap={0} style={styles.picker}>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        color="link"
        disabled={!months.some(month => month < selectedMonth)}
        onPress={() => onSelect(addCalendarMonths(selectedMonth, -1))}
      />
      <ActionPill
        icon="calendar-month"
        title={formatMonth(selectedMonth)}
        label={`${formatMonth(selectedMonth)}, choose a month`}
        onPress={() => setIsOpen(true)}
      />
      <IconButton
        icon="chevron-right"
        label="Next month"
        color="link"
        disabled={!months.some(month => month > selectedMonth)}
        onPress={() => onSelect(addCalendarMonths(selectedMonth, 1))}
      />
      {isOpen && (
        <AppDialog title="Choose a month" onCancel={() => setIsOpen(false)}>
          {years.map(year => (
            <View key={year} role="radiogroup" aria-label={year}>
              <AppText variant="title">{year}</AppText>
              <Row isWrapping gap={0}>
                {months
                  .filter(month => month.startsWith(year))
                  .map(month => (
                    <View key={month} style={styles.month}>
                      <ChoiceChip
                        title={formatShortMonth(month)}
                        isSelected={month === selectedMonth}
                        onPress={() => handleSelect(month)}
                      />
                    </View>
                  ))}
              </Row>
            </View>
          ))}
        </AppDialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: {justifyContent: 'space-between'},
  month: {minWidth: '25%', paddingRight: 4},
});
