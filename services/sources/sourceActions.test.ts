import { describe, expect, it } from 'vitest';
import { interceptRequests } from '@/test/interceptors';
import {
  createRestoredPhone,
  createSyncedTablet,
  createTablet,
  FIRST_TEXT,
  OTHER_TEXT,
  PULL_PATTERN,
} from '@/test/tablets';
import { listTexts } from '@/test/TestTablet';
import { readSyncState } from './localState';
import { changeSelection, connectSource, disconnectSource, listNotebooks } from './sourceActions';
import { TABLET_KINDS } from './sourceRecord';

describe('connectSource', () => {
  it('stores nothing for a wrong code', async () => {
    const { phone, tablet } = await createTablet('remarkable');

    const result = connectSource(phone.journal, 'remarkable', { step: 'pair', code: 'abcdefgh' });

    await expect(result).rejects.toMatchObject({ code: 'source_code_invalid' });
    expect(await tablet.readView(phone)).toMatchObject({ status: 'disconnected' });
  });

  it.each(TABLET_KINDS)('resumes the picks of a %s whose access was revoked', async (kind) => {
    const { phone, tablet } = await createSyncedTablet(kind);
    await tablet.addPage(OTHER_TEXT);
    await tablet.revokeCredentials();
    await phone.synchronize();
    expect(await tablet.readView(phone)).toMatchObject({ status: 'error' });

    await tablet.connect(phone);
    await phone.waitForJobs();

    expect(await tablet.readView(phone)).toMatchObject({ status: 'connected' });
    expect(await listTexts(phone)).toEqual([FIRST_TEXT, OTHER_TEXT]);
  });
});

describe('listNotebooks', () => {
  it('continues an unfinished listing after a restart', async () => {
    const { phone, tablet } = await createTablet('remarkable');
    for (let index = 0; index < 30; index += 1) {
      await tablet.addPage(FIRST_TEXT, undefined, `Notebook ${index}`);
    }
    await tablet.connect(phone);
    expect(await listNotebooks(phone.journal, 'remarkable')).toMatchObject({ hasMore: true });

    await phone.restart();
    const { notebooks, hasMore } = await listNotebooks(phone.journal, 'remarkable');

    expect({ notebookCount: notebooks.length, hasMore }).toEqual({
      notebookCount: 33,
      hasMore: false,
    });
  });

  it('reuses renewed credentials', async () => {
    const { phone, tablet } = await createTablet('remarkable');
    await tablet.connect(phone);
    await tablet.clouds.expireSession('remarkable');

    const firstResult = await listNotebooks(phone.journal, 'remarkable');
    const secondResult = await listNotebooks(phone.journal, 'remarkable');

    expect(firstResult.renewedCredentials).not.toBeNull();
    expect(secondResult.renewedCredentials).toBeNull();
  });
});

describe('disconnectSource', () => {
  it('removes the credentials from every phone and keeps the pages', async () => {
    const { phone, tablet } = await createSyncedTablet('remarkable');
    await tablet.clouds.expireSession('remarkable');
    const secondPhone = await createRestoredPhone(phone);

    await disconnectSource(phone.journal, 'remarkable');
    await phone.waitForJobs();
    await secondPhone.synchronize();

    expect(await tablet.readView(secondPhone)).toMatchObject({ status: 'disconnected' });
    expect((await readSyncState(secondPhone.journal, 'remarkable')).renewedConnection).toBeNull();
    expect(await listTexts(secondPhone)).toEqual([FIRST_TEXT]);
  });

  it('adds no page twice after connecting again', async () => {
    const { phone, tablet } = await createSyncedTablet('supernote');
    await disconnectSource(phone.journal, 'supernote');

    await tablet.connectAndSync(phone);

    expect(await listTexts(phone)).toEqual([FIRST_TEXT]);
  });
});

describe('a conflict on the source record', () => {
  it('keeps the changes of both phones', async () => {
    const { phone, tablet } = await createSyncedTablet('supernote');
    const secondPhone = await createRestoredPhone(phone);
    secondPhone.network.setIsOnline(false);
    await changeSelection(secondPhone.journal, 'supernote', { importFrom: '2026-06-01' });
    await changeSelection(phone.journal, 'supernote', { notebooks: [] });
    await phone.waitForJobs();

    secondPhone.network.setIsOnline(true);
    await secondPhone.waitForJobs();
    await phone.synchronize();

    expect(await tablet.readView(phone)).toMatchObject({ importFrom: '2026-06-01', notebooks: [] });
  });

  it('keeps a reconnection when another phone reports the earlier refusal', async () => {
    const { phone, tablet } = await createSyncedTablet('supernote');
    const secondPhone = await createRestoredPhone(phone);
    await tablet.revokeCredentials();
    interceptRequests(secondPhone, PULL_PATTERN, async (_request, forwardRequest) => {
      await tablet.connect(phone);
      await phone.waitForJobs();
      return forwardRequest();
    });

    await secondPhone.synchronize();
    await phone.synchronize();

    expect(await tablet.readView(secondPhone)).toMatchObject({ status: 'connected' });
    expect(await tablet.readView(phone)).toMatchObject({ status: 'connected' });
  });
});
