import type {
  DocumentPicker,
  IncomingDocumentService,
  TemporaryDocument,
} from '../../../src/device';
import {resolveMimeType} from '../../../src/device/documentTypes';
import {createIncomingDocumentService} from '../../../src/device/incomingDocuments';
import {Emitter} from '../../../src/utils/emitter';
import {assertNoModal} from './modalRule';

export interface FakeDocumentServices {
  documentPicker: DocumentPicker & {
    /** Sets the user's choice in the next picker. Without one, the user cancels. */
    selectDocuments(documents: TemporaryDocument[]): void;
  };
  incomingDocuments: IncomingDocumentService & {
    /** Shares `documents` from another app. */
    receiveDocuments(documents: TemporaryDocument[]): void;
  };
}

export function createTemporaryDocument(
  content: Blob | Uint8Array | string,
  fileName: string,
): TemporaryDocument {
  const mimeType = resolveMimeType(fileName);
  const blob = new Blob(
    [ArrayBuffer.isView(content) ? new Uint8Array(content) : content],
    {type: mimeType},
  );
  return {
    uri: URL.createObjectURL(blob),
    fileName,
    mimeType,
    byteSize: blob.size,
  };
}

export function createFakeDocumentServices(): FakeDocumentServices {
  const arrivals = new Emitter();
  const inboxDocuments: TemporaryDocument[] = [];
  let selectedDocuments: TemporaryDocument[] = [];
  return {
    documentPicker: {
      async pickDocuments(maxDocumentCount) {
        assertNoModal('pickDocuments');
        return selectedDocuments.splice(0).slice(0, maxDocumentCount);
      },
      selectDocuments(documents) {
        selectedDocuments = [...documents];
      },
    },
    incomingDocuments: {
      ...createIncomingDocumentService({
        subscribe: arrivals.subscribe,
        takeDocuments: async () => inboxDocuments.splice(0),
      }),
      receiveDocuments(documents) {
        inboxDocuments.push(...documents);
        arrivals.emit();
      },
    },
  };
}
