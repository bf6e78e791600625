import {
  formatEventTime,
  type ProductContent,
  type ScanContent,
  type UrlContent,
} from '@cartpenny/domain';

/** Content that a list of fields presents. Links and products have their own views. */
export type FieldContent = Exclude<ScanContent, UrlContent | ProductContent>;

export interface ContentField {
  label: string;
  value: string;
}

const WIFI_SECURITY_LABELS = new Map([
  ['NOPASS', 'None'],
  ['WPA', 'WPA/WPA2'],
  ['SAE', 'WPA3'],
]);

function getValuesByLabel(
  content: FieldContent,
): Record<string, string | string[] | undefined> {
  switch (content.contentType) {
    case 'contact':
      return {
        Name: content.name,
        'Job title': content.jobTitle,
        Company: content.organization,
        Phone: content.phones,
        'E-mail': content.emails,
        Address: content.addresses,
        Website: content.urls,
        Note: content.note,
      };
    case 'phone':
      return {Number: content.number};
    case 'email':
      return {
        To: content.to,
        Cc: content.cc,
        Bcc: content.bcc,
        Subject: content.subject,
        Message: content.body,
      };
    case 'sms':
      return {To: content.numbers, Message: content.body};
    case 'event':
      return {
        Title: content.title,
        When: formatEventTime(content),
        Where: content.location,
        Details: content.description,
      };
    case 'wifi':
      return {
        [content.hidden ? 'Hidden network' : 'Network']: content.ssid,
        Password: content.password,
        Security:
          WIFI_SECURITY_LABELS.get(content.security.toUpperCase()) ??
          content.security,
      };
    case 'text':
      return {Content: content.text};
  }
}

export function listContentFields(content: FieldContent): ContentField[] {
  return Object.entries(getValuesByLabel(content)).flatMap(([label, values]) =>
    [values].flat().flatMap(value => (value ? {label, value} : [])),
  );
}
