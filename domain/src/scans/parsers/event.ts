import {DAY_MS, SECOND_MS} from '../../common';
import type {EventContent} from '../scanContent';
import {
  type Component,
  getProperties,
  getTexts,
  type Property,
} from './contentLines';
import {type Duration, parseDateTime, parseDuration} from './dateTime';
import {findEmbeddedTimeZone} from './embeddedTimeZone';
import {combineEntries} from './fields';
import {parseRecurrence, parseRuleParts} from './recurrence';
import {
  convertToInstantMs,
  findNamedTimeZone,
  type TimeZone,
  UTC_TIME_ZONE,
} from './timeZone';

const SCHEDULE_PROPERTY_NAMES = ['RRULE', 'RDATE', 'EXDATE', 'EXRULE'];

interface EventTime {
  wallClockMs: number;
  isDate: boolean;
  /** Null for a date or a floating time. */
  timeZone: TimeZone | null;
}

/** Returns null if the value does not exist or its TZID is unknown. */
function parseEventTime(
  property: Property | undefined,
  components: Component[],
): EventTime | null {
  const value = parseDateTime(property?.encodedValue ?? '');
  if (!value) {
    return null;
  }
  const {wallClockMs, isDate, isUtc} = value;
  const timeZoneId = property?.parameters.get('TZID');
  if (isDate || isUtc || !timeZoneId) {
    return {wallClockMs, isDate, timeZone: isUtc ? UTC_TIME_ZONE : null};
  }
  const namedZone = findNamedTimeZone(timeZoneId);
  const embeddedZone = findEmbeddedTimeZone(components, timeZoneId);
  const timeZone = embeddedZone ? {...namedZone, ...embeddedZone} : namedZone;
  return timeZone && {wallClockMs, isDate, timeZone};
}

/** Returns the instant of a zoned time, and the wall-clock value of any other. */
function resolveTimeMs({wallClockMs, timeZone}: EventTime): number {
  return timeZone ? convertToInstantMs(wallClockMs, timeZone) : wallClockMs;
}

function addDuration(start: EventTime, duration: Duration): EventTime {
  const wallClockMs = start.wallClockMs + duration.wallClockMs;
  return {
    wallClockMs: resolveTimeMs({...start, wallClockMs}) + duration.elapsedMs,
    isDate: false,
    timeZone: start.timeZone && UTC_TIME_ZONE,
  };
}

/** Returns null without a valid DTEND or DURATION. */
function parseEnd(
  event: Component,
  start: EventTime,
  components: Component[],
): EventTime | null {
  const [endProperty] = getProperties(event, 'DTEND');
  if (endProperty) {
    const end = parseEventTime(endProperty, components);
    return end?.isDate ? {...end, timeZone: start.timeZone} : end;
  }
  const duration = parseDuration(getTexts(event, 'DURATION')[0] ?? '');
  return duration && addDuration(start, duration);
}

function formatDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

function formatDateTime(timeMs: number, isUtc: boolean): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}${isUtc ? 'Z' : ''}`;
}

/** An `end` before `start` is replaced by the default, since calendars refuse it. */
function formatPeriod(
  start: EventTime,
  end: EventTime,
): [start: string, end: string] {
  if (start.isDate) {
    const endMs = Math.max(
      Math.ceil(end.wallClockMs / DAY_MS) * DAY_MS,
      start.wallClockMs + DAY_MS,
    );
    return [formatDate(start.wallClockMs), formatDate(endMs)];
  }
  const startMs = resolveTimeMs(start);
  const endMs = resolveTimeMs(end);
  const isStartZoned = start.timeZone !== null;
  const isEndZoned = end.timeZone !== null;
  const isReversed = isStartZoned === isEndZoned && endMs < startMs;
  return [
    formatDateTime(startMs, isStartZoned),
    formatDateTime(isReversed ? startMs : endMs, isEndZoned),
  ];
}

/** A date includes its whole day, and a value without `Z` is in the start's zone. */
function parseUntil(value: string, start: EventTime): string | undefined {
  const until = parseDateTime(value);
  if (!until) {
    return undefined;
  }
  const timeZone =
    until.isUtc && !start.isDate ? UTC_TIME_ZONE : start.timeZone;
  const wallClockMs =
    until.wallClockMs + (until.isDate ? DAY_MS - SECOND_MS : 0);
  return formatDateTime(
    resolveTimeMs({wallClockMs, isDate: false, timeZone}),
    timeZone !== null,
  );
}

function parseSchedule(
  event: Component,
  start: EventTime,
): Pick<EventContent, 'recurrence' | 'timeZone' | 'customSchedule'> {
  const lines = SCHEDULE_PROPERTY_NAMES.flatMap(name =>
    getTexts(event, name).map(value => `${name}:${value}`),
  );
  if (lines.length === 0) {
    return {};
  }
  const parts = parseRuleParts(getTexts(event, 'RRULE')[0]);
  const recurrence = parseRecurrence(parts, new Date(start.wallClockMs));
  const until = parseUntil(parts.get('UNTIL') ?? '', start);
  return recurrence && lines.length === 1 && (until || !parts.has('UNTIL'))
    ? {recurrence: {...recurrence, until}, timeZone: start.timeZone?.ianaName}
    : {customSchedule: lines.join('\n')};
}

function parseEventComponent(
  event: Component,
  components: Component[],
): EventContent | null {
  const startTime = parseEventTime(
    getProperties(event, 'DTSTART')[0],
    components,
  );
  if (!startTime) {
    return null;
  }
  const [start, end] = formatPeriod(
    startTime,
    parseEnd(event, startTime, components) ?? startTime,
  );
  // toISOString prefixes a sign to years outside 0000 to 9999.
  if (/^[+-]/.test(start) || /^[+-]/.test(end)) {
    return null;
  }
  return {
    contentType: 'event',
    title: getTexts(event, 'SUMMARY')[0],
    start,
    end,
    allDay: startTime.isDate,
    location: getTexts(event, 'LOCATION')[0],
    description: getTexts(event, 'DESCRIPTION')[0],
    url: getTexts(event, 'URL')[0],
    ...parseSchedule(event, startTime),
  };
}

export function parseEvent(components: Component[]): EventContent | null {
  return combineEntries(
    components
      .filter(({name}) => name === 'VEVENT')
      .map(event => parseEventComponent(event, components)),
  );
}
