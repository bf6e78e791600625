import {
  getErrorCode,
  isPermanentRefusal,
  SECOND_MS,
  type NotificationKind,
} from '@cartpenny/domain';
import {sum} from 'es-toolkit/math/sum';
import {Emitter} from '../../utils/emitter';
import type {Read, ReadBatcher} from './ReadBatcher';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface SyncTask {
  name: string;
  /** True if `run` needs no session. */
  isPublic?: boolean;
  /** True if the task loads and runs again when the region changes. */
  isRegional?: boolean;
  /** True if `run` sends the user's queued changes. A background fetch runs only these tasks. */
  isUpload?: boolean;
  /** The notifications that can concern the task's data. If omitted, every notification runs the task. */
  notificationKinds?: NotificationKind[];
  /** Lists the GET requests that `run` starts with, so that they can share one request. If omitted, each is sent alone. */
  listReads?(): Read[] | Promise<Read[]>;
  /** Reads local data before the first screen shows. It must not use the network. */
  load?(): Promise<void>;
  /** Exchanges data with the server. A rejection is retried unless it is a permanent refusal. */
  run?(): Promise<void>;
  /** Counts the changes that signing out would lose. */
  countUnsentChanges?(): Promise<number>;
}

export interface TaskStatus {
  isRunning: boolean;
  /** The error code of the latest finished run, or null if it succeeded. */
  errorCode: string | null;
}

interface TaskState {
  task: SyncTask;
  errorCode: string | null;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
  /** Set while the current run waits for its reads to be listed, and so has requested nothing. */
  preparation?: Promise<void>;
  currentRun?: Promise<void>;
  queuedRun?: Promise<void>;
}

export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** (failureCount - 1));
}

/**
 * Runs one account's tasks, each at most once at a time. Retries use timers,
 * because a weak signal can recover without any connectivity event.
 */
export class SyncScheduler {
  readonly statusChanges = new Emitter<{name: string; status: TaskStatus}>();
  private readonly statesByName = new Map<string, TaskState>();
  private isStarted = false;

  constructor(
    private readonly signal: AbortSignal,
    private readonly isAuthenticated: () => boolean,
    private readonly readBatcher: ReadBatcher,
  ) {
    signal.addEventListener('abort', () =>
      this.statesByName.forEach(state => clearTimeout(state.retryTimer)),
    );
  }

  registerTask(task: SyncTask): void {
    this.statesByName.set(task.name, {task, errorCode: null, failureCount: 0});
  }

  /** Resolves when every task has loaded its local data. No task runs before then. */
  async start(): Promise<void> {
    await Promise.all(this.listTasks().map(task => task.load?.()));
    this.isStarted = true;
  }

  /** Resolves, and never rejects, when a run that began after this call has finished. */
  runTask(name: string): Promise<void> {
    const state = this.getState(name);
    if (!this.canRun(state.task)) {
      return Promise.resolve();
    }
    if (!state.currentRun) {
      return (state.currentRun = this.executeTask(state).finally(() => {
        state.currentRun = undefined;
      }));
    }
    if (state.preparation) {
      return state.currentRun;
    }
    return (state.queuedRun ??= state.currentRun.then(() => {
      state.queuedRun = undefined;
      return this.runTask(name);
    }));
  }

  /** As `runTask` for each name. The tasks that are not running yet send their first reads as one request. */
  async runTasks(names: readonly string[]): Promise<void> {
    const states = names
      .map(name => this.getState(name))
      .filter(
        ({task, currentRun}) =>
          task.listReads && !currentRun && this.canRun(task),
      );
    const preparation = this.prefetchReads(states);
    states.forEach(state => (state.preparation = preparation));
    await Promise.all(names.map(name => this.runTask(name)));
  }

  /** As `runTasks`, after the tasks' current runs, so that all their reads share one request. */
  async runTasksWhenIdle(names: readonly string[]): Promise<void> {
    const states = names.map(name => this.getState(name));
    await Promise.all(
      states.map(
        ({task, currentRun, preparation}) =>
          task.listReads && !preparation && currentRun,
      ),
    );
    await this.runTasks(names);
  }

  runAllTasks(): Promise<void> {
    return this.runMatchingTasks(() => true);
  }

  /** Runs the tasks that a notification can concern. An unknown `kind` runs all. */
  runNotifiedTasks(kind: NotificationKind | undefined): Promise<void> {
    return this.runMatchingTasks(
      ({notificationKinds}) =>
        !kind || !notificationKinds || notificationKinds.includes(kind),
    );
  }

  runUploadTasks(): Promise<void> {
    return this.runMatchingTasks(task => task.isUpload);
  }

  async reloadRegionalTasks(): Promise<void> {
    const regionalTasks = this.listTasks().filter(task => task.isRegional);
    await Promise.all(regionalTasks.map(task => task.load?.()));
    void this.runTasks(regionalTasks.map(({name}) => name));
  }

  async countUnsentChanges(): Promise<number> {
    const counts = await Promise.all(
      this.listTasks().map(task => task.countUnsentChanges?.() ?? 0),
    );
    return sum(counts);
  }

  private getState(name: string): TaskState {
    const state = this.statesByName.get(name);
    if (!state) {
      throw new Error(`no sync task is registered with name ${name}`);
    }
    return state;
  }

  private canRun({run, isPublic}: SyncTask): boolean {
    return (
      this.isStarted &&
      !this.signal.aborted &&
      run !== undefined &&
      (isPublic || this.isAuthenticated())
    );
  }

  private runMatchingTasks(
    isMatch: (task: SyncTask) => unknown,
  ): Promise<void> {
    return this.runTasks(
      this.listTasks()
        .filter(isMatch)
        .map(({name}) => name),
    );
  }

  private async prefetchReads(states: TaskState[]): Promise<void> {
    const readsByTaskName = new Map<string, Read[]>();
    await Promise.allSettled(
      states.map(async ({task}) =>
        readsByTaskName.set(task.name, await task.listReads!()),
      ),
    );
    states.forEach(state => (state.preparation = undefined));
    this.readBatcher.prefetchReads(readsByTaskName);
  }

  private listTasks(): SyncTask[] {
    return Array.from(this.statesByName.values(), state => state.task);
  }

  private async executeTask(state: TaskState): Promise<void> {
    const {name} = state.task;
    clearTimeout(state.retryTimer);
    this.statusChanges.emit({
      name,
      status: {isRunning: true, errorCode: state.errorCode},
    });
    try {
      if (state.preparation) {
        await state.preparation;
      }
      await state.task.run?.();
      state.errorCode = null;
      state.failureCount = 0;
    } catch (error) {
      state.errorCode = getErrorCode(error);
      if (!isPermanentRefusal(error) && !this.signal.aborted) {
        state.retryTimer = setTimeout(
          () => this.runTask(name),
          calculateRetryDelayMs(++state.failureCount),
        );
      }
    }
    this.readBatcher.discardReads(name);
    this.statusChanges.emit({
      name,
      status: {isRunning: false, errorCode: state.errorCode},
    });
  }
}
