import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {MAX_DOCUMENT_BYTES} from '@cartpenny/domain';
import {Mutex} from 'es-toolkit';
import {detectFileType, type DocumentType} from './detectFileType';
import {DocumentError} from './documentError';
import type {RenderRequest, RenderResponse} from './documentProcess';
import type {RenderedPage} from './renderedPage';

interface RenderLimits {
  timeoutMs: number;
  /** Applies to the JavaScript heap and to WebAssembly memory separately. */
  memoryMegabytes: number;
}

const DEFAULT_LIMITS: RenderLimits = {timeoutMs: 30_000, memoryMegabytes: 384};
const WASM_PAGES_PER_MEGABYTE = 16;
/** WebAssembly memory never shrinks, so an idle process is stopped. */
const IDLE_TIMEOUT_MS = 60_000;

/** Resolves with null if `child` exits first. */
async function receiveMessage(child: ChildProcess): Promise<unknown> {
  const controller = new AbortController();
  const {signal} = controller;
  try {
    return await Promise.race([
      once(child, 'message', {signal}).then(([message]) => message),
      once(child, 'exit', {signal}).then(() => null),
    ]);
  } finally {
    controller.abort();
  }
}

/**
 * Renders untrusted files one at a time in a child process. A thread would not
 * do, because its resource limits do not cover WebAssembly memory.
 */
export class DocumentRenderer {
  private readonly limits: RenderLimits;
  private readonly mutex = new Mutex();
  private child: ChildProcess | undefined;
  private idleTimer: NodeJS.Timeout | number | undefined;
  private isClosed = false;

  constructor(limits: Partial<RenderLimits> = {}) {
    this.limits = {...DEFAULT_LIMITS, ...limits};
  }

  /** Rejects with a `DocumentError` if the file is at fault. */
  async renderDocument(
    bytes: Uint8Array,
  ): Promise<{type: DocumentType; pages: RenderedPage[]}> {
    if (bytes.length > MAX_DOCUMENT_BYTES) {
      throw new DocumentError(
        'too_large',
        `document must have at most ${MAX_DOCUMENT_BYTES} bytes, received ${bytes.length}`,
      );
    }
    const type = detectFileType(bytes);
    if (type === null || type === 'image') {
      throw new DocumentError(
        'unsupported',
        'file type is not supported; a document must be a PDF, an e-mail, HTML or UTF-8 text',
      );
    }
    await this.mutex.acquire();
    clearTimeout(this.idleTimer);
    try {
      return {type, pages: await this.sendRequest({bytes, type})};
    } catch (error) {
      this.stopProcess();
      throw error;
    } finally {
      this.idleTimer = setTimeout(() => this.stopProcess(), IDLE_TIMEOUT_MS);
      this.mutex.release();
    }
  }

  /** Waits for the pending documents. */
  async close(): Promise<void> {
    await this.mutex.acquire();
    this.isClosed = true;
    clearTimeout(this.idleTimer);
    this.stopProcess();
    this.mutex.release();
  }

  private async sendRequest(request: RenderRequest): Promise<RenderedPage[]> {
    const {timeoutMs, memoryMegabytes} = this.limits;
    const child = this.child?.connected
      ? this.child
      : await this.startProcess();
    const timer = setTimeout(() => this.stopProcess(), timeoutMs);
    child.send(request);
    const response = (await receiveMessage(child).finally(() =>
      clearTimeout(timer),
    )) as RenderResponse | null;
    if (!response) {
      throw new DocumentError(
        'too_large',
        `document needs more than ${timeoutMs} ms or ${memoryMegabytes} MB`,
      );
    }
    if ('problem' in response) {
      throw new DocumentError(response.problem, response.message);
    }
    return response.pages;
  }

  private async startProcess(): Promise<ChildProcess> {
    if (this.isClosed) {
      throw new Error('DocumentRenderer is closed');
    }
    const {memoryMegabytes} = this.limits;
    const extension = path.extname(__filename);
    const child = fork(path.join(__dirname, `documentProcess${extension}`), {
      execArgv: [
        `--max-old-space-size=${memoryMegabytes}`,
        `--wasm-max-mem-pages=${memoryMegabytes * WASM_PAGES_PER_MEGABYTE}`,
        ...(extension === '.ts' ? ['--require', 'tsx/cjs'] : []),
      ],
      // The parser needs none of the server's secrets.
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    this.child = child;
    if (!(await receiveMessage(child))) {
      throw new Error(
        `documentProcess ended on startup with ${child.exitCode ?? child.signalCode}`,
      );
    }
    return child;
  }

  private stopProcess(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
