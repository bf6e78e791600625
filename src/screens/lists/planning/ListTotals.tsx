import {
  formatCents,
  formatCount,
  sumEstimates,
  type ListEstimate,
  type ListItem,
  type ListPlan,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';

interface ListTotalsProps {
  /** The items that are still to buy or in the cart. */
  items: ListItem[];
  plan: ListPlan | undefined;
}

function Total({
  label,
  estimate,
}: {
  label: string;
  estimate: ListEstimate | undefined;
}): ReactElement {
  const {cents = null, unpricedCount = 0} = estimate ?? {};
  const value =
    cents === null ? null : formatCents(cents) + (unpricedCount > 0 ? '+' : '');
  return (
    <Row
      accessible
      isWrapping
      gap={6}
      role="group"
      aria-label={`${label} ${value ?? 'unknown'}`}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="title">{value ?? '–'}</AppText>
    </Row>
  );
}

/** The estimated total and the cart's running total. */
export default function ListTotals({
  items,
  plan,
}: ListTotalsProps): ReactElement {
  const retailerIds = new Set(
    items.map(item => item.retailerId ?? plan?.retailerId),
  );
  const [retailerId] = retailerIds.size === 1 ? retailerIds : [];
  const retailerName = useAppStore(
    'offers',
    state => state.retailersById[retailerId ?? '']?.name,
  );
  const estimate = plan && sumEstimates(items, plan);
  const {unpricedCount = 0, unweighedCount = 0} = estimate ?? {};
  const remarks = [
    retailerName ? `At ${retailerName}, before offers` : 'Before offers',
    unpricedCount > unweighedCount &&
      `${formatCount(unpricedCount - unweighedCount, 'item')} unpriced`,
    unweighedCount > 0 && `${unweighedCount} to weigh`,
  ];
  return (
    <View style={styles.totals}>
      <Row isWrapping style={styles.figures}>
        <Total label="Estimated" estimate={estimate} />
        <Total
          label="In cart"
          estimate={
            plan &&
            sumEstimates(
              items.filter(item => item.checked),
              plan,
            )
          }
        />
      </Row>
      <AppText variant="caption" color="secondaryText">
        {remarks.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {paddingHorizontal: 15, paddingVertical: 8},
  figures: {justifyContent: 'space-between', rowGap: 0},
});
