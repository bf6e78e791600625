import {getRegionName} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import MenuRow from '../../components/MenuRow';
import {useAppStore} from '../../context/RuntimeContext';

export default function RegionRow(): ReactElement {
  const navigation = useNavigation();
  const region = useAppStore('session', state => state.region);
  return (
    <MenuRow
      icon="public"
      title="Region"
      subtitle={getRegionName(region)}
      onPress={() => navigation.navigate('Region')}
    />
  );
}
