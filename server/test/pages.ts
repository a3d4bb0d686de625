import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { Agent } from 'supertest';
import { expect } from 'vitest';
import { ignoreMissingFile } from '../src/storage/files.js';

function generateUploadQuery() {
  return {
    entryDate: '2027-01-09',
    contentHash: randomBytes(32).toString('hex'),
    sourceKind: 'photo',
    createdAt: '2027-01-09T10:00:00.000Z',
  };
}

/** Sends `PUT /pages/{id}`, with a random value for each field that `overrides` omits. */
export function uploadPage(client: Agent, overrides: Record<string, unknown> = {}) {
  const { id = randomUUID(), content = randomBytes(64), ...query } = overrides;
  return client
    .put(`/pages/${id}`)
    .query({ ...generateUploadQuery(), ...query })
    .type('application/octet-stream')
    .send(content as Buffer);
}

export function uploadThumbnail(client: Agent, pageId: string, content: Buffer = randomBytes(16)) {
  return client.put(`/pages/${pageId}/thumbnail`).type('application/octet-stream').send(content);
}

/** Sends the first chunk of a chunked `PUT /pages/{id}` and leaves the request in flight. */
export function startUpload(serverUrl: string, sessionToken: string) {
  const url = `${serverUrl}/pages/${randomUUID()}?${new URLSearchParams(generateUploadQuery())}`;
  const upload = request(url, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${sessionToken}`,
      'Content-Type': 'application/octet-stream',
    },
  });
  const result = once(upload, 'response').then(
    async ([response]) => ({ status: response.statusCode, body: await json(response) }),
    (error) => ({ error }),
  );
  upload.write(randomBytes(64));
  return {
    finish(lastChunk: Buffer = randomBytes(64)) {
      upload.end(lastChunk);
      return result;
    },
    disconnect: () => upload.destroy(),
  };
}

/** Resolves with `undefined` when the user has no directory. */
export function listBlobFiles(blobDirectory: string, userId: string) {
  return readdir(join(blobDirectory, userId)).catch(ignoreMissingFile);
}

/** Waits until the server has begun to write an upload of the user. */
export async function waitForBlobFile(blobDirectory: string, userId: string) {
  await expect.poll(() => listBlobFiles(blobDirectory, userId)).toContainEqual(expect.any(String));
}

/** Returns a different date for each `index`. */
export function getDateAtIndex(index: number) {
  return new Date(Date.UTC(2020, 0, 1 + index)).toISOString().slice(0, 10);
}
