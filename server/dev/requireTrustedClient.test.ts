import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { requireTrustedClient } from './requireTrustedClient.js';

const COMPUTER_ADDRESS = '192.0.2.1';
const PHONE_ADDRESS = '192.0.2.2';

/** Sends a loopback request whose socket reports `remoteAddress`. */
function sendRequestFrom(remoteAddress) {
  const app = express().use(
    (request, _response, next) => {
      Object.defineProperties(request.socket, {
        localAddress: { value: COMPUTER_ADDRESS },
        remoteAddress: { value: remoteAddress },
      });
      next();
    },
    requireTrustedClient(PHONE_ADDRESS),
    (_request, response) => response.sendStatus(204),
  );
  return supertest(app).get('/');
}

describe('requireTrustedClient', () => {
  it.each([COMPUTER_ADDRESS, PHONE_ADDRESS])('accepts a request from %s', async (address) => {
    expect(await sendRequestFrom(address)).toMatchObject({ status: 204 });
  });

  it('refuses another address, and names the setting that allows it', async () => {
    expect(await sendRequestFrom('192.0.2.3')).toMatchObject({
      status: 403,
      text: expect.stringContaining('PHONE_ADDRESS=192.0.2.3'),
    });
  });
});
