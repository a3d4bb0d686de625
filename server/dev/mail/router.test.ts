import { expect, it } from 'vitest';
import { createSignInClient, generateEmail } from '../../test/signIn.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();
const { requestMail } = createSignInClient(server);

it('filters GET /dev/mails by recipient', async () => {
  const mail = await requestMail('ana+journal@example.com');
  await requestMail(generateEmail());

  const { body } = await server.anonymousClient.get('/dev/mails').query({ to: mail.to });

  expect(body).toEqual([mail]);
});

it('links a mail in GET /dev/inbox to the browser preview', async () => {
  const { token } = await requestMail(generateEmail());

  const { text } = await server.anonymousClient.get('/dev/inbox');

  expect(text).toContain(`/auth/open?token=${token}">Open in the browser preview`);
});
