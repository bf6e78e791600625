import {NavigationContext} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {setMaxListeners} from 'node:events';
import {createFakeDevice} from '../../dev/fakes/device';
import {DialogContext} from '../context/DialogContext';
import {RuntimeContext} from '../context/RuntimeContext';
import {startAppRuntime} from '../stores/appRuntime';
import {RESPONSES_BY_PATH} from '../testing/apiResponses';
import {useServerVersionQuery} from './account';
import {useScanHistoryQuery, useScanQuery} from './scans';
import {useRecordRefresh} from './useRecordRefresh';

const navigation = {isFocused: () => true, addListener: () => () => {}};
setMaxListeners(100);

let device;
let runtime;

beforeEach(async () => {
  device = createFakeDevice();
  runtime = await startAppRuntime(device);
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
  runtime.stop();
});

const renderQuery = useHook =>
  renderHook(useHook, {
    wrapper: ({children}) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <NavigationContext value={navigation}>
            <DialogContext value={{}}>{children}</DialogContext>
          </NavigationContext>
        </QueryClientProvider>
      </RuntimeContext>
    ),
  }).result;
const recordScan = rawValue =>
  runtime.getState().services.scans.recordScan({rawValue, format: 'qr'});
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

test('offline, a local read succeeds and a request fails without pausing', async () => {
  device.network.setConnected(false);
  const {id} = await recordScan('Offline');
  const result = renderQuery(() => [
    useScanQuery(id).data?.rawValue,
    useServerVersionQuery().error?.code,
  ]);
  await waitFor(() =>
    expect(result.current).toEqual(['Offline', 'network_error']),
  );
});

test("a change of account drops a mounted query's data and refetches it", async () => {
  let version = '1.0.0';
  device.http.interceptor = async (config, sendRequest) => {
    const data = {
      '/version': {version},
      '/auth/verify': {token: 'token', user: RESPONSES_BY_PATH['/me']},
    }[config.url];
    return data ? {data, status: 200, headers: {}, config} : sendRequest();
  };
  const result = renderQuery(() => useServerVersionQuery().data);
  await waitFor(() => expect(result.current).toBe('1.0.0'));

  version = '2.0.0';
  await act(() =>
    runtime
      .getState()
      .stores.session.getState()
      .signIn('dana@example.com', '123456'),
  );
  expect(result.current).not.toBe('1.0.0');
  await waitFor(() => expect(result.current).toBe('2.0.0'));
});

test("a scan recorded during the history's first read is listed", async () => {
  jest
    .spyOn(runtime.getState().services.scans, 'listScans')
    .mockReturnValueOnce(new Promise(() => {}));
  const result = renderQuery(() => useScanHistoryQuery({limit: 5}).data);
  await act(() => recordScan('Concurrent'));
  await waitFor(() =>
    expect(result.current).toMatchObject([{rawValue: 'Concurrent'}]),
  );
});

test.each([
  ['offline', isActive => device.network.setConnected(isActive)],
  ['in the background', isActive => device.lifecycle.setForeground(isActive)],
])('polling pauses %s and resumes at once', async (_title, setActive) => {
  const refreshRecord = jest.fn(async () => {});
  renderQuery(() => useRecordRefresh(['record'], refreshRecord, 1000));
  await advanceTime(1500);
  expect(refreshRecord).toHaveBeenCalledTimes(2);

  await act(async () => setActive(false));
  await advanceTime(5000);
  expect(refreshRecord).toHaveBeenCalledTimes(2);

  await act(async () => setActive(true));
  await advanceTime(1);
  expect(refreshRecord).toHaveBeenCalledTimes(3);
});
