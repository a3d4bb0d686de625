import OpenAI from 'openai';
import { z } from 'zod';
import type { ModelConfig } from '../config.js';
import { ApiError } from '../http/errors.js';
import { convertModelError } from './modelErrors.js';
import { parseCompletion } from './parseCompletion.js';

/** The reply may use a quarter of the context, up to this number. */
const MAX_REPLY_TOKENS = 8192;

export interface Prompt<Schema extends z.ZodType = z.ZodType> {
  instructions: string;
  replyName: string;
  replySchema: Schema;
}

export type MessageContent = string | OpenAI.ChatCompletionContentPart[];

export interface Model {
  /** The share of the context that the system message and the content may use together. */
  maxInputTokens: number;
  /** Resolves only with a complete reply that matches the prompt's `replySchema`. */
  requestReply<Schema extends z.ZodType>(
    prompt: Prompt<Schema>,
    content: MessageContent,
    signal: AbortSignal,
  ): Promise<z.output<Schema>>;
}

export interface ModelClient extends Model {
  /** The model of the second reading, if `MODEL_VERIFIER_NAME` is set. */
  verifier?: Model;
}

export function createModelClient(config: ModelConfig): ModelClient {
  const verifierName = config.MODEL_VERIFIER_NAME;
  return {
    ...createModel(config, config.MODEL_NAME),
    verifier: verifierName ? createModel(config, verifierName) : undefined,
  };
}

/** Includes the schema, because some servers enforce it without showing it to the model. */
export function buildSystemMessage({ instructions, replySchema }: Prompt): string {
  const schema = JSON.stringify(z.toJSONSchema(replySchema, { reused: 'ref' }));
  return `${instructions}\n\nReply with JSON of this schema, and nothing else:\n${schema}`;
}

function createModel(config: ModelConfig, modelName: string): Model {
  const client = createSdkClient(config);
  const maxReplyTokens = Math.min(Math.floor(config.MODEL_CONTEXT_TOKENS / 4), MAX_REPLY_TOKENS);

  return {
    maxInputTokens: config.MODEL_CONTEXT_TOKENS - maxReplyTokens,

    async requestReply(prompt, content, signal) {
      const schema = z.toJSONSchema(prompt.replySchema);
      // The SDK's own timeout does not cover a stalled response body.
      const timeoutSignal = AbortSignal.timeout(config.MODEL_TIMEOUT_MS);
      const completion = await client.chat.completions
        .create(
          {
            model: modelName,
            messages: [
              { role: 'system', content: buildSystemMessage(prompt) },
              { role: 'user', content },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: prompt.replyName, strict: true, schema },
            },
            max_completion_tokens: maxReplyTokens,
            temperature: config.MODEL_TEMPERATURE,
            store: false,
          },
          { signal: AbortSignal.any([signal, timeoutSignal]) },
        )
        .catch((error: unknown) => {
          throw timeoutSignal.aborted
            ? new ApiError('model_timeout', `No reply within ${config.MODEL_TIMEOUT_MS} ms`)
            : convertModelError(error);
        });
      return parseCompletion(completion, prompt.replySchema);
    },
  };
}

function createSdkClient(config: ModelConfig): OpenAI {
  // The SDK requires a key; servers without authentication ignore it.
  const apiKey = config.MODEL_API_KEY ?? 'none';
  const headers = { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' };
  return new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    apiKey,
    maxRetries: 0,
    logLevel: 'off',
    // The SDK adds headers from OPENAI_* environment variables, and no option disables
    // OPENAI_CUSTOM_HEADERS. A redirect would send the journal to a host that is not configured.
    fetch: (url, options) => fetch(url, { ...options, headers, redirect: 'error' }),
  });
}
