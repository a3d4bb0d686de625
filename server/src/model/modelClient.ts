import OpenAI from 'openai';
import { z } from 'zod';
import type { ModelConfig } from '../config.js';
import { ApiError, type ErrorCode } from '../http/errors.js';

export const MODEL_ERROR_CODES: ErrorCode[] = [
  'model_refused',
  'model_request_rejected',
  'model_reply_invalid',
  'model_unavailable',
  'model_timeout',
];

export interface ModelRequest<Schema extends z.ZodType> {
  instructions: string;
  content: string | OpenAI.ChatCompletionContentPart[];
  replyName: string;
  replySchema: Schema;
  maxReplyTokens: number;
  signal: AbortSignal;
}

export interface ModelClient {
  /** Resolves only with a complete reply that matches `replySchema`. */
  requestReply<Schema extends z.ZodType>(request: ModelRequest<Schema>): Promise<z.output<Schema>>;
}

export function createModelClient(config: ModelConfig): ModelClient {
  const client = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    // The SDK requires a key; servers without authentication ignore it.
    apiKey: config.MODEL_API_KEY ?? 'none',
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async requestReply({ instructions, content, replyName, replySchema, maxReplyTokens, signal }) {
      const schema = z.toJSONSchema(replySchema);
      // Some servers enforce the schema without showing it to the model.
      const systemPrompt = `${instructions}\n\nReply with JSON of this schema:\n${JSON.stringify(schema)}`;
      // The SDK's own timeout does not cover a stalled response body.
      const timeoutSignal = AbortSignal.timeout(config.MODEL_TIMEOUT_MS);
      const completion = await client.chat.completions
        .create(
          {
            model: config.MODEL_NAME,
            messages: [
              { role: 'system', content: systemPrompt },
              { role: 'user', content },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: replyName, strict: true, schema },
            },
            max_completion_tokens: maxReplyTokens,
            temperature: config.MODEL_TEMPERATURE,
            store: false,
          },
          { signal: AbortSignal.any([signal, timeoutSignal]) },
        )
        .catch(() => {
          throw timeoutSignal.aborted
            ? new ApiError('model_timeout', `No reply within ${config.MODEL_TIMEOUT_MS} ms`)
            : new ApiError('model_unavailable', 'The model request failed');
        });
      return parseCompletion(completion, replySchema);
    },
  };
}

function parseCompletion<Schema extends z.ZodType>(
  completion: OpenAI.ChatCompletion,
  replySchema: Schema,
): z.output<Schema> {
  const choice = completion.choices[0];
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
    throw new ApiError('model_refused', 'The model refused the request');
  }
  if (choice?.finish_reason !== 'stop') {
    throw new ApiError('model_reply_invalid', 'The model reply is incomplete');
  }
  try {
    return replySchema.parse(JSON.parse(choice.message.content ?? ''));
  } catch {
    // The parse error is discarded because it contains the reply's text.
    throw new ApiError('model_reply_invalid', 'The model reply does not match its schema');
  }
}
