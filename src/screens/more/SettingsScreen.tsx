import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import {useAppStore, useAccountScope} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {usePermission} from '../../hooks/usePermission';
import type {StackScreenProps} from '../../navigation/types';
import {setNotificationsEnabled} from '../../stores/notifications';
import SwitchRow from './SwitchRow';

const THEME_TITLES = {system: 'System', light: 'Light', dark: 'Dark'};

export default function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const settings = useAppStore('settings', state => state);
  const {services, stores} = useAccountScope();
  const permission = usePermission('notifications');
  const isPermissionMissing =
    permission.status === 'blocked' || permission.status === 'requestable';

  const handleChange = useAction(settings.updateSettings);
  const handleNotificationsChange = useAction(async (areEnabled: boolean) => {
    if (areEnabled && permission.status === 'requestable') {
      await permission.requestPermission();
    }
    await setNotificationsEnabled(
      {services, settings: stores.settings},
      areEnabled,
    );
  });

  return (
    <Screen>
      <ScrollContent>
        <RowGroup title="Alerts">
          <SwitchRow
            icon="notifications-none"
            title="Notifications"
            subtitle="Receipts, cash back, support replies and expiring offers"
            value={settings.areNotificationsEnabled}
            onChange={handleNotificationsChange}
          />
          <SwitchRow
            icon="security"
            title="Safe-link warnings"
            subtitle="Ask before opening a scanned link that may be unsafe"
            value={settings.areLinkWarningsEnabled}
            onChange={areLinkWarningsEnabled =>
              handleChange({areLinkWarningsEnabled})
            }
          />
          <MenuRow
            icon="no-food"
            title="Allergen alerts"
            subtitle={
              settings.allergenIds.length > 0
                ? `${settings.allergenIds.length} selected`
                : 'Flag products you need to avoid'
            }
            onPress={() => navigation.navigate('Allergens')}
          />
        </RowGroup>
        {settings.areNotificationsEnabled && isPermissionMissing && (
          <Notice
            tone="info"
            icon="notifications-off"
            message="Your phone isn't showing Cartpenny's notifications."
            action={{
              label:
                permission.status === 'blocked' ? 'Open settings' : 'Allow',
              onPress: () =>
                permission.status === 'blocked'
                  ? permission.openSettings()
                  : handleNotificationsChange(true),
            }}
          />
        )}
        <Card>
          <AppText variant="title" role="heading">
            Theme
          </AppText>
          <SegmentedControl
            label="Theme"
            titles={THEME_TITLES}
            value={settings.themeMode}
            onChange={themeMode => handleChange({themeMode})}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
