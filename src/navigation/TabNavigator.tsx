import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppIcon, {type IconName} from '../components/AppIcon';
import {usePalette} from '../context/theme';
import ListsScreen from '../screens/lists/ListsScreen';
import MoreScreen from '../screens/more/MoreScreen';
import OffersScreen from '../screens/offers/OffersScreen';
import RewardsScreen from '../screens/rewards/RewardsScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import type {TabParamList} from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({focused}) => (
      <AppIcon name={icon} color={focused ? 'link' : 'secondaryText'} />
    ),
  };
}

interface TabNavigatorProps {
  initialTab: keyof TabParamList;
  onTabFocus(tab: keyof TabParamList): void;
}

export default function TabNavigator({
  initialTab,
  onTabFocus,
}: TabNavigatorProps): ReactElement {
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="history"
      screenListeners={({route}) => ({focus: () => onTabFocus(route.name)})}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.link,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelStyle: {fontSize: 12, lineHeight: 16},
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
      }}>
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={createTabOptions('qr-code-scanner')}
      />
      <Tab.Screen
        name="Lists"
        component={ListsScreen}
        options={createTabOptions('checklist')}
      />
      <Tab.Screen
        name="Offers"
        component={OffersScreen}
        options={createTabOptions('local-offer')}
      />
      <Tab.Screen
        name="Rewards"
        component={RewardsScreen}
        options={createTabOptions('account-balance-wallet')}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions('menu')}
      />
    </Tab.Navigator>
  );
}
