import type {Unsubscribe} from './system';

export interface ContactInput {
  name?: string;
  organization?: string;
  jobTitle?: string;
  phones: string[];
  emails: string[];
  addresses: string[];
  urls: string[];
  note?: string;
}

export interface ContactService {
  /** Resolves false if the user cancels. The caller must already hold the contacts permission. */
  addContact(contact: ContactInput): Promise<boolean>;
}

export interface CalendarEventInput {
  title?: string;
  /** `YYYY-MM-DD` if `allDay`; otherwise `YYYY-MM-DDTHH:mm:ss`, with `Z` unless it is local time. */
  start: string;
  /** Same format as `start`, exclusive. */
  end: string;
  allDay: boolean;
  location?: string;
  description?: string;
}

export interface CalendarService {
  /** The caller must already hold the calendar permission. */
  addEvent(event: CalendarEventInput): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Both methods resolve if the user dismisses the share sheet. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface LinkService {
  /** Opens an http, https, tel, mailto or sms URL in another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Returns the deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each deep link that arrives while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
