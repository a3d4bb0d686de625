import { randomUUID } from 'node:crypto';
import { DevApi, type RecognitionReply } from '@/dev/devApi';
import type { Entitlement } from '@/services/api/types';
import { readContentKey, writeContentKey } from '@/services/auth/accountStorage';
import { completeKeySetup } from '@/services/auth/keySetup';
import { closeSession, loadSession, startSession } from '@/services/auth/sessionLifecycle';
import { createSession } from '@/services/auth/sessionState';
import { computeKeyedHash } from '@/services/crypto/keys';
import { refreshJournal } from '@/services/journal/refreshJournal';
import { addPage, type NewPage } from '@/services/pages/addPage';
import { acceptProcessingNotice } from '@/services/settings/processingNotice';
import { getToday } from '@/services/settings/settings';
import { TestNetwork } from './adapters/network';
import { createPatternImage } from './patternImage';
import { createTestDependencies } from './testDependencies';

/** The app's services on in-memory adapters, connected to a real server. */
export class TestPhone {
  readonly devApi;
  readonly network;
  readonly dependencies;
  readonly session;
  email = `${randomUUID()}@example.com`;
  sessionToken = '';
  /** Makes `addPage` draw a legible page, which is much slower than a pattern. */
  drawsHandwriting = false;

  constructor(serverUrl: string, nodeFetch: typeof fetch) {
    this.devApi = new DevApi(serverUrl, nodeFetch);
    this.network = new TestNetwork(nodeFetch);
    this.dependencies = createTestDependencies(serverUrl, this.network);
    this.session = createSession(this.dependencies);
  }

  get journal() {
    const state = this.session.state.getState();
    if (state.status !== 'ready') throw new Error(`status must be ready, received ${state.status}`);
    return state.journal;
  }

  /** Signs in to `email` without a mail. */
  async signIn() {
    const { sessionToken, user } = await this.devApi.createSession(this.email);
    this.sessionToken = sessionToken;
    await startSession(this.session, sessionToken, user);
  }

  /** Creates an account with a key and the given entitlement, and opens its journal. */
  async createAccount(status: Entitlement['status'] = 'trial') {
    await this.signIn();
    await this.devApi.setEntitlementStatus(this.sessionToken, status);
    await completeKeySetup(this.session);
    await acceptProcessingNotice(this.journal);
    await this.synchronize();
  }

  /** Opens the account of `otherPhone` with its key. */
  async joinAccount(otherPhone: TestPhone) {
    const { userId } = otherPhone.journal.keys;
    const contentKey = await readContentKey(otherPhone.dependencies, userId);
    await writeContentKey(this.dependencies, userId, contentKey!);
    this.email = otherPhone.email;
    await this.signIn();
    await this.synchronize();
  }

  /** Does what a return to the foreground does, and waits for the resulting jobs. */
  async synchronize() {
    await refreshJournal(this.journal);
    await this.waitForJobs();
  }

  /** Closes the app, aborting its requests, and launches it again. */
  async restart() {
    await loadSession(this.session);
  }

  async close() {
    await closeSession(this.session);
  }

  async waitForJobs() {
    const { jobRunner } = this.journal;
    jobRunner.scheduleJobs();
    await jobRunner.waitUntilIdle();
  }

  async advanceMinutes(minuteCount: number) {
    this.dependencies.clock.advanceTime(minuteCount * 60_000);
    await this.waitForJobs();
  }

  /** Adds a page that the stand-in model reads as `text`. Does not wait for its jobs. */
  async addPage(text: string, overrides: Partial<NewPage> = {}, reply?: Partial<RecognitionReply>) {
    return this.addImage(await this.createKnownImage(text, reply), text, overrides);
  }

  /** Two images with the same `name` are duplicates. */
  addImage(image: Uint8Array, name: string, overrides: Partial<NewPage>) {
    return addPage(this.journal, {
      images: { image, thumbnail: image },
      contentHash: computeKeyedHash(this.journal.keys, [name]),
      sourceKind: 'photo',
      entryDate: getToday(this.journal),
      createdAt: this.dependencies.clock.getCurrentTime(),
      ...overrides,
    });
  }

  private async createKnownImage(text: string, reply?: Partial<RecognitionReply>) {
    if (this.drawsHandwriting) return this.devApi.drawSamplePage(text, reply);
    const image = await createPatternImage(text);
    await this.devApi.addKnownPage(image, { text, languages: ['en'], writtenDate: null, ...reply });
    return image;
  }
}
