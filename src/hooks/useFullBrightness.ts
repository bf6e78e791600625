import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppStore, useDevice} from '../context/RuntimeContext';

/** Holds full brightness, for a register's scanner, while the caller's screen and the app are in front. */
export function useFullBrightness(isEnabled: boolean = true): void {
  const {brightness} = useDevice();
  const isForeground = useAppStore('sync', state => state.isForeground);
  const isActive = useIsFocused() && isForeground && isEnabled;
  useEffect(
    () => (isActive ? brightness.maximizeBrightness() : undefined),
    [brightness, isActive],
  );
}
