import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import StateView from '../../components/StateView';

export function useReturnToLists(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Lists'}));
}

export default function MissingList(): ReactElement {
  return (
    <StateView
      icon="playlist-remove"
      title="This list isn't available"
      message="It was deleted, or you're no longer a member."
      action={{label: 'Go to your lists', onPress: useReturnToLists()}}
    />
  );
}
