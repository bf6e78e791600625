import {parseScanContent} from '@cartpenny/domain';
import {renderHook} from '@testing-library/react-native';
import {createFakeDevice} from '../../../../dev/fakes/device';
import {DialogContext} from '../../../context/DialogContext';
import {RuntimeContext} from '../../../context/RuntimeContext';
import {startAppRuntime} from '../../../stores/appRuntime';
import {useContentAction} from './useContentAction';

test('on iOS, adding a contact offers to copy its note', async () => {
  const device = createFakeDevice();
  const runtime = await startAppRuntime(device);
  const copyText = jest.spyOn(device.clipboard, 'copyText');
  const showToast = jest.fn();
  const content = parseScanContent('MECARD:N:Lee;NOTE:Closed Mondays;;', 'qr');
  const {result} = renderHook(() => useContentAction(content), {
    wrapper: ({children}) => (
      <RuntimeContext value={runtime}>
        <DialogContext value={{showToast}}>{children}</DialogContext>
      </RuntimeContext>
    ),
  });
  await result.current.runAction().finally(() => runtime.stop());

  const [message, action] = showToast.mock.lastCall;
  expect(message).toContain('without the note');
  await action.onPress();
  expect(copyText).toHaveBeenCalledWith('Closed Mondays');
});
