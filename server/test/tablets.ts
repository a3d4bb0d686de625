import { beforeEach } from 'vitest';
import { TEST_LOGINS } from '../dev/tablets/seedAccount.js';
import { startTestServer } from './testServer.js';

export const TABLET_KINDS = ['remarkable', 'supernote'];

/** Starts a test server whose fake tablet clouds are reset before each test. */
export async function startTabletTestServer() {
  const server = await startTestServer();
  beforeEach(() => server.anonymousClient.post('/dev/tablets/reset'));

  /** Returns a new user's client for the routes of one tablet, with the fake's account. */
  async function createSource(kind) {
    const { client } = await server.createUser();
    const postAction = (action, body) => client.post(`/sources/${kind}/${action}`).send(body);
    return { client, postAction, account: server.standIns.tablets.accounts[kind] };
  }

  /** Connects, and picks "Journal" unless a request names other notebooks. */
  async function connectSource(kind) {
    const source = await createSource(kind);
    const login = TEST_LOGINS[kind];
    const { body } = await source.postAction('connect', {
      ...login,
      step: kind === 'remarkable' ? 'pair' : 'login',
    });
    const { credentials } = body.challenge
      ? (await source.postAction('connect', { ...login, ...body, step: 'verify' })).body
      : body;
    const { body: listing } = await source.postAction('notebooks', { credentials }).expect(200);
    const [journalId, workId] = listing.notebooks.map(({ id }) => id);
    const defaults = {
      credentials: listing.renewedCredentials ?? credentials,
      notebookIds: [journalId],
    };
    const postAction = (action, overrides = {}) =>
      source.postAction(action, { ...defaults, ...overrides });

    /** Returns the body of each response, until one has no more. */
    async function postUntilDone(action, overrides = {}) {
      const { body } = await postAction(action, overrides).expect(200);
      const rest = body.hasMore
        ? await postUntilDone(action, { ...overrides, cursor: body.cursor })
        : [];
      return [body, ...rest];
    }

    async function syncPages(overrides = {}) {
      const batches = await postUntilDone('pull', overrides);
      return { ...batches.at(-1), pages: batches.flatMap((batch) => batch.pages) };
    }

    const writePage = (body) =>
      source.client.post(`/dev/tablets/${kind}/pages`).send(body).expect(204);
    source.account.requestPaths = [];
    return { ...source, journalId, workId, postAction, postUntilDone, syncPages, writePage };
  }

  return { ...server, createSource, connectSource };
}
