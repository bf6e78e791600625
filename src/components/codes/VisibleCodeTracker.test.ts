import {ABSENCE_TIMEOUT_MS, VisibleCodeTracker} from './VisibleCodeTracker';

const [first, second] = ['first', 'second'].map(rawValue => ({
  rawValue,
  format: 'qr',
}));

test('reports a code once while it stays in view, and again after it has left', () => {
  const tracker = new VisibleCodeTracker();
  expect(tracker.trackFrame([first, first], 0)).toEqual([first]);
  for (let nowMs = 1000; nowMs < 60_000; nowMs += 1000) {
    expect(tracker.trackFrame([first], nowMs)).toEqual([]);
  }
  expect(tracker.trackFrame([first, second], 60_000)).toEqual([second]);
  expect(tracker.trackFrame([first], 60_000 + ABSENCE_TIMEOUT_MS)).toEqual([
    first,
  ]);
});

test('time with the camera stopped does not count as absence', () => {
  const tracker = new VisibleCodeTracker();
  tracker.trackFrame([first], 0);
  tracker.trackFrame([second], 1000);
  tracker.removeExpiredCodes(ABSENCE_TIMEOUT_MS);
  tracker.resumeTracking(60_000);
  expect(tracker.trackFrame([first, second], 63_000)).toEqual([first]);
});
