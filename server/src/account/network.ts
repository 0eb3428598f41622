import ipaddr from 'ipaddr.js';

/** One client can use every address of an IPv6 /64, so that is what counts as one. */
export function networkOf(ip: string | null): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}
