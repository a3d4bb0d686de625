/** Yields the text of `JSON.stringify(body)`, with one chunk per element of a top-level array. */
export function* stringifyInChunks(body: object): Generator<string, void> {
  if (Array.isArray(body)) return yield* stringifyArray(body);

  const entries = Object.entries(body).filter(([, value]) => value !== undefined);
  yield '{';
  for (const [index, [key, value]] of entries.entries()) {
    yield `${getSeparator(index)}${JSON.stringify(key)}:`;
    if (Array.isArray(value)) yield* stringifyArray(value);
    else yield JSON.stringify(value);
  }
  yield '}';
}

function* stringifyArray(elements: unknown[]): Generator<string, void> {
  yield '[';
  for (const [index, element] of elements.entries()) {
    yield getSeparator(index) + JSON.stringify(element ?? null);
  }
  yield ']';
}

function getSeparator(index: number): string {
  return index === 0 ? '' : ',';
}
