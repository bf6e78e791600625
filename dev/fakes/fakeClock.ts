import type {Clock} from '@cartpenny/domain';

/** A running clock at an adjustable offset from real time. */
export class FakeClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
