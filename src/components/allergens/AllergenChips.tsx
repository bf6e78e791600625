import {ALLERGENS, type AllergenId} from '@cartpenny/domain';
import {xor} from 'es-toolkit/array/xor';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import ChoiceChip from '../ChoiceChip';
import Row from '../Row';
import {useAllergenIds} from './useAllergenIds';

/** The shopper's own allergens. Each tap is saved at once. */
export default function AllergenChips(): ReactElement {
  const allergenIds = useAllergenIds();
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const handleToggle = useAction((id: AllergenId) =>
    updateSettings({allergenIds: xor(allergenIds, [id])}),
  );
  return (
    <Row isWrapping style={styles.chips}>
      {ALLERGENS.map(({id, label}) => (
        <ChoiceChip
          key={id}
          role="checkbox"
          title={label}
          icon={allergenIds.includes(id) ? 'check' : 'add'}
          isSelected={allergenIds.includes(id)}
          onPress={() => handleToggle(id)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({chips: {rowGap: 0}});
