import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {useTheme} from '@rneui/themed';
import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StatusBar} from 'react-native';
import {useAppStore} from '../context/RuntimeContext';
import {useIncomingReceipts} from '../screens/rewards/receipts/useIncomingReceipts';
import {useAppLinks} from './linking';
import StackNavigator from './StackNavigator';
import type {RootStackParamList} from './types';

export default function RootNavigator(): ReactElement {
  const {mode, colors} = useTheme().theme;
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const [hasBlueHeader, setHasBlueHeader] = useState(false);
  useAppLinks(navigation, isReady);
  useIncomingReceipts(navigation, isReady);

  // Remount every screen when a user leaves, so that none keeps their text or position.
  const userId = useAppStore('session', state => state.user?.id);
  const previousUserIdRef = useRef(userId);
  useLayoutEffect(() => {
    if (previousUserIdRef.current && previousUserIdRef.current !== userId) {
      navigation.reset({routes: [{name: 'Tabs', params: {screen: 'More'}}]});
    }
    previousUserIdRef.current = userId;
  }, [navigation, userId]);

  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: mode === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.link,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.errorFill,
      },
    }),
    [colors, mode],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}
      onStateChange={state => setHasBlueHeader(Boolean(state?.index))}>
      <StatusBar
        barStyle={
          hasBlueHeader || mode === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      <StackNavigator />
    </NavigationContainer>
  );
}
