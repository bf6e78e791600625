import {SECOND_MS} from '@cartpenny/domain';
import type {DecodedCode} from '../../device';

/** Blur and glare drop frames, so a code has left the view only after this long without a reading. */
export const ABSENCE_TIMEOUT_MS = 2 * SECOND_MS;
const CAMERA_START_ALLOWANCE_MS = 1.5 * SECOND_MS;

/** Tells codes that enter the camera's view from those that stay in it. */
export class VisibleCodeTracker {
  private readonly expiryTimesByValue = new Map<string, number>();

  /** Records one frame and returns the codes that were not already in view. */
  trackFrame(codes: DecodedCode[], nowMs: number): DecodedCode[] {
    this.removeExpiredCodes(nowMs);
    return codes.filter(({rawValue}) => {
      const isNew = !this.expiryTimesByValue.has(rawValue);
      this.expiryTimesByValue.set(rawValue, nowMs + ABSENCE_TIMEOUT_MS);
      return isNew;
    });
  }

  /** Call this when the camera stops. */
  removeExpiredCodes(nowMs: number): void {
    this.expiryTimesByValue.forEach((expiryTimeMs, value) => {
      if (expiryTimeMs <= nowMs) {
        this.expiryTimesByValue.delete(value);
      }
    });
  }

  /** Call this when the camera restarts: a code that was in view when it stopped may still be. */
  resumeTracking(nowMs: number): void {
    this.expiryTimesByValue.forEach((_expiryTimeMs, value) =>
      this.expiryTimesByValue.set(
        value,
        nowMs + CAMERA_START_ALLOWANCE_MS + ABSENCE_TIMEOUT_MS,
      ),
    );
  }
}
