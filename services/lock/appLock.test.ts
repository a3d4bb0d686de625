import { beforeEach, describe, expect, it, vi } from 'vitest';
import { TestClock } from '@/test/adapters/clock';
import { createKeyValueStore } from '@/test/adapters/stores';
import { AppLock } from './appLock';
import { trackSystemDialog } from './systemDialogs';

let authenticateUser;
let dependencies;

beforeEach(() => {
  authenticateUser = vi.fn(async () => 'success');
  dependencies = {
    clock: new TestClock(),
    localAuthentication: { authenticateUser, setAppSwitcherProtection: vi.fn() },
    preferenceStore: createKeyValueStore(),
  };
});

async function launchApp() {
  const appLock = new AppLock(dependencies);
  await appLock.start();
  return appLock;
}

/** Returns an enabled lock that is unlocked. Later prompts are cancelled. */
async function createUnlockedLock() {
  const appLock = await launchApp();
  await appLock.requestEnable();
  authenticateUser.mockClear().mockResolvedValue('cancelled');
  return appLock;
}

/** Opens a system dialog as Android reports it: the app is in the background meanwhile. */
async function showAndroidDialog(appLock, durationMs) {
  await trackSystemDialog(Promise.resolve().then(() => appLock.handleBackground()));
  dependencies.clock.advanceTime(durationMs);
}

describe('at launch', () => {
  it('is disabled by default', async () => {
    expect((await launchApp()).status.getState()).toBe('disabled');
  });

  it.each([
    ['success', 'unlocked'],
    ['cancelled', 'locked'],
    ['unavailable', 'unlocked'],
  ])('maps the prompt result %s to the status %s', async (result, status) => {
    await createUnlockedLock();
    authenticateUser.mockResolvedValue(result);

    expect((await launchApp()).status.getState()).toBe(status);
  });

  it('is locked when the preference cannot be read', async () => {
    vi.spyOn(dependencies.preferenceStore, 'getItem').mockRejectedValue(new Error('I/O error'));
    authenticateUser.mockResolvedValue('cancelled');

    expect((await launchApp()).status.getState()).toBe('locked');
  });

  it('protects the app switcher', async () => {
    await createUnlockedLock();
    const setProtection = dependencies.localAuthentication.setAppSwitcherProtection.mockClear();

    await launchApp();

    expect(setProtection).toHaveBeenCalledExactlyOnceWith(true);
  });
});

describe('on app state changes', () => {
  it('locks in the background', async () => {
    const appLock = await createUnlockedLock();

    appLock.handleBackground();

    expect(appLock.status.getState()).toBe('locked');
  });

  it('covers the content while the app is inactive', async () => {
    const appLock = await createUnlockedLock();

    appLock.handleInactive();

    expect(appLock.status.getState()).toBe('covered');
  });

  it('stays unlocked after the app was only inactive', async () => {
    const appLock = await createUnlockedLock();
    appLock.handleInactive();

    await appLock.handleForeground();

    expect(appLock.status.getState()).toBe('unlocked');
  });

  it('prompts once when its own cancelled prompt sends the app to the background', async () => {
    const appLock = await createUnlockedLock();
    authenticateUser.mockImplementation(() =>
      showAndroidDialog(appLock, 5_000).then(() => 'cancelled'),
    );
    appLock.handleBackground();
    await appLock.handleForeground();

    await appLock.handleForeground();

    expect(authenticateUser).toHaveBeenCalledOnce();
  });

  it.each([
    [60, 'unlocked'],
    [180, 'locked'],
  ])('after %d seconds in a system dialog is %s', async (durationSeconds, status) => {
    const appLock = await createUnlockedLock();
    await showAndroidDialog(appLock, durationSeconds * 1000);

    await appLock.handleForeground();

    expect(appLock.status.getState()).toBe(status);
  });

  it('locks when iOS sends the app to the background with a picker open', async () => {
    const appLock = await createUnlockedLock();
    await trackSystemDialog(
      Promise.resolve().then(() => appLock.handleBackground({ canBeSystemDialog: false })),
    );

    await appLock.handleForeground();

    expect(appLock.status.getState()).toBe('locked');
  });

  it('does not prompt while it is disabled', async () => {
    const appLock = await launchApp();

    appLock.handleBackground();
    await appLock.handleForeground();

    expect(authenticateUser).not.toHaveBeenCalled();
  });
});

describe('the setting', () => {
  it.each(['cancelled', 'unavailable'])(
    'is not enabled by the prompt result %s',
    async (result) => {
      authenticateUser.mockResolvedValue(result);

      await (await launchApp()).requestEnable();

      expect((await launchApp()).status.getState()).toBe('disabled');
    },
  );

  it.each([
    ['success', 'disabled'],
    ['unavailable', 'disabled'],
    ['cancelled', 'unlocked'],
  ])('maps the result %s of disabling to the status %s', async (result, status) => {
    const appLock = await createUnlockedLock();
    authenticateUser.mockResolvedValue(result);

    await appLock.requestDisable();

    expect(appLock.status.getState()).toBe(status);
  });
});
