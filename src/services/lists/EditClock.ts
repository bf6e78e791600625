import {
  getNextEditTimeMs,
  listEditSchema,
  type ListEdit,
  type ListOperation,
} from '@cartpenny/domain';
import {z} from 'zod';
import {generateId} from '../../utils/generateId';
import type {AccountServices} from '../accountServices';
import type {Transaction} from '../database/Database';

const CACHE_KEY = 'list-clock';

const clockStateSchema = z.object({deviceId: z.string(), offsetMs: z.number()});

/** Stamps edits with the device's id and its time, corrected by the server's clock. */
export class EditClock {
  private state = {deviceId: generateId(), offsetMs: 0};

  constructor(private readonly services: AccountServices) {}

  async loadState(transaction: Transaction): Promise<void> {
    const {cache} = this.services;
    const state = await cache.readValue(
      CACHE_KEY,
      clockStateSchema,
      transaction,
    );
    if (state) {
      this.state = state;
    } else {
      await cache.writeValue(CACHE_KEY, this.state, transaction);
    }
  }

  /** Returns operations that are each later than every edit of `list` that the device has seen. */
  createOperations(
    listId: string,
    list: {updatedAt: string} | undefined,
    edits: ListEdit[],
  ): ListOperation[] {
    const {deviceId, offsetMs} = this.state;
    const firstTimeMs = getNextEditTimeMs(
      list,
      this.readDeviceTimeMs() + offsetMs,
    );
    return edits.map((edit, index) => ({
      id: generateId(),
      listId,
      deviceId,
      updatedAt: new Date(firstTimeMs + index).toISOString(),
      edit: listEditSchema.parse(edit),
    }));
  }

  /**
   * Sends a request and corrects the offset by its response. The server read its clock between
   * sending and receipt, so the offset is clamped to that range, and a slow response cannot worsen it.
   */
  async measureOffset<Response extends {serverTime: string}>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAtMs = this.readDeviceTimeMs();
    const response = await sendRequest();
    const serverTimeMs = Date.parse(response.serverTime);
    const offsetMs = Math.max(
      Math.min(this.state.offsetMs, serverTimeMs - sentAtMs),
      serverTimeMs - this.readDeviceTimeMs(),
    );
    if (offsetMs !== this.state.offsetMs) {
      this.state = {...this.state, offsetMs};
      await this.services.cache.writeValue(CACHE_KEY, this.state);
    }
    return response;
  }

  private readDeviceTimeMs(): number {
    return this.services.device.clock.now().getTime();
  }
}
