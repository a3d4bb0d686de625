import { describe, expect, it } from 'vitest';
import {
  createDayRequest,
  createLargestMonthRequest,
  createMirrors,
  createMonthRequest,
  createWeekRequest,
} from '../../test/reflections.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();
const TEXTS = ['Tired of work.', 'A quiet day.', 'Walked home.', 'Swam again.', 'Laughed at work.'];
const REQUESTS = [
  ['/reflect', createDayRequest(TEXTS)],
  ['/reflect/week', createWeekRequest(createMirrors(TEXTS))],
  ['/reflect/month', createMonthRequest(createMirrors(TEXTS))],
];

async function postRequest(path, body, entitlementStatus = 'trial') {
  const { client } = await server.createUser(entitlementStatus);
  return client.post(path).send(body);
}

describe('the reflection routes', () => {
  it('carry a citation from a page through its mirror into the month', async () => {
    const requests = TEXTS.map((text) => createDayRequest([text]));
    const responses = await Promise.all(
      requests.map((request) => postRequest('/reflect', request)),
    );
    const mirrors = responses.map(({ body }, index) => ({
      ...body,
      date: `2026-12-0${index + 1}`,
    }));

    const { body } = await postRequest('/reflect/month', createMonthRequest(mirrors));

    expect(body.growthNotes[0].citations).toEqual([
      { pageId: requests[0].pages[0].pageId, quote: 'Tired of work.' },
      { pageId: requests[4].pages[0].pageId, quote: 'Laughed at work.' },
    ]);
  });

  it('accept a week with a mirror whose statements were removed', async () => {
    const [first, second] = createMirrors(TEXTS);

    const { body } = await postRequest(
      '/reflect/week',
      createWeekRequest([{ ...first, themes: [], reflection: [] }, second]),
    );

    expect(body.patternNote.citations).toEqual(second.themes[0].citations);
  });

  it('accept a month of the largest mirrors', async () => {
    expect((await postRequest('/reflect/month', createLargestMonthRequest())).status).toBe(200);
  });

  it.each([
    ['/reflect/week', createWeekRequest(createMirrors(TEXTS.slice(0, 1)))],
    ['/reflect/month', createMonthRequest(createMirrors(TEXTS.slice(0, 4)))],
  ])('reject too few mirrors at %s', async (path, request) => {
    expect(await postRequest(path, request)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('mirrors') },
    });
  });

  it.each(REQUESTS)('require an entitlement at %s', async (path, request) => {
    expect((await postRequest(path, request, 'expired')).status).toBe(402);
  });

  it('answer 422 when the model only invents quotes', async () => {
    const patternNote = { text: 'You miss the sea.', quotes: ['I miss the sea'] };
    server.standIns.model.state.behavior = { content: JSON.stringify({ patternNote }) };

    const response = await postRequest('/reflect/week', createWeekRequest(createMirrors(TEXTS)));

    expect(response).toMatchObject({ status: 422, body: { code: 'no_citation' } });
  });
});
