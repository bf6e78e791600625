import type {ContactContent, EventContent} from '@cartpenny/domain';
import type {Unsubscribe} from './system';

export type ContactInput = Omit<ContactContent, 'contentType'>;

export interface ContactService {
  /** Resolves false if the user cancels. The caller must already hold the contacts permission. */
  addContact(contact: ContactInput): Promise<boolean>;
}

export type CalendarEventInput = Omit<EventContent, 'contentType'>;

export interface CalendarService {
  /** The caller must already hold the calendar permission. */
  addEvent(event: CalendarEventInput): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

export interface FileDescription {
  fileName: string;
  mimeType: string;
}

export interface SharedFile extends FileDescription {
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Sharing resolves if the user dismisses the share sheet. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Shares the file at a `FileStorage` URI without reading it, and may move it from there. */
  shareLocalFile(uri: string, description: FileDescription): Promise<void>;
  /** Removes the copy that sharing a file keeps for the receiving app. */
  removeSharedFiles(): Promise<void>;
}

export interface LinkService {
  /** Opens a web, phone, mail, message, map or authenticator URL in another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Returns the deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each deep link that arrives while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
