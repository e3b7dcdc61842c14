import { BlockList, isIP, isIPv6 } from 'node:net';

/** Loopback, private, shared and link-local networks, as address and prefix length. */
const INTERNAL_SUBNETS = [
  ['127.0.0.0', 8],
  ['10.0.0.0', 8],
  ['172.16.0.0', 12],
  ['192.168.0.0', 16],
  ['100.64.0.0', 10],
  ['169.254.0.0', 16],
  ['::1', 128],
  ['fc00::', 7],
  ['fe80::', 10],
] as const;

function getAddressFamily(address: string): 'ipv4' | 'ipv6' {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

const internalAddresses = new BlockList();
for (const [network, prefixLength] of INTERNAL_SUBNETS) {
  internalAddresses.addSubnet(network, prefixLength, getAddressFamily(network));
}

/** False for text that is not an IP address, such as the `unknown` that an anonymising proxy forwards. */
export function isPublicAddress(address = ''): boolean {
  return isIP(address) !== 0 && !internalAddresses.check(address, getAddressFamily(address));
}
