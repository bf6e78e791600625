import {Semaphore} from 'es-toolkit';

/** Runs a bounded number of tasks at once and one per subject, so that subjects take turns however much each has queued. */
export class FairQueue {
  private readonly semaphore: Semaphore;
  private readonly lastTasksBySubject = new Map<string, Promise<unknown>>();

  constructor(maxRunningCount: number) {
    this.semaphore = new Semaphore(maxRunningCount);
  }

  async runTask<Result>(
    subject: string,
    action: () => Promise<Result>,
  ): Promise<Result> {
    const task = Promise.allSettled([this.lastTasksBySubject.get(subject)])
      .then(() => this.semaphore.acquire())
      .then(action);
    this.lastTasksBySubject.set(subject, task);
    try {
      return await task;
    } finally {
      this.semaphore.release();
      if (this.lastTasksBySubject.get(subject) === task) {
        this.lastTasksBySubject.delete(subject);
      }
    }
  }
}
