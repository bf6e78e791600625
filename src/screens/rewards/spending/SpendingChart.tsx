import {
  formatCents,
  formatCount,
  type MonthlySpending,
} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import {MAX_COLUMN_TEXT_SCALE, usePalette} from '../../../context/theme';
import {formatMonth, formatShortMonth} from './months';

const BAR_AREA_HEIGHT = 120;
/** The chart adds this margin above its highest bar. */
const CHART_TOP_MARGIN = 10;
const BAR_WIDTH_FRACTION = 0.6;
const UNSELECTED_BAR_ALPHA = '66';

interface SpendingChartProps {
  months: MonthlySpending[];
  selectedMonth: string;
  onSelect(spending: MonthlySpending): void;
}

function formatRoundedAmount(amountCents: number): string {
  const dollars = Math.round(Math.abs(amountCents) / 100);
  const amount = dollars < 1000 ? dollars : `${(dollars / 1000).toFixed(1)}k`;
  return `${amountCents < 0 ? '-' : ''}$${amount}`;
}

/** The bars are decoration. Each column is a labelled button over them, so a short bar is as easy to reach as a tall one. */
export default function SpendingChart({
  months,
  selectedMonth,
  onSelect,
}: SpendingChartProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const barWidth = (width / months.length) * BAR_WIDTH_FRACTION;
  const spacing = width / months.length - barWidth;
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View
        aria-hidden
        style={[
          styles.bars,
          {paddingLeft: spacing / 2, borderColor: palette.border},
        ]}>
        {width > 0 && (
          <BarChart
            key={width}
            data={months.map(({month, totalCents}) => ({
              value: Math.max(0, totalCents),
              frontColor:
                palette.link +
                (month === selectedMonth ? '' : UNSELECTED_BAR_ALPHA),
            }))}
            maxValue={Math.max(1, ...months.map(({totalCents}) => totalCents))}
            width={width}
            height={BAR_AREA_HEIGHT}
            barWidth={barWidth}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            xAxisThickness={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={CHART_TOP_MARGIN}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <Row gap={0} role="group" aria-label="Spending by month">
        {months.map(spending => {
          const {month, totalCents, receiptCount} = spending;
          const isSelected = month === selectedMonth;
          const labelProps = {
            color: isSelected ? 'link' : 'secondaryText',
            maxFontSizeMultiplier: MAX_COLUMN_TEXT_SCALE,
            numberOfLines: 1,
            'aria-hidden': true,
          } as const;
          return (
            <Touchable
              key={month}
              aria-label={`${formatMonth(month)}: ${formatCents(totalCents)}, ${formatCount(receiptCount, 'receipt')}`}
              style={styles.column}
              onPress={() => onSelect(spending)}>
              <AppText variant={isSelected ? 'label' : 'body'} {...labelProps}>
                {formatShortMonth(month)}
              </AppText>
              <AppText variant="caption" {...labelProps}>
                {formatRoundedAmount(totalCents)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    position: 'absolute',
    width: '100%',
    height: BAR_AREA_HEIGHT + CHART_TOP_MARGIN,
    borderBottomWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingTop: BAR_AREA_HEIGHT + CHART_TOP_MARGIN + 8,
  },
});
