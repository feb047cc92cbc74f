import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { StorageContext } from '@/server/context';
import { limitAuthRequests, type Requester } from './limits';

/** An IPv4 address, or the /64 of an IPv6 address, since one subscriber holds all of a /64. */
function getNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counts a request that tests a credential or sends a code against its network's limit. */
export async function admitRequester(
  context: StorageContext,
  httpRequest: Request,
  email: string,
): Promise<Requester> {
  const network = getNetwork(httpRequest.ip ?? '');
  await limitAuthRequests(context, network);
  return { email, network };
}
