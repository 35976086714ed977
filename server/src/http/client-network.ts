import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_PART_COUNT = 4;

/** An IPv4 address, or the /64 prefix of an IPv6 address, whose other bits the client chooses. */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
}
