import { describe, expect, it, vi } from 'vitest';
import { countRequests, interceptRequests } from '@/test/interceptors';
import { addProcessedPage, readTranscript } from '@/test/pages';
import { createPhone, TODAY } from '@/test/phones';
import { getDayPeriod } from '../reflections/periods';
import { readReflection } from '../reflections/reflectionRecords';
import { readPage } from './pageViews';

const RETRY_DELAY_MINUTES = [1, 5, 30];

const countRecognitionRequests = (phone) => countRequests(phone, /^POST \/process$/);

describe('recognition', () => {
  it.each(['👩‍👧 🌧️', 'Cafe\u0301 e\u0301te\u0301'])(
    'marks exactly the uncertain word after %s',
    async (prefix) => {
      const phone = await createPhone();

      const pageId = await addProcessedPage(phone, `${prefix} [[Marta]] came.`);

      const { text, lowConfidenceSpans } = await readTranscript(phone, pageId);
      expect(lowConfidenceSpans.map(({ start, end }) => text.slice(start, end))).toEqual(['Marta']);
    },
  );

  it('sends the date order of the phone', async () => {
    const phone = await createPhone();
    phone.dependencies.locale.getRegionalFormat = () => ({ dateOrder: 'monthFirst' });
    const interceptor = vi.fn((_request, forwardRequest) => forwardRequest());
    interceptRequests(phone, /^POST \/process$/, interceptor);

    await addProcessedPage(phone, '3/4 Walked to the river.');

    const [request] = interceptor.mock.lastCall;
    expect(new URL(request.url).searchParams.get('dateOrder')).toBe('monthFirst');
  });

  it('finishes a page without handwriting and makes no mirror from it', async () => {
    const phone = await createPhone();
    const content = JSON.stringify({ text: '', languages: [], writtenDate: null });
    await phone.devApi.setModelBehavior({ replyNames: ['recognition'], content });

    const pageId = await addProcessedPage(phone, 'A printed receipt');

    expect(await readPage(phone.journal, pageId)).toMatchObject({
      state: 'done',
      transcript: { text: '' },
    });
    expect(await readReflection(phone.journal, getDayPeriod(TODAY))).toBeNull();
  });

  it('retries after 1, 5 and 30 minutes, and then stops', async () => {
    const phone = await createPhone();
    await phone.devApi.setModelBehavior({ status: 503 });
    const pageId = await addProcessedPage(phone, 'Walked to the river.');

    const delayMinutes = [];
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      const { job } = await readPage(phone.journal, pageId);
      if (job)
        delayMinutes.push(
          Math.round((job.runAt - phone.dependencies.clock.getCurrentTime()) / 60_000),
        );
      await phone.advanceMinutes(60);
    }

    expect(delayMinutes).toEqual(RETRY_DELAY_MINUTES);
    expect(countRecognitionRequests(phone)).toBe(4);
  });

  const loopingReply = JSON.stringify({
    text: 'and then '.repeat(600),
    languages: ['en'],
    writtenDate: null,
  });
  it.each([
    ['missing', { status: 503 }, 'model_unavailable'],
    ['cut-off', { finishReason: 'length' }, 'model_reply_invalid'],
    ['refused', { refusal: 'Refused' }, 'model_refused'],
    ['malformed', { content: '{"text": "Walked' }, 'model_reply_invalid'],
    ['looping', { content: loopingReply }, 'model_reply_invalid'],
  ])('fails without a transcript when every reply is %s', async (_name, behavior, errorCode) => {
    const phone = await createPhone();
    await phone.devApi.setModelBehavior(behavior);
    const pageId = await addProcessedPage(phone, 'Walked to the river.');

    for (const minuteCount of RETRY_DELAY_MINUTES) await phone.advanceMinutes(minuteCount);

    expect(await readPage(phone.journal, pageId)).toMatchObject({
      state: 'failed',
      errorCode,
      transcript: null,
    });
  });
});
