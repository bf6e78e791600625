import {z} from 'zod';

export const scanContentTypeSchema = z.enum([
  'url',
  'contact',
  'phone',
  'email',
  'sms',
  'event',
  'wifi',
  'text',
  'product',
]);
export type ScanContentType = z.infer<typeof scanContentTypeSchema>;

export interface WebLink {
  /** An http or https URL in WHATWG serialization. */
  url: string;
  /** The host that a browser connects to, in ASCII. */
  host: string;
}

export interface UrlContent extends WebLink {
  contentType: 'url';
}

export type PhoneType =
  'mobile' | 'home' | 'work' | 'main' | 'home fax' | 'work fax' | 'pager';

export interface ContactContent {
  contentType: 'contact';
  name?: string;
  organization?: string;
  jobTitle?: string;
  phones: string[];
  /** The type of the number at the same index of `phones`. */
  phoneTypes: (PhoneType | null)[];
  emails: string[];
  addresses: string[];
  /** Unvalidated text of any scheme. */
  urls: string[];
  note?: string;
  /** `month` starts at 1. */
  birthday?: {year?: number; month: number; day: number};
  /** The code's further contacts. */
  otherEntries?: ContactContent[];
}

export interface PhoneContent {
  contentType: 'phone';
  number: string;
}

export interface EmailContent {
  contentType: 'email';
  to: string[];
  cc: string[];
  bcc: string[];
  subject?: string;
  body?: string;
}

export interface SmsContent {
  contentType: 'sms';
  numbers: string[];
  body?: string;
}

export interface Recurrence {
  frequency: 'daily' | 'weekly' | 'monthly' | 'yearly';
  interval: number;
  /** iCalendar codes, such as `MO`. */
  weekdays?: string[];
  /** Selects one of a month's `weekdays`: 1 to 5, or -1 for the last. */
  position?: number;
  count?: number;
  /** The latest start, in the format of a timed event's `start`. */
  until?: string;
}

export interface EventContent {
  contentType: 'event';
  title?: string;
  /** `YYYY-MM-DD` if `allDay`; otherwise `YYYY-MM-DDTHH:mm:ss`, with `Z` unless it is a floating time. */
  start: string;
  /** Exclusive, in the formats of `start`. */
  end: string;
  allDay: boolean;
  location?: string;
  description?: string;
  /** Unvalidated text of any scheme. */
  url?: string;
  /** The IANA zone in which the event repeats. */
  timeZone?: string;
  recurrence?: Recurrence;
  /** The RRULE, RDATE and EXDATE lines of a schedule that `recurrence` cannot express. */
  customSchedule?: string;
  /** The code's further events. */
  otherEntries?: EventContent[];
}

export interface WifiContent {
  contentType: 'wifi';
  ssid: string;
  password?: string;
  /** As written in the code, such as `WPA`, `WEP`, `SAE` or `nopass`. */
  security: string;
  hidden: boolean;
}

export interface TextContent {
  contentType: 'text';
  text: string;
}

export interface ProductContent {
  contentType: 'product';
  /** A GTIN-14 with a valid check digit. */
  gtin: string;
  /** The address of a GS1 Digital Link. */
  link?: WebLink;
}

export type ScanContent =
  | UrlContent
  | ContactContent
  | PhoneContent
  | EmailContent
  | SmsContent
  | EventContent
  | WifiContent
  | TextContent
  | ProductContent;
