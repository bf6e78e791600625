import {
  formatCents,
  getPaidCents,
  type Receipt,
  type ReceiptLine,
} from '@cartpenny/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../../components/AppButton';
import AppIcon from '../../../../components/AppIcon';
import AppText from '../../../../components/AppText';
import {layoutStyles} from '../../../../components/layoutStyles';
import Touchable from '../../../../components/Touchable';
import {formatLineTitle} from '../../spending/labels';

const COLLAPSED_LINE_COUNT = 8;

function ItemRow({line}: {line: ReceiptLine}): ReactElement {
  const navigation = useNavigation();
  const {description, itemCode, amountCents, discountCents, weight} = line;
  const details = [
    weight && `${weight.value} ${weight.unit}`,
    discountCents &&
      `${formatCents(discountCents)} off ${formatCents(amountCents)}`,
  ].filter(Boolean);
  return (
    <Touchable
      accessibilityHint="Shows its price history"
      style={styles.row}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('PriceHistory', {description, itemCode}),
        )
      }>
      <View style={layoutStyles.fill}>
        <AppText>{formatLineTitle(line)}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="secondaryText">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      <AppText variant="label">{formatCents(getPaidCents(line))}</AppText>
      <AppIcon name="chevron-right" size={20} />
    </Touchable>
  );
}

export default function ItemsCard({
  receipt: {lines, isExtracting},
}: {
  receipt: Receipt;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded
    ? lines
    : lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Card>
      <AppText variant="title" role="heading">
        Items
      </AppText>
      {lines.length === 0 && (
        <AppText color="secondaryText">
          {isExtracting
            ? 'Reading your receipt…'
            : "We couldn't read the items on this receipt."}
        </AppText>
      )}
      {lines.length > 0 && (
        <View>
          {visibleLines.map((line, index) => (
            <ItemRow key={index} line={line} />
          ))}
        </View>
      )}
      {visibleLines.length < lines.length && (
        <AppButton
          type="clear"
          title={`Show all ${lines.length} items`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4},
});
