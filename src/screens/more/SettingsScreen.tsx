import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import type {StackScreenProps} from '../../navigation/types';
import NotificationSettings from './notifications/NotificationSettings';
import SwitchRow from './SwitchRow';

const THEME_TITLES = {system: 'System', light: 'Light', dark: 'Dark'};

export default function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const settings = useAppStore('settings', state => state);
  const handleChange = useAction(settings.updateSettings);

  return (
    <Screen>
      <ScrollContent>
        <NotificationSettings />
        <RowGroup title="Alerts">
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
