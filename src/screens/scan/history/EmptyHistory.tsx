import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import StateView from '../../../components/StateView';

interface EmptyHistoryProps {
  isSearching: boolean;
  isFavoritesOnly: boolean;
}

export default function EmptyHistory({
  isSearching,
  isFavoritesOnly,
}: EmptyHistoryProps): ReactElement {
  const navigation = useNavigation();
  if (isSearching) {
    return (
      <StateView
        icon="search-off"
        title="No matches"
        message="Try a name, a brand, a website or a barcode."
      />
    );
  }
  if (isFavoritesOnly) {
    return (
      <StateView
        icon="star-border"
        title="No favorites yet"
        message="Tap the star on a scan to keep it here."
      />
    );
  }
  return (
    <StateView
      icon="qr-code-scanner"
      title="No scans yet"
      message="Every code you scan is saved here."
      action={{
        label: 'Scan a code',
        onPress: () =>
          navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Scan'})),
      }}
    />
  );
}
