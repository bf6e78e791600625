import type {Recurrence} from '../scanContent';
import {splitOnce} from './escapes';

export const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
const SUPPORTED_PART_PATTERN =
  /^((FREQ|UNTIL|BYDAY)=.+|(INTERVAL|COUNT)=[1-9]\d{0,3}|BYSETPOS=(-1|\+?[1-5])|WKST=(SU|MO))$/;

export function parseRuleParts(rule: string = ''): Map<string, string> {
  return new Map(
    rule
      .trim()
      .toUpperCase()
      .split(';')
      .filter(Boolean)
      .map(part => splitOnce(part, /[=]/)),
  );
}

/**
 * Parses an RRULE, apart from UNTIL. `start` is the written DTSTART, read as UTC.
 * Returns null unless the calendars of both platforms can store the rule.
 */
export function parseRecurrence(
  parts: Map<string, string>,
  start: Date,
): Recurrence | null {
  const frequency = FREQUENCIES.find(
    name => name === parts.get('FREQ')?.toLowerCase(),
  );
  const [, ordinal, weekdayList = parts.get('BYDAY')] =
    /^(-1|\+?[1-5])(\w\w)$/.exec(parts.get('BYDAY') ?? '') ?? [];
  const weekdays = weekdayList?.split(',');
  const position = ordinal ?? parts.get('BYSETPOS');
  const interval = Number(parts.get('INTERVAL') ?? 1);
  // Outlook repeats the start's day and month in the rule.
  const impliedParts = [
    frequency === 'yearly' && `BYMONTH=${start.getUTCMonth() + 1}`,
    (frequency === 'monthly' || parts.has('BYMONTH')) &&
      !weekdays &&
      `BYMONTHDAY=${start.getUTCDate()}`,
  ];
  const isWeekly =
    frequency === 'weekly' || (frequency === 'daily' && interval === 1);
  // iOS cannot set WKST, which changes the dates only of such a rule.
  const dependsOnWeekStart =
    parts.get('WKST') === 'SU' &&
    interval > 1 &&
    weekdays?.includes('SU') &&
    weekdays.length > 1;
  const isSupported =
    Array.from(parts, part => part.join('=')).every(
      part => SUPPORTED_PART_PATTERN.test(part) || impliedParts.includes(part),
    ) &&
    (weekdays ?? []).every(weekday => WEEKDAYS.includes(weekday)) &&
    (position ? weekdays && frequency === 'monthly' : !weekdays || isWeekly) &&
    !dependsOnWeekStart;
  return frequency && isSupported
    ? {
        frequency: weekdays && isWeekly ? 'weekly' : frequency,
        interval,
        weekdays,
        position: Number(position) || undefined,
        count: Number(parts.get('COUNT')) || undefined,
      }
    : null;
}
