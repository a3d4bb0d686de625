import type { RequestHandler } from 'express';

/** Refuses a request unless it comes from this computer or from `phoneAddress`. */
export function requireTrustedClient(phoneAddress: string | undefined): RequestHandler {
  return ({ socket: { localAddress, remoteAddress = '' } }, response, next) => {
    // A simulator connects to this computer's network address, and so also from that address.
    if ([localAddress, phoneAddress].includes(remoteAddress)) return next();
    response
      .status(403)
      .type('text')
      .send(
        `To use the inbox and test logins here, run: PHONE_ADDRESS=${remoteAddress} npm run dev`,
      );
  };
}
