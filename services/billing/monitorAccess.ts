import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { Middleware } from 'openapi-fetch';
import type { Journal } from '../journal/types';
import { recordFailedVerification, verifyAccess } from './access';

const POLL_INTERVAL_MS = 60_000;
const VERIFICATION_INTERVAL_MS = hoursToMilliseconds(1);
/** Without a usable cache, the launch screen waits this long for the first verification. */
const LAUNCH_TIMEOUT_MS = 8_000;
const PAYMENT_REQUIRED_STATUS = 402;

/** Keeps `journal.access` current while the app stays open. Returns the function that stops it. */
export function monitorAccess(journal: Journal): () => void {
  const middleware: Middleware = {
    onResponse({ response }) {
      if (response.status === PAYMENT_REQUIRED_STATUS) void verifyAccess(journal);
    },
  };
  journal.api.use(middleware);

  const pollTimer = setInterval(() => {
    if (isVerificationDue(journal)) void verifyAccess(journal);
  }, POLL_INTERVAL_MS);

  const launchTimer = setTimeout(() => {
    if (journal.access.getState().verification === 'pending')
      void recordFailedVerification(journal);
  }, LAUNCH_TIMEOUT_MS);

  return () => {
    journal.api.eject(middleware);
    clearInterval(pollTimer);
    clearTimeout(launchTimer);
  };
}

function isVerificationDue({ access, dependencies }: Journal): boolean {
  const { cache, isEntitled, verification } = access.getState();
  if (!cache || verification !== 'succeeded') return true;

  const currentTimeMs = dependencies.clock.getCurrentTime().getTime();
  const { expiresAt } = cache.entitlement;
  if (isEntitled && expiresAt !== null && Date.parse(expiresAt) <= currentTimeMs) return true;
  return Math.abs(currentTimeMs - cache.lastVerifiedAt) >= VERIFICATION_INTERVAL_MS;
}
