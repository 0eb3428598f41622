export interface WallClock {
  local: string;
  offset?: string;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const WIDEST_OFFSET_MINUTES = 14 * 60;

const WRITTEN_TIME =
  /^\s*(\d{4})[-:/.](\d\d)[-:/.](\d\d)(?:[T ]+(\d\d):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?)?\s*(Z|[+-]\d\d:?\d\d)?/;

/** The wall-clock time as if it were UTC, which makes such times comparable. */
export function wallMs(local: string): number {
  return Date.parse(`${local}Z`);
}

function localAt(ms: number): string {
  return new Date(ms).toISOString().slice(0, 19);
}

/** Null for a day or time that does not exist. */
export function localOf(parts: (string | undefined)[]): string | null {
  const [year, month, day, hour = '00', minute = '00', second = '00'] = parts;
  const local = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  const ms = wallMs(local);
  return !Number.isNaN(ms) && localAt(ms) === local ? local : null;
}

/** Minutes east of UTC. Null for text that is no offset on Earth. */
export function parseOffset(text: string | undefined): number | null {
  if (text === 'Z') return 0;
  const [, sign, hours, minutes] = /^([+-])(\d\d):?([0-5]\d)$/.exec(text ?? '') ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  if (!(size <= WIDEST_OFFSET_MINUTES)) return null;
  return sign === '-' ? -size : size;
}

export function formatOffset(minutes: number): string {
  const size = Math.abs(minutes);
  const digits = [Math.floor(size / 60), size % 60].map((part) => String(part).padStart(2, '0'));
  return `${minutes < 0 ? '-' : '+'}${digits.join(':')}`;
}

/** Reads EXIF's `2022:10:02 23:30:00` and ISO 8601, and never moves the time to another zone. */
export function parseWallClock(text: string | undefined): WallClock | null {
  const match = WRITTEN_TIME.exec(text ?? '');
  const local = match && localOf(match.slice(1, 7));
  if (!local) return null;
  const minutes = parseOffset(match[7]);
  return minutes === null ? { local } : { local, offset: formatOffset(minutes) };
}

export function wallClockAt(instant: number, offsetMinutes: number): Required<WallClock> {
  return {
    local: localAt(instant + offsetMinutes * MINUTE_MS),
    offset: formatOffset(offsetMinutes),
  };
}

export function deviceOffset(instant: number): number {
  return -Math.round(new Date(instant).getTimezoneOffset());
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** The offset in force at a place and instant. Null where the host lacks that zone's rules. */
export async function offsetAtPlace(
  instant: number,
  place: { lat: number; lng: number },
): Promise<number | null> {
  try {
    const { default: zoneAt } = await import('@photostructure/tz-lookup');
    const timeZone = zoneAt(place.lat, place.lng);
    const format =
      formats.get(timeZone) ??
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hourCycle: 'h23',
        year: 'numeric',
        ...Object.fromEntries(
          ['month', 'day', 'hour', 'minute', 'second'].map((part) => [part, '2-digit']),
        ),
      });
    formats.set(timeZone, format);
    const [month, day, year, ...time] = format.format(instant).match(/\d+/g) ?? [];
    const local = localOf([year, month, day, ...time]);
    return local === null ? null : Math.round((wallMs(local) - instant) / MINUTE_MS);
  } catch {
    return null;
  }
}
