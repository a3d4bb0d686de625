import { z } from 'zod';
import { ApiError } from '../http/errors.js';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** Returns the reply in a chat completion; throws unless it is complete and matches `replySchema`. */
export function parseCompletion<Schema extends z.ZodType>(
  completion: unknown,
  replySchema: Schema,
): z.output<Schema> {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) {
    throw new ApiError('model_reply_invalid', 'The model response is not a chat completion');
  }
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ApiError('model_refused', 'The model refused the request');
  }
  if (choice.finish_reason !== 'stop') {
    throw new ApiError('model_reply_invalid', 'The model reply is incomplete');
  }
  try {
    return replySchema.parse(JSON.parse(choice.message.content ?? ''));
  } catch {
    // The parse error is discarded because it contains the reply's text.
    throw new ApiError('model_reply_invalid', 'The model reply does not match its schema');
  }
}
