import {
  ALLERGENS,
  selectAllergenIds,
  type ShoppingList,
} from '@cartpenny/domain';
import {xor} from 'es-toolkit/array/xor';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import ChoiceChip from '../../../components/ChoiceChip';
import Row from '../../../components/Row';
import ScreenFooter from '../../../components/ScreenFooter';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';

export default function AllergenPage({
  list,
  onClose,
}: {
  list: ShoppingList;
  onClose(): void;
}): ReactElement {
  const setAllergen = useAppStore('lists', state => state.setAllergen);
  const [initialIds] = useState(() => selectAllergenIds(list.allergenIds));
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const changedIds = xor(initialIds, selectedIds);
  const [handleSave] = useExclusiveAction(async () => {
    await Promise.all(
      changedIds.map(id => setAllergen(list.id, id, selectedIds.includes(id))),
    );
    onClose();
  });

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText>
          Everyone on this list will see these and get warnings on its items,
          scans and coupons. They won't see who added them.
        </AppText>
        <Row isWrapping style={styles.chips}>
          {ALLERGENS.map(({id, label}) => (
            <ChoiceChip
              key={id}
              role="checkbox"
              title={label}
              icon={selectedIds.includes(id) ? 'check' : 'add'}
              isSelected={selectedIds.includes(id)}
              onPress={() => setSelectedIds(xor(selectedIds, [id]))}
            />
          ))}
        </Row>
        <AppText color="secondaryText">
          An item without a warning can still contain them, so check the
          package. Your own alerts in Settings stay on this phone.
        </AppText>
      </ScrollView>
      <ScreenFooter>
        <AppButton
          title="Save for everyone"
          isDisabled={changedIds.length === 0}
          onPress={handleSave}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {padding: 15, gap: 8},
  chips: {rowGap: 0},
});
