import {SECOND_MS, type Clock} from '@cartpenny/domain';
import axios from 'axios';
import {clockStore} from './browserState';

export const browserClock: Clock = {
  now: () => new Date(Date.now() + clockStore.getState().offsetMs),
};

export async function syncClock(): Promise<void> {
  if (!navigator.onLine) {
    return;
  }
  const response = await axios
    .get<{offsetMs?: number}>('/dev-api/clock', {timeout: 2 * SECOND_MS})
    .catch(() => null);
  const offsetMs = response?.data.offsetMs;
  if (
    offsetMs !== undefined &&
    offsetMs !== clockStore.getState().serverOffsetMs
  ) {
    clockStore.setState({offsetMs, serverOffsetMs: offsetMs});
  }
}
