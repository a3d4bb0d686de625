import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

async function recognizeSamplePage(text) {
  const { client } = await server.createUser();
  const { body: image } = await client
    .post('/dev/model/sample-pages')
    .send({ text, languages: ['en'], writtenDate: null });
  return client.post('/process?languages=en,de').type('application/octet-stream').send(image);
}

describe('POST /process', () => {
  it('converts bracketed words to spans', async () => {
    const response = await recognizeSamplePage('Said yes to [[Marta]] again.');

    expect(response.body).toEqual({
      text: 'Said yes to Marta again.',
      languages: ['en'],
      lowConfidenceSpans: [{ start: 12, end: 17 }],
      writtenDate: null,
    });
  });

  it('rejects a truncated reply', async () => {
    server.standIns.model.state.behavior = { finishReason: 'length' };

    const response = await recognizeSamplePage('A long day.');

    expect(response).toMatchObject({ status: 502, body: { code: 'model_reply_invalid' } });
  });
});
