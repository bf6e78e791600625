import {getErrorCode, isPermanentRefusal, SECOND_MS} from '@cartpenny/domain';
import {sum} from 'es-toolkit/math/sum';
import {Emitter} from '../../utils/emitter';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface SyncTask {
  name: string;
  /** True if `run` needs no session. */
  isPublic?: boolean;
  /** True if the task loads and runs again when the region changes. */
  isRegional?: boolean;
  /** True if `run` sends the user's queued changes. A background fetch runs only these tasks. */
  isUpload?: boolean;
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
    const state = this.statesByName.get(name);
    if (!state) {
      throw new Error(`no sync task is registered with name ${name}`);
    }
    if (
      !this.isStarted ||
      this.signal.aborted ||
      !state.task.run ||
      !(state.task.isPublic || this.isAuthenticated())
    ) {
      return Promise.resolve();
    }
    if (!state.currentRun) {
      return (state.currentRun = this.executeTask(state).finally(() => {
        state.currentRun = undefined;
      }));
    }
    return (state.queuedRun ??= state.currentRun.then(() => {
      state.queuedRun = undefined;
      return this.runTask(name);
    }));
  }

  async runAllTasks(): Promise<void> {
    await Promise.all(this.listTasks().map(({name}) => this.runTask(name)));
  }

  async runUploadTasks(): Promise<void> {
    const uploadTasks = this.listTasks().filter(task => task.isUpload);
    await Promise.all(uploadTasks.map(({name}) => this.runTask(name)));
  }

  async reloadRegionalTasks(): Promise<void> {
    const regionalTasks = this.listTasks().filter(task => task.isRegional);
    await Promise.all(regionalTasks.map(task => task.load?.()));
    regionalTasks.forEach(({name}) => this.runTask(name));
  }

  async countUnsentChanges(): Promise<number> {
    const counts = await Promise.all(
      this.listTasks().map(task => task.countUnsentChanges?.() ?? 0),
    );
    return sum(counts);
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
    this.statusChanges.emit({
      name,
      status: {isRunning: false, errorCode: state.errorCode},
    });
  }
}
