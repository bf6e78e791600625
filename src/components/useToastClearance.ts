import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RaiseToastsContext} from './ToastLayer';

/** Keeps toasts `height` above the tab bar or the home bar while the screen is focused. */
export function useToastClearance(height: number): void {
  const raiseToasts = useContext(RaiseToastsContext);
  const {bottom} = useSafeAreaInsets();
  const barHeight = useContext(BottomTabBarHeightContext) ?? bottom;
  useFocusEffect(
    useCallback(
      () => raiseToasts?.(barHeight + height),
      [barHeight, height, raiseToasts],
    ),
  );
}
