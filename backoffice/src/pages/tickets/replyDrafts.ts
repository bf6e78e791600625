import type {TicketReply} from '@cartpenny/domain';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {useSessionStore} from '../../api';

/** Unsent replies by ticket id. They survive navigation and a reload, and end with the session. */
export const useReplyDrafts = create<Record<string, TicketReply | undefined>>()(
  persist(() => ({}), {
    name: 'cartpenny-reply-drafts',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

useSessionStore.subscribe(
  ({token}) => token === null && useReplyDrafts.setState({}, true),
);

/** The id changes with the text, so that only a retry of the same reply repeats it. */
export function saveReplyDraft(ticketId: string, message: string): void {
  useReplyDrafts.setState({
    [ticketId]: message ? {id: crypto.randomUUID(), message} : undefined,
  });
}
