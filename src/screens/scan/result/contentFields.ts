import {
  findTextTarget,
  formatEventTime,
  formatRecurrence,
  type ContactContent,
  type TextContent,
  type ProductContent,
  type ScanContent,
  type UrlContent,
} from '@cartpenny/domain';
import dayjs from 'dayjs';
import {capitalize} from 'es-toolkit/string/capitalize';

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

type ValuesByLabel = Record<string, string | string[] | undefined>;

function groupPhonesByLabel({
  phones,
  phoneTypes,
}: ContactContent): ValuesByLabel {
  const phonesByLabel: Record<string, string[]> = {};
  phones.forEach((phone, index) => {
    const label =
      phoneTypes[index]?.replace(/^(home|work|main)$/, '$& phone') ?? 'phone';
    (phonesByLabel[capitalize(label)] ??= []).push(phone);
  });
  return phonesByLabel;
}

function formatBirthday({
  year,
  month,
  day,
}: NonNullable<ContactContent['birthday']>): string {
  // 2000 is a leap year.
  const monthAndDay = dayjs(new Date(2000, month - 1, day)).format('MMMM D');
  return year ? `${monthAndDay}, ${year}` : monthAndDay;
}

function getTextValues(content: TextContent): ValuesByLabel {
  const target = findTextTarget(content);
  switch (target?.kind) {
    case 'location':
      return {Place: target.query, Coordinates: target.coordinates};
    case 'authenticator':
    case 'passkey':
      return {Service: target.issuer, Account: target.account};
    default:
      return {Content: content.text};
  }
}

function getValuesByLabel(content: FieldContent): ValuesByLabel {
  switch (content.contentType) {
    case 'contact':
      return {
        Name: content.name,
        'Job title': content.jobTitle,
        Company: content.organization,
        ...groupPhonesByLabel(content),
        'E-mail': content.emails,
        Address: content.addresses,
        Website: content.urls,
        Birthday: content.birthday && formatBirthday(content.birthday),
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
        Repeats: content.recurrence
          ? formatRecurrence(content.recurrence)
          : content.customSchedule && 'On a custom schedule',
        Where: content.location,
        Website: content.url,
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
      return getTextValues(content);
  }
}

export function listContentFields(content: FieldContent): ContentField[] {
  return Object.entries(getValuesByLabel(content)).flatMap(([label, values]) =>
    [values].flat().flatMap(value => (value ? {label, value} : [])),
  );
}

/** Returns what the user must know before running the main action. */
export function findContentWarning(content: FieldContent): string | undefined {
  if (content.contentType === 'event' && content.customSchedule) {
    return "This event's repeat schedule can't be added for you. You'll get its first date, with the schedule in the notes.";
  }
  switch (findTextTarget(content)?.kind) {
    case 'authenticator':
      return 'This adds sign-in codes to your authenticator app. Continue only if you are setting that up.';
    case 'passkey':
      return 'This signs you in on the device that shows the code. Continue only if you started that sign-in.';
  }
}
