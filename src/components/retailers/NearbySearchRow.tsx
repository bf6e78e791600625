import type {ReactElement} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import MenuRow from '../MenuRow';

/** Searches for the stores near the device, from which retailers are suggested. */
export default function NearbySearchRow(): ReactElement | null {
  const {search, isSearching, failure, searchStores} = useAppStore(
    'storeLocator',
    state => state,
  );
  if (search) {
    return null;
  }
  return (
    <MenuRow
      icon="my-location"
      color="link"
      title={isSearching ? 'Finding stores…' : 'Suggest stores near me'}
      subtitle={
        failure
          ? "Couldn't find stores near you. Try again, or choose below."
          : undefined
      }
      trailingElement={null}
      onPress={() => searchStores({kind: 'device'})}
    />
  );
}
