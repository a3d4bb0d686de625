import { describe, expect, it } from 'vitest';
import { parseProductionConfig } from './config.js';

const SETTINGS = {
  DATABASE_URL: 'postgres://longhand@database.example/longhand',
  PORT: '8080',
  HOST: '127.0.0.1',
  PUBLIC_URL: 'https://longhand.example',
  SERVER_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@longhand.example',
  BLOB_DIRECTORY: 'blobs',
  MODEL_BASE_URL: 'https://model.example/v1',
  MODEL_NAME: 'vision',
};

function parseWithSetting(name, value) {
  return parseProductionConfig({ ...SETTINGS, [name]: value });
}

describe('parseProductionConfig', () => {
  it.each(Object.keys(SETTINGS))('requires %s', (name) => {
    expect(() => parseWithSetting(name, undefined)).toThrow(`${name} is not set`);
  });

  it('treats an empty value as unset', () => {
    expect(() => parseWithSetting('PORT', '')).toThrow('PORT is not set');
  });

  it('trusts no proxy by default', () => {
    expect(parseProductionConfig(SETTINGS).TRUST_PROXY).toBe(0);
  });

  it('removes the trailing slash of a URL', () => {
    expect(parseWithSetting('PUBLIC_URL', 'https://a.example/').PUBLIC_URL).toBe(
      'https://a.example',
    );
  });

  it.each([
    ['PORT', '65536'],
    ['SERVER_SECRET', 'hunter2'],
    ['DATABASE_URL', 'mysql://root:hunter2@database.example'],
    ['PUBLIC_URL', 'longhand.example'],
    ['TRUST_PROXY', 'true'],
  ])('names an invalid %s without its value', (name, value) => {
    expect(() => parseWithSetting(name, value)).toThrow(`${name} is invalid`);
    expect(() => parseWithSetting(name, value)).not.toThrow(value);
  });

  it.each([
    ['PUBLIC_URL', 'http://longhand.example'],
    ['MODEL_BASE_URL', 'http://localhost.model.example/v1'],
    ['SMTP_URL', 'smtp://mail.example'],
    ['SUPERNOTE_API_URL', 'http://tablet.example'],
  ])('rejects %s without TLS', (name, value) => {
    expect(() => parseWithSetting(name, value)).toThrow(`${name} must use TLS`);
  });

  it.each([
    ['MODEL_BASE_URL', 'http://127.0.0.1:8000/v1'],
    ['MODEL_BASE_URL', 'http://[::1]:8000/v1'],
    ['SMTP_URL', 'smtp://localhost:25'],
    ['SMTP_URL', 'smtp://mail.example:587?requireTLS=true'],
  ])('accepts %s=%s', (name, value) => {
    expect(parseWithSetting(name, value)[name]).toBe(value);
  });
});
