import {
  createReplyNotification,
  routeTable,
  getErrorCode,
  type TicketLink,
} from '@cartpenny/domain';
import {keyBy} from 'es-toolkit/array/keyBy';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createRead} from '../services/sync/ReadBatcher';
import type {TemporaryImage} from '../device';
import type {
  LocalTicket,
  TicketDraft,
} from '../services/tickets/TicketRepository';
import {TicketService} from '../services/tickets/TicketService';
import {TicketSyncService} from '../services/tickets/TicketSyncService';
import {generateId} from '../utils/generateId';
import {requestNotificationPermission, showNotification} from './notifications';
import type {StoreDependencies} from './storeDependencies';

export const TICKET_TASK_NAME = 'tickets';
const NEW_TICKET_KEY_PREFIX = 'new:';

type DraftText = {message: string; contactEmail?: string};

/** Returns the key of a new ticket's draft. A reply's draft has its ticket's id as key. */
export function getTicketDraftKey({receiptId, payoutId}: TicketLink): string {
  return NEW_TICKET_KEY_PREFIX + (receiptId ?? payoutId ?? '');
}

export interface TicketState {
  /** Most recently updated first. */
  tickets: LocalTicket[];
  /** False until the first refresh since launch has succeeded. */
  hasRefreshed: boolean;
  draftsByKey: Record<string, TicketDraft | undefined>;
  saveDraftText(draftKey: string, text: DraftText): Promise<unknown>;
  setDraftScreenshot(
    draftKey: string,
    image: TemporaryImage | null,
  ): Promise<void>;
  /** Resolves with the ticket's id. The screenshot uploads in the background. */
  sendTicket(link: TicketLink, text: Required<DraftText>): Promise<string>;
  sendMessage(ticket: LocalTicket, message: string): Promise<void>;
  addScreenshot(ticketId: string, image: TemporaryImage): Promise<void>;
  markReplyRead(ticketId: string, replyId: string): Promise<void>;
}
export type TicketStore = StoreApi<TicketState>;

/** Counts the drafts that have content and can still be opened. */
export function countTicketDrafts({draftsByKey, tickets}: TicketState): number {
  return Object.entries(draftsByKey).filter(
    ([key, draft]) =>
      (draft?.message.trim() || draft?.screenshotPath) &&
      (key.startsWith(NEW_TICKET_KEY_PREFIX) ||
        tickets.some(({id}) => id === key)),
  ).length;
}

export function createTicketStore(
  dependencies: StoreDependencies,
): TicketStore {
  const {services, session} = dependencies;
  const {device, media, sync} = services;
  const ticketService = new TicketService(services);
  const syncService = new TicketSyncService(services, ticketService);

  function setDraft(key: string, draft: TicketDraft | undefined): void {
    store.setState(({draftsByKey}) => ({
      draftsByKey: {...draftsByKey, [key]: draft},
    }));
  }

  async function updateDraft(
    key: string,
    changes: Partial<TicketDraft>,
  ): Promise<TicketDraft> {
    const previousDraft = store.getState().draftsByKey[key];
    const draft = {
      id: generateId(),
      editKey: null,
      contactEmail: null,
      message: '',
      screenshotPath: null,
      ...previousDraft,
      ...changes,
    };
    if (
      !key.startsWith(NEW_TICKET_KEY_PREFIX) &&
      draft.message !== previousDraft?.message
    ) {
      draft.id = generateId();
    }
    setDraft(key, draft);
    await ticketService.repository.saveDraft(key, draft);
    return draft;
  }

  async function submitDraft(
    link: TicketLink,
    changes: Required<DraftText> & {id?: string},
  ): Promise<string> {
    const draftKey = getTicketDraftKey(link);
    const draft = await updateDraft(draftKey, {
      ...changes,
      editKey:
        store.getState().draftsByKey[draftKey]?.editKey ??
        `${changes.contactEmail} ${changes.message}`,
    });
    await ticketService.createTicket(draftKey, draft, link);
    setDraft(draftKey, undefined);
    void sync.runTask(TICKET_TASK_NAME);
    return draft.id;
  }

  const store: TicketStore = createStore<TicketState>(
    (_setState, getState) => ({
      tickets: [],
      hasRefreshed: false,
      draftsByKey: {},
      saveDraftText: updateDraft,

      async setDraftScreenshot(draftKey, image) {
        const screenshotPath = image && (await media.savePhoto(image));
        const previousPath = getState().draftsByKey[draftKey]?.screenshotPath;
        await updateDraft(draftKey, {screenshotPath});
        if (previousPath) {
          await device.files.removePath(previousPath);
        }
      },

      sendTicket: (link, text) =>
        submitDraft(link, text).catch((error: unknown) =>
          // The earlier attempt's ticket is out of reach, as after its session expired.
          getErrorCode(error) === 'ticket_id_reused'
            ? submitDraft(link, {...text, id: generateId()})
            : Promise.reject(error),
        ),

      async sendMessage(ticket, message) {
        const draft = await updateDraft(ticket.id, {message});
        await ticketService.addMessage(ticket, draft);
        setDraft(ticket.id, undefined);
      },

      async addScreenshot(ticketId, image) {
        const path = await media.savePhoto(image);
        await ticketService.commitChanges(repository =>
          repository.updateTicket(ticketId, {
            screenshot_path: path,
            screenshot_error_code: null,
          }),
        );
        void sync.runTask(TICKET_TASK_NAME);
      },

      async markReplyRead(ticketId, replyId) {
        await ticketService.commitChanges(repository =>
          repository.updateTicket(ticketId, {read_reply_id: replyId}),
        );
        await sync.runTask(TICKET_TASK_NAME);
      },
    }),
  );

  const isSignedIn = (): boolean => session.getState().status === 'signed_in';
  const listAccessibleTickets = (): LocalTicket[] =>
    store.getState().tickets.filter(({token}) => token || isSignedIn());

  ticketService.snapshots.subscribe(tickets => {
    const previousById = keyBy(store.getState().tickets, ({id}) => id);
    store.setState({tickets});
    // A guest has no notification feed.
    for (const {id, token, unreadReplyId} of tickets) {
      const previous = previousById[id];
      if (
        token &&
        unreadReplyId &&
        previous &&
        previous.unreadReplyId !== unreadReplyId
      ) {
        void showNotification(dependencies, {
          id: unreadReplyId,
          ...createReplyNotification(id),
        });
      }
    }
  });
  sync.registerTask({
    name: TICKET_TASK_NAME,
    notificationKinds: ['support'],
    listReads: () =>
      isSignedIn() ? [createRead(routeTable.tickets.listTickets)] : [],
    isPublic: true,
    async load() {
      await ticketService.loadTickets();
      const drafts = await ticketService.repository.listDrafts();
      store.setState({draftsByKey: keyBy(drafts, ({key}) => key)});
    },
    async run() {
      if (isSignedIn()) {
        await syncService.claimTickets(listAccessibleTickets());
        await syncService.refreshAccountTickets(listAccessibleTickets());
      } else {
        await syncService.refreshGuestTickets(listAccessibleTickets());
      }
      store.setState({hasRefreshed: true});
      if (listAccessibleTickets().some(({status}) => status === 'open')) {
        void requestNotificationPermission(dependencies);
      }
      await syncService.reportReadReplies(listAccessibleTickets());
      await syncService.uploadScreenshots(listAccessibleTickets());
    },
    countUnsentChanges: async () =>
      store.getState().tickets.filter(({screenshotPath}) => screenshotPath)
        .length,
  });
  return store;
}
