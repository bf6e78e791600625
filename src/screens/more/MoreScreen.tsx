import {getRegionName} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import AppButton from '../../components/AppButton';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';
import {useAppStore} from '../../context/RuntimeContext';
import type {TabScreenProps} from '../../navigation/types';
import {useSignOut} from './useSignOut';

export default function MoreScreen({
  navigation,
}: TabScreenProps<'More'>): ReactElement {
  const {status, region} = useAppStore('session', state => state);
  const handleSignOut = useSignOut();
  return (
    <Screen>
      <TabHeader title="More" />
      <ScrollContent>
        {status !== 'signed_in' && (
          <AppButton
            title="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <RowGroup>
          <MenuRow
            icon="public"
            title="Region"
            subtitle={getRegionName(region)}
            onPress={() => navigation.navigate('Region')}
          />
          <MenuRow
            icon="sync"
            title="Sync"
            onPress={() => navigation.navigate('Sync')}
          />
        </RowGroup>
        {status !== 'guest' && (
          <AppButton
            title="Sign out"
            icon="logout"
            isDestructive
            onPress={handleSignOut}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
