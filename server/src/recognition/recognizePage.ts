import type { ModelClient } from '../model/modelClient.js';
import { prepareImage } from './prepareImage.js';
import { buildRecognitionPrompt } from './prompt.js';
import { recognitionReplySchema, type Recognition } from './schemas.js';
import { extractUncertainWords } from './uncertainWords.js';

const MAX_REPLY_TOKENS = 4096;

export async function recognizePage(
  modelClient: ModelClient,
  image: Buffer,
  languages: string[],
  signal: AbortSignal,
): Promise<Recognition> {
  const jpeg = await prepareImage(image);
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  const reply = await modelClient.requestReply({
    instructions: buildRecognitionPrompt(languages),
    content: [{ type: 'image_url', image_url: { url } }],
    replyName: 'recognition',
    replySchema: recognitionReplySchema,
    maxReplyTokens: MAX_REPLY_TOKENS,
    signal,
  });
  return { ...reply, ...extractUncertainWords(reply.text.trim()) };
}
