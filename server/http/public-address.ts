import { isIP } from 'node:net';

import proxyAddress from 'proxy-addr';

const CARRIER_NAT_SUBNET = '100.64.0.0/10';

const isInternalAddress = proxyAddress.compile(['loopback', 'linklocal', 'uniquelocal', CARRIER_NAT_SUBNET]);

/** False for text that is not an IP address, such as the `unknown` that an anonymising proxy forwards. */
export function isPublicAddress(address = ''): boolean {
  return isIP(address) !== 0 && !isInternalAddress(address, 0);
}
