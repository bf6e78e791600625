import {NavigationContext} from '@react-navigation/native';
import {ThemeProvider} from '@rneui/themed';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {setMaxListeners} from 'node:events';
import {useState} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createFakeDevice} from '../../../dev/fakes/device';
import {RuntimeContext} from '../../context/RuntimeContext';
import {APP_THEMES} from '../../context/theme';
import ShareSheet from '../../screens/scan/ShareSheet';
import {startAppRuntime} from '../../stores/appRuntime';
import AppDialog from '../AppDialog';
import BottomSheet from '../BottomSheet';
import LiveScanner from '../codes/LiveScanner';
import DialogProvider from '../DialogProvider';
import ImageSourceChooser from '../photos/ImageSourceChooser';
import PhotoCamera from '../photos/PhotoCamera';

const CODE = {rawValue: 'MEMBER-1', format: 'qr'};
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};
let device, runtime, consoleError;

setMaxListeners(100);
beforeEach(async () => {
  consoleError = jest.spyOn(console, 'error');
  device = createFakeDevice();
  device.permissions.setStatus('camera', 'granted');
  runtime = await startAppRuntime(device);
});
afterEach(() => {
  runtime.stop();
  consoleError.mockRestore();
});

function Providers({children}) {
  const [navigation] = useState({
    isFocused: () => true,
    addListener: () => () => {},
  });
  return (
    <ThemeProvider theme={APP_THEMES.light}>
      <RuntimeContext value={runtime}>
        <SafeAreaInsetsContext value={INSETS}>
          <NavigationContext value={navigation}>
            <DialogProvider>{children}</DialogProvider>
          </NavigationContext>
        </SafeAreaInsetsContext>
      </RuntimeContext>
    </ThemeProvider>
  );
}

function Closable({component: Component, ...props}) {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Component {...props} onClose={() => setIsOpen(false)} />;
}

async function renderElement(element) {
  render(element, {wrapper: Providers});
  await act(async () => {});
}

const pressText = text =>
  act(async () => {
    fireEvent.press(screen.getByText(text));
  });

test('the scanner decodes again after another camera has opened and closed', async () => {
  const onCodesScanned = jest.fn();
  const createCameras = isCovered => (
    <>
      <LiveScanner
        hint=""
        isPaused={isCovered}
        onCodesScanned={onCodesScanned}
      />
      {isCovered && <PhotoCamera purpose="" />}
    </>
  );
  await renderElement(createCameras(false));
  for (const isCovered of [true, false]) {
    await act(async () => screen.rerender(createCameras(isCovered)));
  }
  await act(async () => device.camera.presentCodes([CODE]));
  expect(onCodesScanned.mock.calls).toEqual([[[CODE]]]);
});

test('a bottom sheet is dismissed before the share sheet opens', async () => {
  const shareText = jest.spyOn(device.share, 'shareText');
  await renderElement(<Closable component={ShareSheet} scan={CODE} />);
  await pressText('Share as text');
  await waitFor(() => expect(shareText).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Share as text')).toBeNull();
  expect(consoleError).not.toHaveBeenCalled();
});

test("the camera's Modal is dismissed before the photo picker opens", async () => {
  const pickImages = jest.spyOn(device.imagePicker, 'pickImages');
  await renderElement(
    <Closable
      component={ImageSourceChooser}
      title="Add screenshot"
      purpose=""
    />,
  );
  await pressText('Camera');
  await pressText('Library');
  await waitFor(() => expect(pickImages).toHaveBeenCalledTimes(1));
  expect(consoleError).not.toHaveBeenCalled();
});

test('a picker waits for a bottom sheet that its caller has just unmounted', async () => {
  await renderElement(<BottomSheet title="Add receipt" onClose={() => {}} />);
  screen.rerender(null);
  consoleError.mockImplementation(() => {});
  await expect(device.documentPicker.pickDocuments(1)).rejects.toThrow(
    'open or closing',
  );
  const {documentPicker} = runtime.getState().services.device;
  await expect(documentPicker.pickDocuments(1)).resolves.toEqual([]);
});

test('a dialog is hidden while a picker is open, and then returns', async () => {
  let closePicker;
  device.imagePicker.pickImages = () =>
    new Promise(resolve => (closePicker = resolve));
  await renderElement(<AppDialog title="Edit item" onCancel={() => {}} />);
  await act(async () => {
    void runtime.getState().services.device.imagePicker.pickImages(1);
  });
  expect(screen.queryByText('Edit item')).toBeNull();
  await act(async () => closePicker([]));
  expect(screen.queryByText('Edit item')).not.toBeNull();
});
