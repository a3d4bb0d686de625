import { createDecipheriv } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { imageCipher } from '@/test/adapters/imageCipher';
import { CRYPTO_VECTORS } from '@/test/cryptoVectors';
import { decryptFile, decryptJson, encryptFile, encryptJson, UNREADABLE } from './envelope';
import { deriveKeys } from './keys';

const { userId, contentKey, record, file } = CRYPTO_VECTORS;
const KEYS = deriveKeys(userId, contentKey);
const SCHEMA = z.object({ text: z.string() });

function decryptWithNode(envelope, { kind, id }) {
  const decipher = createDecipheriv('aes-256-gcm', KEYS.encryptionKey, envelope.subarray(1, 13));
  decipher.setAAD(Buffer.from(`longhand/1/${userId}/${kind}/${id}`));
  decipher.setAuthTag(envelope.subarray(-16));
  return Buffer.concat([decipher.update(envelope.subarray(13, -16)), decipher.final()]);
}

/** Returns a copy of the envelope for each of its bits, with that bit flipped. */
function listBitFlips(base64Envelope) {
  return Array.from({ length: Buffer.byteLength(base64Envelope, 'base64') * 8 }, (_, bitIndex) => {
    const envelope = Buffer.from(base64Envelope, 'base64');
    envelope[bitIndex >> 3] ^= 1 << (bitIndex % 8);
    return envelope;
  });
}

function setFormatVersion(base64Envelope, version) {
  return Buffer.from(base64Envelope, 'base64').fill(version, 0, 1);
}

describe('encryptJson', () => {
  it('writes a version 1 envelope that node:crypto decrypts', () => {
    const envelope = Buffer.from(encryptJson(KEYS, record.name, record.value), 'base64');

    expect(envelope[0]).toBe(1);
    expect(JSON.parse(decryptWithNode(envelope, record.name))).toEqual(record.value);
  });

  it('uses a new nonce each time', () => {
    expect(encryptJson(KEYS, record.name, 'a')).not.toBe(encryptJson(KEYS, record.name, 'a'));
  });
});

describe('decryptJson', () => {
  it('decrypts the test vector', () => {
    expect(decryptJson(KEYS, record.name, record.envelope, SCHEMA)).toEqual(record.value);
  });

  it('refuses every flipped bit', () => {
    const results = listBitFlips(record.envelope).map((envelope) =>
      decryptJson(KEYS, record.name, envelope.toString('base64'), SCHEMA),
    );

    expect(new Set(results)).toEqual(new Set([UNREADABLE]));
  });

  it.each([
    ['id', KEYS, { ...record.name, id: '2027-01-07' }],
    ['kind', KEYS, { ...record.name, kind: 'weeklyReport' }],
    ['user', { ...KEYS, userId: 'other' }, record.name],
  ])('refuses a record swapped to another %s', (_field, keys, name) => {
    expect(decryptJson(keys, name, record.envelope, SCHEMA)).toBe(UNREADABLE);
  });

  it.each([
    ['an unknown format version', setFormatVersion(record.envelope, 2).toString('base64')],
    ['a truncated envelope', record.envelope.slice(0, 20)],
    ['a value that fails the schema', encryptJson(KEYS, record.name, { text: 1 })],
  ])('refuses %s', (_name, envelope) => {
    expect(decryptJson(KEYS, record.name, envelope, SCHEMA)).toBe(UNREADABLE);
  });
});

describe('encryptFile', () => {
  it('writes a version 1 envelope that node:crypto decrypts', async () => {
    const envelope = await encryptFile(imageCipher, KEYS, file.name, file.content);

    expect(envelope[0]).toBe(1);
    expect([...decryptWithNode(envelope, file.name)]).toEqual([...file.content]);
  });
});

describe('decryptFile', () => {
  const validEnvelope = Buffer.from(file.envelope, 'base64');

  it('decrypts the test vector', async () => {
    const content = await decryptFile(imageCipher, KEYS, file.name, validEnvelope);

    expect([...content]).toEqual([...file.content]);
  });

  it.each([
    ['a flipped bit', file.name, listBitFlips(file.envelope)[13 * 8]],
    ["another page's image", { ...file.name, id: 'page-2' }, validEnvelope],
    ['an unknown format version', file.name, setFormatVersion(file.envelope, 2)],
  ])('refuses %s', async (_name, name, envelope) => {
    await expect(decryptFile(imageCipher, KEYS, name, envelope)).rejects.toMatchObject({
      code: 'unreadable_record',
    });
  });
});
