import {renderHook} from '@testing-library/react-native';
import {createFakeDevice} from '../../../../dev/fakes/device';
import {RuntimeContext} from '../../../context/RuntimeContext';
import {startAppRuntime} from '../../../stores/appRuntime';
import {needsFix, useUnsentOverview} from './useUnsentOverview';

let runtime;

beforeAll(async () => {
  runtime = await startAppRuntime(createFakeDevice());
});
afterAll(() => runtime.stop());

function RuntimeProvider({children}) {
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

test.each([
  ['duplicate_receipt', 'Already sent', false],
  ['purchase_date_too_old', 'Too old for cash back', false],
  ['activated_after_purchase', 'Not eligible', false],
  ['outside_offer_period', 'Not eligible', false],
  ['limit_reached', 'Not eligible', false],
  ['us_only', 'Not sent', false],
  ['account_suspended', 'Not sent', false],
  ['purchase_date_in_future', 'Needs a fix', true],
])('a receipt refused with %s shows "%s"', (errorCode, title, isFixable) => {
  const receipt = {
    prefill: null,
    enteredValues: {},
    submission: null,
    isRefused: true,
    errorCode,
  };
  const {result} = renderHook(() => useUnsentOverview(receipt), {
    wrapper: RuntimeProvider,
  });
  expect(result.current.appearance.title).toBe(title);
  expect(needsFix(receipt)).toBe(isFixable);
});
