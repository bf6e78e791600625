import {getAllergenLabel} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useListAllergenIds} from '../../../components/lists/useListAllergenIds';
import MenuRow from '../../../components/MenuRow';
import RowGroup from '../../../components/RowGroup';
import {useAppStore} from '../../../context/RuntimeContext';
import type {ScanTarget} from '../../../stores/tripStore';

/** Says what a scan will do, until the first one. */
export default function ScanGuide({
  listId,
  target,
}: {
  listId: string;
  target: ScanTarget;
}): ReactElement {
  const navigation = useNavigation();
  const isConnected = useAppStore('sync', state => state.isConnected);
  const allergenText = useListAllergenIds(listId)
    .map(getAllergenLabel)
    .join(', ');
  return (
    <RowGroup>
      {target === 'cart' ? (
        <MenuRow
          icon="check-circle-outline"
          title="Scan as you shop"
          subtitle="Each barcode checks off its item"
        />
      ) : (
        <MenuRow
          icon="playlist-add"
          title="Scan what you're out of"
          subtitle="Each barcode adds its product"
        />
      )}
      <MenuRow
        icon={isConnected ? 'local-offer' : 'cloud-off'}
        title="See what earns cash back"
        subtitle={
          isConnected
            ? 'For the exact brand and size'
            : "You're offline. Using saved offers."
        }
      />
      <MenuRow
        icon="no-food"
        title="Allergen alerts"
        subtitle={allergenText || 'Choose what to avoid'}
        onPress={() => navigation.navigate('Allergens')}
      />
    </RowGroup>
  );
}
