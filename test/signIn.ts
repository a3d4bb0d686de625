import { readContentKey } from '@/services/auth/accountStorage';
import { getAccount } from '@/services/auth/sessionState';
import { openSignInLink } from '@/services/auth/signIn';
import { requestSignInLink } from '@/services/auth/signInRequest';
import { encodeRecoveryPhrase } from '@/services/crypto/recoveryPhrase';
import type { TestPhone } from './TestPhone';

export function getState(phone: TestPhone) {
  return phone.session.state.getState();
}

/** Requests a link on `phone`, and returns the mail that the loopback SMTP server received. */
export async function requestMail(phone: TestPhone, email = phone.email) {
  await phone.devApi.sendRequest('POST', '/rate-limits/reset');
  await requestSignInLink(phone.session, email);
  const [mail] = await phone.devApi.listMails(email.trim().toLowerCase());
  return mail!;
}

export async function signInByMail(phone: TestPhone, email = phone.email) {
  const { token } = await requestMail(phone, email);
  await openSignInLink(phone.session, token);
}

export async function readPhraseWords(phone: TestPhone) {
  const contentKey = await readContentKey(phone.dependencies, getAccount(phone.session).user.id);
  return encodeRecoveryPhrase(contentKey!);
}

/** Sends a request, and waits for the transition that a 401 starts. */
export async function checkSession(phone: TestPhone) {
  await Promise.allSettled([getAccount(phone.session).api.GET('/account')]);
  await phone.session.mutex.waitForUnlock();
}

export async function expireSession(phone: TestPhone) {
  await phone.devApi.sendRequest('POST', '/sessions/end', { email: phone.email });
  await checkSession(phone);
}

export async function isSessionValid(phone: TestPhone) {
  const headers = { Authorization: `Bearer ${phone.sessionToken}` };
  return (await fetch(`${phone.dependencies.apiUrl}/account`, { headers })).ok;
}
