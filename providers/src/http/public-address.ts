import { lookup } from 'node:dns';
import { BlockList, isIP, type LookupFunction } from 'node:net';
import { Unavailable } from '../connector/stops.ts';

const PRIVATE_V4 = ['0.0.0.0/8', '10.0.0.0/8', '100.64.0.0/10', '127.0.0.0/8', '169.254.0.0/16'].concat([
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '224.0.0.0/3',
]);
const PRIVATE_V6 = ['::/127', 'fc00::/7', 'fe80::/9', 'ff00::/8'];

const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

const privateAddresses = new BlockList();
for (const subnet of [...PRIVATE_V4, ...PRIVATE_V6]) {
  const [network = '', bits] = subnet.split('/');
  privateAddresses.addSubnet(network, Number(bits), familyOf(network));
}

const isPrivateAddress = (address: string): boolean => privateAddresses.check(address, familyOf(address));

/** Whether a URL's host can only be reached from the same machine or network. */
export function isLocalHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$/g, '');
  return isIP(host)
    ? isPrivateAddress(host)
    : /^[^.]+\.?$|\.(local|localhost|lan|internal|home\.arpa)\.?$/.test(host);
}

/** Checks the addresses that the socket will really use, so that a name cannot lead into our own network. */
export const lookupPublic: LookupFunction = (hostname, options, callback) =>
  lookup(hostname, options, (error, found, family) => {
    if (error) return callback(error, found, family);
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    const refusal = addresses.some(isPrivateAddress)
      ? new Unavailable(`${hostname} is a private address`)
      : null;
    callback(refusal, found, family);
  });
