import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { DevServer } from '../dev/devServer.js';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function createSignInClient(server: DevServer) {
  const client = supertest(server.url);

  function requestLink(email: string) {
    return client.post('/auth/link').send({ email });
  }

  /** Requests a link and returns the mail that the SMTP server received. */
  async function requestMail(email: string) {
    await requestLink(email).expect(204);
    return server.standIns.inbox.mails[0];
  }

  function verifyCredential(credential: object) {
    return client.post('/auth/verify').send(credential);
  }

  return { requestLink, requestMail, verifyCredential };
}
