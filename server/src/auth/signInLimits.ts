import ipaddr from 'ipaddr.js';
import type { Dependencies } from '../dependencies.js';
import { consumeRateLimit, runWithRateLimit, type RateLimit } from '../http/rateLimit.js';

/** A /56, the range that providers commonly assign to one subscriber. */
const IPV6_PREFIX_BYTES = 7;

const EMAIL_COOLDOWN: RateLimit = {
  name: 'sign-in-cooldown',
  maxRequestCount: 1,
  windowSeconds: 60,
};
const EMAIL_LIMIT: RateLimit = { name: 'sign-in-email', maxRequestCount: 5, windowSeconds: 3600 };
const CLIENT_LIMIT: RateLimit = {
  name: 'sign-in-client',
  maxRequestCount: 60,
  windowSeconds: 3600,
};

/** Every request counts against `clientAddress`; only an accepted mail counts against `email`. */
export async function runWithSignInLimits(
  dependencies: Dependencies,
  email: string,
  clientAddress: string,
  sendMail: () => Promise<void>,
): Promise<void> {
  await consumeRateLimit(dependencies, CLIENT_LIMIT, getClientKey(clientAddress));
  await runWithRateLimit(dependencies, EMAIL_COOLDOWN, email, () =>
    runWithRateLimit(dependencies, EMAIL_LIMIT, email, sendMail),
  );
}

function getClientKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  // `process` converts an IPv4-mapped IPv6 address to IPv4, whose four bytes are all kept.
  return ipaddr.process(clientAddress).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}
