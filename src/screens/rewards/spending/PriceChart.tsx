import {
  countDaysBetween,
  formatDate,
  getComparableCents,
  type PricePoint,
} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import {MAX_COLUMN_TEXT_SCALE, usePalette} from '../../../context/theme';

const HEIGHT = 110;
const MARGIN = 6;

/** Plots prices against their dates, which the chart library would space evenly. `purchases` must be newest first and span two days or more. */
export default function PriceChart({
  purchases,
}: {
  purchases: PricePoint[];
}): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const firstDate = purchases[purchases.length - 1]!.purchaseDate;
  const lastDate = purchases[0]!.purchaseDate;
  const prices = purchases.map(getComparableCents);
  const maxCents = Math.max(...prices);
  const rangeCents = maxCents - Math.min(...prices);
  const points = purchases.map(({purchaseDate}, index) => ({
    x:
      MARGIN +
      ((width - 2 * MARGIN) * countDaysBetween(firstDate, purchaseDate)) /
        countDaysBetween(firstDate, lastDate),
    y:
      MARGIN +
      (HEIGHT - 2 * MARGIN) *
        (rangeCents ? (maxCents - prices[index]!) / rangeCents : 0.5),
  }));
  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        {[MARGIN, HEIGHT - MARGIN].map(y => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={palette.border}
            strokeDasharray="4 4"
          />
        ))}
        <Polyline
          points={points.map(({x, y}) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.link}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(({x, y}, index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={palette.link} />
        ))}
      </Svg>
      <Row style={styles.dates}>
        {[firstDate, lastDate].map(date => (
          <AppText
            key={date}
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_COLUMN_TEXT_SCALE}>
            {formatDate(date)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({dates: {justifyContent: 'space-between'}});
