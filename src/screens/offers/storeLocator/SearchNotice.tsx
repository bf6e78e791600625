import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Notice from '../../../components/Notice';
import {useAppStore} from '../../../context/RuntimeContext';
import {usePermission} from '../../../hooks/usePermission';
import {isForeignPostalCode} from '../../../services/storeLocator/StoreLocatorService';
import {describeErrorCode} from '../../../utils/errorMessages';

/** Says why a search failed, or why its stores are in another country. */
export default function SearchNotice(): ReactElement | null {
  const navigation = useNavigation();
  const region = useAppStore('session', state => state.region);
  const {search, failure, searchStores} = useAppStore(
    'storeLocator',
    state => state,
  );
  const {status, openSettings} = usePermission('location');

  // The form shows an unknown code beside its field.
  if (failure && failure.errorCode !== 'unknown_postal_code') {
    const isDenied = failure.errorCode === 'location_denied';
    if (isDenied && status === 'granted') {
      return null;
    }
    return (
      <Notice
        tone="warning"
        icon={isDenied ? 'location-off' : undefined}
        message={
          search && failure.errorCode === 'network_error'
            ? "Can't reach Cartpenny. Showing your last search."
            : describeErrorCode(failure.errorCode)
        }
        action={
          isDenied
            ? {label: 'Settings', onPress: openSettings}
            : {label: 'Retry', onPress: () => searchStores(failure.target)}
        }
      />
    );
  }
  if (search && isForeignPostalCode(search.target, region)) {
    return (
      <Notice
        tone="info"
        message="That code is in another country. Change your region to see its stores."
        action={{label: 'Change', onPress: () => navigation.navigate('Region')}}
      />
    );
  }
  return null;
}
