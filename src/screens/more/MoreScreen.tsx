import {formatCount} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';
import {useAppStore, useDevice} from '../../context/RuntimeContext';
import type {TabScreenProps} from '../../navigation/types';
import ProfileCard from './ProfileCard';
import RegionRow from './RegionRow';
import FavoriteRetailersRow from './retailers/FavoriteRetailersRow';
import SessionEndNotice from './SessionEndNotice';
import SyncRow from './SyncRow';
import {useTicketSync} from './support/useTicketSync';
import {useSignOut} from './useSignOut';

export default function MoreScreen({
  navigation,
}: TabScreenProps<'More'>): ReactElement {
  const {appInfo} = useDevice();
  const status = useAppStore('session', state => state.status);
  const unreadCount = useAppStore(
    'tickets',
    state => state.tickets.filter(({unreadReplyId}) => unreadReplyId).length,
  );
  const handleSignOut = useSignOut('device');
  useTicketSync();

  return (
    <Screen>
      <TabHeader title="More" />
      <ScrollContent>
        <ProfileCard>
          <SessionEndNotice />
          {status !== 'signed_in' && (
            <AppButton
              title="Sign in"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </ProfileCard>
        <RowGroup>
          {status === 'signed_in' && (
            <MenuRow
              icon="manage-accounts"
              title="Account"
              subtitle="Name, payouts and your data"
              onPress={() => navigation.navigate('Account')}
            />
          )}
          <FavoriteRetailersRow />
          <MenuRow
            icon="wallet"
            title="Loyalty cards"
            subtitle="Cards and coupon codes for checkout"
            onPress={() => navigation.navigate('Checkout')}
          />
          <RegionRow />
          <SyncRow />
        </RowGroup>
        <RowGroup>
          <MenuRow
            icon={unreadCount > 0 ? 'mark-chat-unread' : 'support-agent'}
            color={unreadCount > 0 ? 'success' : undefined}
            title="Support"
            subtitle={
              unreadCount > 0
                ? formatCount(unreadCount, 'new reply', 'new replies')
                : 'Get help and see your tickets'
            }
            onPress={() => navigation.navigate('TicketList')}
          />
          <MenuRow
            icon="settings"
            title="Settings"
            subtitle="Notifications, alerts and theme"
            onPress={() => navigation.navigate('Settings')}
          />
          <MenuRow
            icon="info-outline"
            title="About"
            subtitle="Versions, privacy and data credits"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        {status !== 'guest' && (
          <AppButton
            type="outline"
            title="Sign out"
            icon="logout"
            isDestructive
            onPress={handleSignOut}
          />
        )}
        <AppText variant="caption" color="secondaryText" isCentered>
          Cartpenny {appInfo.version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
