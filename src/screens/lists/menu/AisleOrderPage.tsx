import {
  getItemAisle,
  listOrderedAisles,
  type ShoppingList,
} from '@cartpenny/domain';
import {union} from 'es-toolkit/array/union';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import RetailerChips from '../detail/RetailerChips';
import {useRetailerFilter, useTripRetailer} from '../useRetailerFilter';

/** Starts with only the aisles that the list has items in, so that a move takes few presses. */
export default function AisleOrderPage({
  list,
}: {
  list: ShoppingList;
}): ReactElement {
  const orderAisles = useAppStore('lists', state => state.orderAisles);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const {retailers} = useRetailerFilter(list);
  const tripRetailer = useTripRetailer(list.id);
  const [retailerId, setRetailerId] = useState(tripRetailer?.id ?? null);
  const usedAisles = new Set(
    list.items
      .filter(
        item => !retailerId || (item.retailerId ?? retailerId) === retailerId,
      )
      .map(getItemAisle),
  );
  const [areAllShown, setAreAllShown] = useState(usedAisles.size < 2);
  const aisles = listOrderedAisles(list.aisleOrders, retailerId);
  const shownAisles = aisles.filter(
    aisle => areAllShown || usedAisles.has(aisle),
  );

  const moveAisle = useAction(async (aisleId: string, shownIndex: number) => {
    const aisleIds: string[] = aisles
      .map(({id}) => id)
      .filter(id => id !== aisleId);
    aisleIds.splice(aisles.indexOf(shownAisles[shownIndex]!), 0, aisleId);
    await orderAisles(list.id, retailerId, aisleIds);
    await updateSettings({isListGroupedByAisle: true});
  });

  return (
    <>
      <RetailerChips
        retailers={tripRetailer ? union([tripRetailer], retailers) : retailers}
        selectedId={retailerId}
        onSelect={setRetailerId}
      />
      <ScrollView>
        <AppText color="secondaryText" style={styles.hint}>
          Put them in the order you walk. Everyone on this list gets it.
        </AppText>
        {shownAisles.map(({id, label}, index) => (
          <Row key={id} gap={0} style={styles.row}>
            <AppText variant="large" style={layoutStyles.fill}>
              {label}
            </AppText>
            <IconButton
              icon="arrow-upward"
              label={`Move ${label} up`}
              color="link"
              disabled={index === 0}
              onPress={() => moveAisle(id, index - 1)}
            />
            <IconButton
              icon="arrow-downward"
              label={`Move ${label} down`}
              color="link"
              disabled={index === shownAisles.length - 1}
              onPress={() => moveAisle(id, index + 1)}
            />
          </Row>
        ))}
        {!areAllShown && (
          <AppButton
            type="clear"
            title="Show all aisles"
            onPress={() => setAreAllShown(true)}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: 15, paddingVertical: 10},
  row: {paddingLeft: 15, paddingRight: 4},
});
