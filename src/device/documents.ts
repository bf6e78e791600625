import type {Unsubscribe} from './system';

/** A copy in temporary storage. `FileStorage.saveImage` makes it persistent, whatever its type. */
export interface TemporaryDocument {
  uri: string;
  /** Chosen by the source: display it, and never use it in a path. */
  fileName: string;
  /** Claimed by the source, or `application/octet-stream`. The content can differ. */
  mimeType: string;
  byteSize: number;
}

export interface DocumentPicker {
  /** Offers PDFs, saved e-mails, HTML, text and images. Resolves with none if the user cancels. */
  pickDocuments(maxDocumentCount: number): Promise<TemporaryDocument[]>;
}

/** The PDFs and images that other apps open in, or share to, this app. */
export interface IncomingDocumentService {
  /** Delivers each document once, to the latest subscriber. Documents wait while there is none. */
  subscribe(listener: (documents: TemporaryDocument[]) => void): Unsubscribe;
}
