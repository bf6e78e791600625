import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

/** Some proxies forward `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

/** Returns the caller's rate-limit subject: an IPv4 address, or an IPv6 /64, all of which one subscriber controls. */
export function getClientAddress({ip = ''}: Request): string {
  const addressText = ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(addressText)) {
    return 'unknown';
  }
  const address = ipaddr.process(addressText);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${ipaddr.fromByteArray(address.toByteArray().fill(0, 8))}/64`;
}
