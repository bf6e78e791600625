import {US_ONLY_MESSAGE} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import StateView from '../../components/StateView';

export default function UnsupportedRegionView(): ReactElement {
  const navigation = useNavigation();
  return (
    <StateView
      icon="public-off"
      title="Not available in your region"
      message={US_ONLY_MESSAGE}
      action={{
        label: 'Change region',
        onPress: () => navigation.navigate('Region'),
      }}
    />
  );
}
