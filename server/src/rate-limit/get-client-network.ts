import { isIP } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address, or its IPv6 /64, in which a device can choose any address. */
export function getClientNetwork(
  context: Context,
  trustedProxyCount: number,
): string {
  const addressText =
    getForwardedAddress(context, trustedProxyCount) ??
    getConnInfo(context).remote.address;
  // A socket that has closed has no address.
  if (addressText === undefined) {
    return 'unknown';
  }
  const address = ipaddr.process(addressText.replace(/%.*/, ''));
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}

/** Each proxy appends its peer's address. Entries before the trusted proxies' are the client's own claims. */
function getForwardedAddress(
  context: Context,
  trustedProxyCount: number,
): string | undefined {
  const entries = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const entry = entries[entries.length - trustedProxyCount]?.trim();
  return entry && isIP(entry) ? entry : undefined;
}
