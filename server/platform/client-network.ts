import ipaddr from 'ipaddr.js';

/** Returns what identifies a client for rate limits: an IPv4 address, or the /64 of an IPv6 one. */
export function getClientNetwork(clientIp: string): string {
  // A trusted proxy can forward a value such as "unknown".
  if (!ipaddr.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6(address.parts.fill(0, 4)).toString()}/64`;
}
