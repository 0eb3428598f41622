// No maintained library that runs on every host reads the tags of AVI or AVCHD.
import { find, textAt, viewOf } from './bytes.ts';
import type { Tags } from './tags.ts';
import { formatOffset } from './wall-clock.ts';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const C_TIME = /^\w{3} (\w{3}) +(\d\d?) (\d\d:\d\d:\d\d) (\d{4})/;

/** `IDIT` holds either EXIF's form or C's `Mon Sep 10 20:52:00 2012`. */
function aviDate(text: string): string {
  const [, month, day, time, year] = C_TIME.exec(text) ?? [];
  if (!month || !day) return text;
  const number = String(MONTHS.indexOf(month.toLowerCase()) + 1);
  return `${year}-${number.padStart(2, '0')}-${day.padStart(2, '0')}T${time}`;
}

export function aviTags(head: Uint8Array): Tags {
  const header = find(head, 'avih') + 8;
  if (header < 8 || header + 40 > head.length) return {};
  const field = (index: number): number => viewOf(head).getUint32(header + index * 4, true);
  const date = find(head, 'IDIT');
  return {
    durationSeconds: (field(0) * field(4)) / 1e6,
    width: field(8),
    height: field(9),
    dates: date < 0 ? [] : [aviDate(textAt(head, date + 8, 32))],
  };
}

const PACKET_BYTES = 188;
const AVCHD_MARKER = '\x17\xee\x8c\x60\xf8\x4d\x11\xd9\x8c\xd6\x08\x00\x20\x0c\x9a\x66MDPM';
const AVCHD_MAKERS: Record<number, string> = {
  0x0103: 'Panasonic',
  0x0108: 'Sony',
  0x1011: 'Canon',
  0x1104: 'JVC',
};

/** The stream's content without its packet headers, which would cut the tags in two. */
function payloadOf(head: Uint8Array): Uint8Array {
  const first = head[0] === 0x47 && head[PACKET_BYTES] === 0x47 ? 0 : 4;
  const payload = new Uint8Array(head.length);
  let length = 0;
  for (let at = first; at + PACKET_BYTES <= head.length; at += PACKET_BYTES + first) {
    const skipped = head[at + 3]! & 0x20 ? 5 + head[at + 4]! : 4;
    const part = head.subarray(at + skipped, at + PACKET_BYTES);
    payload.set(part, length);
    length += part.length;
  }
  return payload.subarray(0, length);
}

/** AVCHD's first frame carries a list of one-byte tags with four-byte values. */
export function avchdTags(head: Uint8Array): Tags {
  const payload = payloadOf(head);
  const at = find(payload, AVCHD_MARKER);
  if (at < 0) return {};
  const start = at + AVCHD_MARKER.length;
  // H.264 puts a 3 after any two zeros.
  const list = textAt(payload, start, 2048).replaceAll('\0\0\x03', '\0\0');
  const values = new Map<number, string>();
  for (let index = 0; index < list.charCodeAt(0); index++) {
    values.set(list.charCodeAt(1 + index * 5), list.slice(2 + index * 5, 6 + index * 5));
  }
  const stamp = [...`${values.get(0x18) ?? ''}${values.get(0x19) ?? ''}`];
  const [zone = 0, ...digits] = stamp.map((byte) => byte.charCodeAt(0));
  const [century, year, month, day, ...time] = digits.map((pair) =>
    pair.toString(16).padStart(2, '0'),
  );
  // The zone counts half hours, after a sign bit. Its top bit means unknown.
  const offset = zone & 0x80 ? '' : formatOffset((zone & 0x1f) * (zone & 0x20 ? -30 : 30));
  const maker = values.get(0xe0) ?? '';
  return {
    dates: [`${century}${year}-${month}-${day}T${time.join(':')}${offset}`],
    make: AVCHD_MAKERS[maker.charCodeAt(0) * 256 + maker.charCodeAt(1)],
    model: [0xe4, 0xe5, 0xe6]
      .map((tag) => values.get(tag) ?? '')
      .join('')
      .split('\0')[0],
  };
}
