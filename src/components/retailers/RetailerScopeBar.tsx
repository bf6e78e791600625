import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import ActionPill from '../ActionPill';
import ChoiceChip from '../ChoiceChip';
import Row from '../Row';
import FavoriteRetailerSheet from './FavoriteRetailerSheet';
import {useFavoriteRetailers} from './useRetailers';

/** Switches between the shopper's stores and all stores, and opens the picker. */
export default function RetailerScopeBar(): ReactElement {
  const hasFavorites = useFavoriteRetailers().length > 0;
  const isFavoritesOnly = useAppStore(
    'offerView',
    state => state.isFavoritesOnly,
  );
  const updateView = useAction(
    useAppStore('offerView', state => state.updateView),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row isWrapping style={styles.bar}>
      {hasFavorites &&
        [true, false].map(value => (
          <ChoiceChip
            key={String(value)}
            title={value ? 'My stores' : 'All stores'}
            isSelected={value === isFavoritesOnly}
            onPress={() =>
              updateView({isFavoritesOnly: value, retailerId: null})
            }
          />
        ))}
      <ActionPill
        title={hasFavorites ? 'Edit' : 'Choose my stores'}
        label={hasFavorites ? 'Edit my stores' : undefined}
        icon={hasFavorites ? 'edit' : 'favorite-border'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <FavoriteRetailerSheet onClose={() => setIsPickerOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({bar: {rowGap: 0, marginVertical: -6}});
