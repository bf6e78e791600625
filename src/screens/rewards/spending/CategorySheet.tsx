import {
  formatCents,
  formatShortDate,
  type SpendingEntry,
  type SpendingLine,
  type SpendingPart,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Divider} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import DetailRow from '../../../components/DetailRow';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import MenuRow from '../../../components/MenuRow';
import Row from '../../../components/Row';
import CategoryOptions from './CategoryOptions';
import {formatLineTitle, OTHER_RETAILER_NAME} from './labels';

const EXPLANATION_BY_PART_ID: Partial<Record<SpendingPart['id'], string>> = {
  taxAndFees: 'Sales tax, deposits, tips and fees.',
  unread: "The part of each total for which we couldn't read an item.",
};
const CATEGORY_EXPLANATION =
  'Amounts are after discounts. Tap an item for its prices.';

function EntryRow({
  entry: {receipt, line, amountCents},
  onMove,
}: {
  entry: SpendingEntry;
  onMove(line: SpendingLine): void;
}): ReactElement {
  const navigation = useNavigation();
  const retailerName = receipt.retailerName ?? OTHER_RETAILER_NAME;
  const date = formatShortDate(receipt.purchaseDate);
  return (
    <Row gap={0}>
      <View style={layoutStyles.fill}>
        <MenuRow
          title={line ? formatLineTitle(line) : retailerName}
          subtitle={line ? `${date} · ${retailerName}` : date}
          amountText={formatCents(amountCents)}
          onPress={() =>
            line
              ? navigation.navigate('PriceHistory', {
                  description: line.description,
                  itemCode: line.itemCode,
                })
              : navigation.navigate('ReceiptStatus', {receiptId: receipt.id})
          }
        />
      </View>
      {line && (
        <IconButton
          icon="drive-file-move-outline"
          color="link"
          label={`Move ${line.description} to another category`}
          onPress={() => onMove(line)}
        />
      )}
    </Row>
  );
}

export default function CategorySheet({
  part,
  onClose,
}: {
  part: SpendingPart;
  onClose(): void;
}): ReactElement {
  const [movedLine, setMovedLine] = useState<SpendingLine | null>(null);
  const closeOptions = (): void => setMovedLine(null);
  return movedLine ? (
    <BottomSheet title={`Move ${movedLine.description}`} onClose={closeOptions}>
      <CategoryOptions line={movedLine} onMoved={closeOptions} />
    </BottomSheet>
  ) : (
    <BottomSheet title={part.label} onClose={onClose}>
      <FlatList
        data={part.entries}
        initialNumToRender={16}
        ListHeaderComponent={
          <AppText color="secondaryText" style={styles.explanation}>
            {EXPLANATION_BY_PART_ID[part.id] ?? CATEGORY_EXPLANATION}
          </AppText>
        }
        renderItem={({item}) => <EntryRow entry={item} onMove={setMovedLine} />}
      />
      <Divider />
      <View style={styles.footer}>
        <DetailRow label="Total" value={formatCents(part.amountCents)} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  explanation: {paddingHorizontal: 15, paddingVertical: 10},
  footer: {padding: 15},
});
