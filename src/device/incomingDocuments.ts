import {Mutex} from 'async-mutex';
import type {IncomingDocumentService, TemporaryDocument} from './documents';
import type {Unsubscribe} from './system';

/** The queue in which the platform leaves documents from other apps. */
export interface DocumentInbox {
  /** Empties the queue and returns its documents. */
  takeDocuments(): Promise<TemporaryDocument[]>;
  /** Calls `listener` when the queue may have grown. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createIncomingDocumentService(
  inbox: DocumentInbox,
): IncomingDocumentService {
  const listeners = new Set<(documents: TemporaryDocument[]) => void>();
  const pendingDocuments: TemporaryDocument[] = [];
  const mutex = new Mutex();

  async function deliverDocuments(): Promise<void> {
    // After a failure the documents remain in the inbox for the next call.
    pendingDocuments.push(
      ...(await mutex.runExclusive(inbox.takeDocuments).catch(() => [])),
    );
    if (pendingDocuments.length > 0) {
      [...listeners].pop()?.(pendingDocuments.splice(0));
    }
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = inbox.subscribe(deliverDocuments);
      void deliverDocuments();
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
