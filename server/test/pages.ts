import { randomBytes, randomUUID } from 'node:crypto';
import type { Agent } from 'supertest';

/** Sends `PUT /pages/{id}`, with a random value for each field that `overrides` omits. */
export function uploadPage(client: Agent, overrides: Record<string, unknown> = {}) {
  const { id = randomUUID(), content = randomBytes(64), ...query } = overrides;
  return client
    .put(`/pages/${id}`)
    .query({
      entryDate: '2027-01-09',
      contentHash: randomBytes(32).toString('hex'),
      sourceKind: 'photo',
      createdAt: '2027-01-09T10:00:00.000Z',
      ...query,
    })
    .type('application/octet-stream')
    .send(content as Buffer);
}
