import {DAY_MS} from '../../common';
import {type Component, getTexts} from './contentLines';
import {convertTimeToMs, parseDateTime} from './dateTime';
import {parseRuleParts, WEEKDAYS} from './recurrence';
import type {TimeZone} from './timeZone';

/** A STANDARD or DAYLIGHT block. Its onsets are wall-clock times at `offsetFromMs`. */
interface Observance {
  offsetFromMs: number;
  offsetToMs: number;
  firstOnsetMs: number;
  listedOnsetsMs: number[];
  ruleParts: Map<string, string>;
}

function getYear(timeMs: number): number {
  return new Date(timeMs).getUTCFullYear();
}

function parseOffsetMs(value: string = ''): number | null {
  const match = /^([+-])(\d\d):?(\d\d)(\d\d)?$/.exec(value.trim());
  return (
    match &&
    (match[1] === '-' ? -1 : 1) * convertTimeToMs(match[2], match[3], match[4])
  );
}

function parseOnsetMs(value: string, offsetFromMs: number): number | null {
  const onset = parseDateTime(value);
  return onset && onset.wallClockMs + (onset.isUtc ? offsetFromMs : 0);
}

function parseObservance(component: Component): Observance | null {
  const offsetToMs = parseOffsetMs(getTexts(component, 'TZOFFSETTO')[0]);
  if (offsetToMs === null) {
    return null;
  }
  const offsetFromMs =
    parseOffsetMs(getTexts(component, 'TZOFFSETFROM')[0]) ?? offsetToMs;
  const firstOnsetMs = parseOnsetMs(
    getTexts(component, 'DTSTART')[0] ?? '',
    offsetFromMs,
  );
  const ruleParts = parseRuleParts(getTexts(component, 'RRULE')[0]);
  if (
    firstOnsetMs === null ||
    (ruleParts.size > 0 && ruleParts.get('FREQ') !== 'YEARLY')
  ) {
    return null;
  }
  const listedOnsetsMs = getTexts(component, 'RDATE')
    .flatMap(list => list.split(','))
    .flatMap(value => parseOnsetMs(value, offsetFromMs) ?? []);
  return {offsetFromMs, offsetToMs, firstOnsetMs, listedOnsetsMs, ruleParts};
}

/** Evaluates the rule for one `year`. Expanding it from DTSTART would let a code demand unbounded work. */
function findRuleOnsetMs(
  {firstOnsetMs, ruleParts}: Observance,
  year: number,
): number | undefined {
  const firstOnset = new Date(firstOnsetMs);
  const month = Number(
    ruleParts.get('BYMONTH') ?? firstOnset.getUTCMonth() + 1,
  );
  const weekdays = ruleParts.get('BYDAY')?.replace(/\+/g, '').split(',');
  const monthDays =
    ruleParts.get('BYMONTHDAY')?.split(',').map(Number) ??
    (weekdays ? undefined : [firstOnset.getUTCDate()]);
  const monthStart = new Date(firstOnsetMs);
  monthStart.setUTCFullYear(year, month - 1, 1);
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();

  const onsetsMs: number[] = [];
  for (let day = 1; day <= dayCount; day++) {
    const negativeDay = day - dayCount - 1;
    const weekday = WEEKDAYS[(monthStart.getUTCDay() + day - 1) % 7];
    const matchesWeekday =
      !weekdays ||
      ['', Math.ceil(day / 7), Math.floor(negativeDay / 7)].some(ordinal =>
        weekdays.includes(`${ordinal}${weekday}`),
      );
    const matchesMonthDay =
      !monthDays || monthDays.includes(day) || monthDays.includes(negativeDay);
    if (matchesWeekday && matchesMonthDay) {
      onsetsMs.push(monthStart.getTime() + (day - 1) * DAY_MS);
    }
  }
  const position = Number(ruleParts.get('BYSETPOS') ?? 1);
  return onsetsMs.at(position > 0 ? position - 1 : position);
}

/** Returns the rule's onsets in the last two years in which it applies, up to `wallClockMs`. */
function listRecentRuleOnsetsMs(
  observance: Observance,
  wallClockMs: number,
): number[] {
  const {firstOnsetMs, offsetFromMs, ruleParts} = observance;
  if (ruleParts.size === 0) {
    return [];
  }
  const untilMs =
    parseOnsetMs(ruleParts.get('UNTIL') ?? '', offsetFromMs) ?? Infinity;
  const lastYear = Math.min(
    getYear(Math.min(wallClockMs, untilMs)),
    getYear(firstOnsetMs) + Number(ruleParts.get('COUNT') ?? Infinity) - 1,
  );
  return [lastYear - 1, lastYear]
    .flatMap(year => findRuleOnsetMs(observance, year) ?? [])
    .filter(onsetMs => onsetMs >= firstOnsetMs && onsetMs <= untilMs);
}

function calculateOffsetMs(
  observances: Observance[],
  instantMs: number,
): number {
  const transitions = observances.flatMap(observance =>
    [
      observance.firstOnsetMs,
      ...observance.listedOnsetsMs,
      ...listRecentRuleOnsetsMs(
        observance,
        instantMs + observance.offsetFromMs,
      ),
    ].map(onsetMs => ({observance, timeMs: onsetMs - observance.offsetFromMs})),
  );
  const pastTransitions = transitions.filter(({timeMs}) => timeMs <= instantMs);
  return pastTransitions.length > 0
    ? pastTransitions.reduce((latest, next) =>
        next.timeMs > latest.timeMs ? next : latest,
      ).observance.offsetToMs
    : transitions.reduce((earliest, next) =>
        next.timeMs < earliest.timeMs ? next : earliest,
      ).observance.offsetFromMs;
}

/**
 * Returns the zone of the VTIMEZONE called `timeZoneId`, or null if it is absent or invalid.
 * ical.js 2.2 is unsuitable: it expands rules without bound, reads one value per RDATE,
 * and is an hour off RFC 5545 for repeated and skipped times.
 */
export function findEmbeddedTimeZone(
  components: Component[],
  timeZoneId: string,
): TimeZone | null {
  const definition = components.find(
    component =>
      component.name === 'VTIMEZONE' &&
      getTexts(component, 'TZID')[0]?.trim().toLowerCase() ===
        timeZoneId.toLowerCase(),
  );
  const observances = definition?.children.map(parseObservance) ?? [];
  return observances.length > 0 &&
    observances.every(observance => observance !== null)
    ? {getOffsetMs: instantMs => calculateOffsetMs(observances, instantMs)}
    : null;
}
