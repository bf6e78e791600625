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

export interface UrlContent {
  contentType: 'url';
  /** An http or https URL in WHATWG serialization. */
  url: string;
  /** The host that a browser connects to, in ASCII. */
  host: string;
}

export interface ContactContent {
  contentType: 'contact';
  name?: string;
  organization?: string;
  jobTitle?: string;
  phones: string[];
  emails: string[];
  addresses: string[];
  /** Unvalidated text of any scheme. */
  urls: string[];
  note?: string;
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
