import {NavigationContext} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {createFakeDevice} from '../../dev/fakes/device';
import {RuntimeContext} from '../context/RuntimeContext';
import {startAppRuntime} from '../stores/appRuntime';
import {useFullBrightness} from './useFullBrightness';

test('brightness is restored in the background and when the last code leaves the front', async () => {
  const device = createFakeDevice();
  const runtime = await startAppRuntime(device);
  let isFocused = true;
  const navigation = {isFocused: () => isFocused, addListener: () => () => {}};
  const wrapper = ({children}) => (
    <RuntimeContext value={runtime}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </RuntimeContext>
  );
  const firstCode = renderHook(() => useFullBrightness(), {wrapper});
  const secondCode = renderHook(() => useFullBrightness(), {wrapper});
  for (const isForeground of [false, true]) {
    await act(async () => device.lifecycle.setForeground(isForeground));
    expect(device.brightness.isMaximized).toBe(isForeground);
  }
  firstCode.unmount();
  expect(device.brightness.isMaximized).toBe(true);
  isFocused = false;
  secondCode.rerender();
  expect(device.brightness.isMaximized).toBe(false);
  runtime.stop();
});
