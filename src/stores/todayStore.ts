import {getCalendarDate, SECOND_MS, type CalendarDate} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

/** One timer until midnight would miss a change of the clock or the time zone. */
const CHECK_INTERVAL_MS = 2 * SECOND_MS;

export type TodayStore = StoreApi<{date: CalendarDate}>;

/** Holds the device's local date, which it checks on resume and while the app is in the foreground. */
export function createTodayStore({
  services: {device, signal},
}: StoreDependencies): TodayStore {
  const readDate = (): CalendarDate =>
    getCalendarDate(device.clock.now(), device.locale.getTimeZone());
  const store = createStore(() => ({date: readDate()}));
  let timer: ReturnType<typeof setInterval> | undefined;

  function updateDate(): void {
    const date = readDate();
    if (date !== store.getState().date) {
      store.setState({date});
    }
  }

  const unsubscribe = device.lifecycle.subscribe(isForeground => {
    clearInterval(timer);
    if (isForeground) {
      updateDate();
      timer = setInterval(updateDate, CHECK_INTERVAL_MS);
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearInterval(timer);
  });
  return store;
}
