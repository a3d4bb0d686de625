import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { translate } from '@/locales';
import type { Dependencies } from '../dependencies';
import { readPreference, writePreference } from '../preferences';
import type { AuthenticationResult } from './localAuthentication';
import { isSystemDialogOpen } from './systemDialogs';

const IS_APP_LOCK_ENABLED = { key: 'isAppLockEnabled', schema: z.literal(true) };
/** The user can leave the app from a system dialog, so a longer absence locks it. */
const SYSTEM_DIALOG_TIMEOUT_MS = minutesToMilliseconds(2);

/** `covered` hides the content as `locked` does, but ends without a prompt. */
export type AppLockStatus = 'loading' | 'disabled' | 'locked' | 'covered' | 'unlocked';

export class AppLock {
  readonly status = createStore<AppLockStatus>(() => 'loading');

  private isPrompting = false;
  private absence: { startTimeMs: number; isForSystemDialog: boolean } | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Reads the preference, and prompts if the lock is enabled or the read fails. */
  async start(): Promise<void> {
    const isEnabled = await readPreference(this.dependencies, IS_APP_LOCK_ENABLED).catch(
      () => true,
    );
    this.status.setState(isEnabled ? 'locked' : 'disabled');
    if (!isEnabled) return;
    await this.dependencies.localAuthentication.setAppSwitcherProtection(true);
    await this.requestUnlock();
  }

  /** A phone whose passcode was removed cannot prompt, so it unlocks. */
  async requestUnlock(): Promise<void> {
    const result = await this.showPrompt(translate('settings.appLock.unlockPrompt'));
    if (result !== 'cancelled' && this.status.getState() === 'locked')
      this.status.setState('unlocked');
  }

  async requestEnable(): Promise<AuthenticationResult> {
    const result = await this.showPrompt(translate('settings.appLock.enablePrompt'));
    if (result === 'success') await this.setIsEnabled(true);
    return result;
  }

  async requestDisable(): Promise<AuthenticationResult> {
    const result = await this.showPrompt(translate('settings.appLock.disablePrompt'));
    if (result !== 'cancelled') await this.setIsEnabled(false);
    return result;
  }

  /** Changes the preference without a prompt. */
  async setIsEnabled(isEnabled: boolean): Promise<void> {
    await writePreference(this.dependencies, IS_APP_LOCK_ENABLED, isEnabled || null);
    this.status.setState(isEnabled ? 'unlocked' : 'disabled');
    await this.dependencies.localAuthentication.setAppSwitcherProtection(isEnabled);
  }

  /** iOS only: the app switcher, Control Centre or a system prompt is in front. */
  handleInactive(): void {
    if (this.status.getState() === 'unlocked' && !isSystemDialogOpen())
      this.status.setState('covered');
  }

  /** `canBeSystemDialog` is false on iOS, which shows pickers and share sheets inside the app. */
  handleBackground({ canBeSystemDialog = true } = {}): void {
    const status = this.status.getState();
    if (status === 'loading' || status === 'disabled') return;
    const isForSystemDialog = canBeSystemDialog && isSystemDialogOpen();
    this.absence = { startTimeMs: this.getCurrentTimeMs(), isForSystemDialog };
    if (status !== 'locked') this.status.setState(isForSystemDialog ? 'covered' : 'locked');
  }

  /** Prompts at most once for each absence, so the end of a cancelled prompt starts no other. */
  async handleForeground(): Promise<void> {
    const hasLeftApp = this.hasLeftApp();
    this.absence = null;
    if (this.status.getState() === 'disabled') return;
    if (hasLeftApp) {
      this.status.setState('locked');
      await this.requestUnlock();
    } else if (this.status.getState() === 'covered') {
      this.status.setState('unlocked');
    }
  }

  private hasLeftApp(): boolean {
    if (!this.absence) return false;
    const durationMs = Math.abs(this.getCurrentTimeMs() - this.absence.startTimeMs);
    return !this.absence.isForSystemDialog || durationMs > SYSTEM_DIALOG_TIMEOUT_MS;
  }

  private async showPrompt(promptMessage: string): Promise<AuthenticationResult> {
    if (this.isPrompting) return 'cancelled';
    this.isPrompting = true;
    try {
      const result = await this.dependencies.localAuthentication.authenticateUser(promptMessage);
      if (result === 'success') this.absence = null;
      return result;
    } finally {
      this.isPrompting = false;
    }
  }

  private getCurrentTimeMs(): number {
    return this.dependencies.clock.getCurrentTime().getTime();
  }
}
