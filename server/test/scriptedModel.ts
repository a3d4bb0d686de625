export const { signal } = new AbortController();

/**
 * Returns a model that answers with `replies` in order and then repeats the last. A reply may be a
 * function of the request's input.
 */
export function createScriptedModel(replies, maxInputTokens = 24_576) {
  const requests = [];
  return {
    requests,
    maxInputTokens,
    async requestReply(prompt, content, requestSignal) {
      const reply = replies[Math.min(requests.length, replies.length - 1)];
      const input = typeof content === 'string' ? JSON.parse(content) : content;
      requests.push({ prompt, content, input, signal: requestSignal });
      return prompt.replySchema.parse(typeof reply === 'function' ? await reply(input) : reply);
    },
  };
}
