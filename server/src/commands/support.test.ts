import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { DAY_MS } from '../durations.js';

const COMMAND_PATH = fileURLToPath(new URL('../../dist/commands/support.js', import.meta.url));

const server = await startTestServer();

function runSupport(...commandArguments) {
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
    env: { DATABASE_URL: server.dependencies.config.DATABASE_URL },
  });
}

describe('the support command', () => {
  it('prints the billing status and nothing else', async () => {
    const { user, client } = await server.createUser('trial');
    const { body } = await client.get('/entitlement');

    const { stdout } = await runSupport('status', ` ${user.email.toUpperCase()} `);

    expect(stdout).toBe(`Status   trial\nPlan     yearly\nExpires  ${body.expiresAt}\n`);
  });

  it.each([
    ['trial', 44],
    ['expired', 30],
    ['none', 30],
  ])('extends the status %s by 30 days to %i remaining days', async (status, expectedDayCount) => {
    const { user, client } = await server.createUser(status);

    await runSupport('extend', user.email, '30');

    const { body } = await client.get('/entitlement');
    expect(body.status).toBe('active');
    expect(Math.round((Date.parse(body.expiresAt) - Date.now()) / DAY_MS)).toBe(expectedDayCount);
  });

  it('fails for an address without an account', async () => {
    await expect(runSupport('extend', 'unknown@example.com', '30')).rejects.toMatchObject({
      code: 1,
      stderr: 'No account has the address unknown@example.com\n',
    });
  });

  it('prints its usage for a negative day count', async () => {
    await expect(runSupport('extend', 'ana@example.com', '-5')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('an integer from 1 to 3650'),
    });
  });
});
