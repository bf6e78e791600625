import {DAY_MS} from '../../common';
import {convertWindowsTimeZone} from './windowsTimeZones';

export interface TimeZone {
  ianaName?: string;
  /** Returns wall-clock time minus UTC at `instantMs`. */
  getOffsetMs(instantMs: number): number;
}

export const UTC_TIME_ZONE: TimeZone = {ianaName: 'UTC', getOffsetMs: () => 0};

/** Holds valid names only, so the size of the time zone database bounds it. */
const timeZonesByName = new Map<string, TimeZone>();

function createIntlTimeZone(name: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  return {
    ianaName: formatter.resolvedOptions().timeZone,
    getOffsetMs(instantMs) {
      const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] =
        formatter.format(new Date(instantMs)).match(/\d+/g)?.map(Number) ?? [];
      // Some engines format midnight as hour 24.
      return (
        Date.UTC(year, month - 1, day, hour % 24, minute, second) - instantMs
      );
    },
  };
}

/** Returns a zone of the platform's IANA database, or null if `name` is unknown. */
function findIanaTimeZone(name: string): TimeZone | null {
  const cacheKey = name.toLowerCase();
  try {
    const timeZone = timeZonesByName.get(cacheKey) ?? createIntlTimeZone(name);
    timeZonesByName.set(cacheKey, timeZone);
    return timeZone;
  } catch {
    return null;
  }
}

/** Resolves an IANA name, also after a vendor's prefix such as `/mozilla.org/20050126_1/`, or a Windows name. */
export function findNamedTimeZone(name: string): TimeZone | null {
  return (
    findIanaTimeZone(
      name.replace(/^\/([^/]+\.[^/]+\/(\d[^/]*\/|Tzfile\/)?)?/, ''),
    ) ?? findIanaTimeZone(convertWindowsTimeZone(name) ?? name)
  );
}

/** As in RFC 5545, a repeated or skipped `wallClockMs` takes the offset from before the transition. */
export function convertToInstantMs(
  wallClockMs: number,
  timeZone: TimeZone,
): number {
  const earlierOffsetMs = timeZone.getOffsetMs(wallClockMs - DAY_MS);
  const laterOffsetMs = timeZone.getOffsetMs(wallClockMs + DAY_MS);
  if (earlierOffsetMs === laterOffsetMs) {
    return wallClockMs - earlierOffsetMs;
  }
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    offsetMs => timeZone.getOffsetMs(wallClockMs - offsetMs) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}
