import {isSupportedRegion} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {useAppStore} from '../context/RuntimeContext';
import WelcomeScreen from '../screens/welcome/WelcomeScreen';
import TabNavigator from './TabNavigator';
import type {StackScreenProps} from './types';

/** The bottom of the stack: the tabs, or the welcome on a new install. A link opens over the welcome, and one to a tab ends it. */
export default function HomeScreen({
  route,
}: StackScreenProps<'Tabs'>): ReactElement {
  const startScreen = useAppStore('settings', state => state.startScreen);
  const setStartScreen = useAppStore('settings', state => state.setStartScreen);
  const hasOffers = isSupportedRegion(
    useAppStore('session', state => state.region),
  );
  const screen = route.params?.screen ?? startScreen ?? 'Scan';
  return screen === 'Welcome' ? (
    <WelcomeScreen
      onFinish={() => setStartScreen(hasOffers ? 'Offers' : 'Lists')}
    />
  ) : (
    <TabNavigator initialTab={screen} onTabFocus={setStartScreen} />
  );
}
