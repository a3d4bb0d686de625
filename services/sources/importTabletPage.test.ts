import { describe, expect, it } from 'vitest';
import { MAX_PAGES_PER_ENTRY_DATE } from '@/constants/limits';
import { interceptRequests } from '@/test/interceptors';
import { insertPages } from '@/test/pages';
import { TODAY } from '@/test/phones';
import {
  ADDED_TEXT,
  createRestoredPhone,
  createSyncedTablet,
  createTablet,
  EXTENDED_TEXT,
  failUploads,
  FIRST_TEXT,
  OTHER_TEXT,
} from '@/test/tablets';
import { listPages, listTexts } from '@/test/TestTablet';
import { changeEntryDate, deletePage } from '../pages/pageActions';
import { listPendingPages } from '../pages/pageViews';
import { updateSettings } from '../settings/settings';
import { TABLET_KINDS } from './sourceRecord';

async function deleteFirstPage(phone) {
  await deletePage(phone.journal, (await listPages(phone))[0].id);
  await phone.waitForJobs();
}

describe.each(TABLET_KINDS)('a %s page', (kind) => {
  it('belongs to the previous date when written before dayStartHour', async () => {
    const { phone, tablet } = await createTablet(kind);
    await updateSettings(phone.journal, { dayStartHour: 3 });
    await tablet.addPage(OTHER_TEXT, new Date(2027, 0, 6, 2));

    await tablet.connectAndSync(phone);

    expect(await listPages(phone)).toMatchObject([
      { text: FIRST_TEXT, entryDate: '2027-01-04', sourceKind: kind },
      { text: OTHER_TEXT, entryDate: '2027-01-05', sourceKind: kind },
    ]);
  });

  it('is read again, with the same id and date, when its ink changes', async () => {
    const { phone, tablet } = await createSyncedTablet(kind);
    const [{ id }] = await listPages(phone);
    await tablet.editPage('append', ADDED_TEXT);

    await phone.synchronize();

    expect(await listPages(phone)).toMatchObject([
      { id, entryDate: '2027-01-04', text: EXTENDED_TEXT, isImageUnsent: false },
    ]);
  });

  it('becomes a new page on a restored phone when it was erased and reused', async () => {
    const { phone, tablet } = await createSyncedTablet(kind);
    await tablet.editPage('replace', OTHER_TEXT);

    const restoredPhone = await createRestoredPhone(phone);

    expect(await listPages(restoredPhone)).toMatchObject([
      { text: FIRST_TEXT, entryDate: '2027-01-04' },
      { text: OTHER_TEXT, entryDate: TODAY },
    ]);
  });

  it('stays deleted on every phone when its ink changes', async () => {
    const { phone, tablet } = await createSyncedTablet(kind);
    await deleteFirstPage(phone);
    await tablet.editPage('append', ADDED_TEXT);

    await phone.synchronize();
    const restoredPhone = await createRestoredPhone(phone);

    expect(await listPages(phone)).toEqual([]);
    expect(await listPages(restoredPhone)).toEqual([]);
  });

  it('is imported when it is reused after its deletion', async () => {
    const { phone, tablet } = await createSyncedTablet(kind);
    await deleteFirstPage(phone);
    await tablet.editPage('replace', OTHER_TEXT);

    await phone.synchronize();

    expect(await listTexts(phone)).toEqual([OTHER_TEXT]);
  });

  it('is added once when two phones sync at the same time', async () => {
    const { phone, tablet } = await createSyncedTablet(kind);
    const phones = [phone, await createRestoredPhone(phone)];
    await tablet.addPage(OTHER_TEXT, new Date(2027, 0, 5, 12));

    await Promise.all(phones.map((syncingPhone) => syncingPhone.synchronize()));
    for (const syncingPhone of phones) await syncingPhone.synchronize();

    for (const syncingPhone of phones) {
      expect(await listTexts(syncingPhone)).toEqual([FIRST_TEXT, OTHER_TEXT]);
      expect(await listPendingPages(syncingPhone.journal)).toEqual([]);
    }
  });
});

describe('a tablet page', () => {
  it('is dated today when its timestamp is in the future', async () => {
    const { phone, tablet } = await createTablet('remarkable');
    await tablet.addPage(OTHER_TEXT, new Date(2031, 4, 1));

    await tablet.connectAndSync(phone);

    expect((await listPages(phone)).at(-1)).toMatchObject({ text: OTHER_TEXT, entryDate: TODAY });
  });

  it('stays in the journal when its notebook leaves the cloud', async () => {
    const { phone, tablet } = await createSyncedTablet('remarkable');
    await tablet.clouds.resetAccounts();

    await phone.synchronize();

    expect(await listTexts(phone)).toEqual([FIRST_TEXT]);
    expect((await tablet.readView(phone)).failures).toMatchObject([{ code: 'notebook_missing' }]);
  });

  it('stays deleted when another phone retries its upload', async () => {
    const { phone, tablet } = await createTablet('remarkable');
    const resumeUploads = failUploads(phone);
    await tablet.connectAndSync(phone);
    await deleteFirstPage(await createRestoredPhone(phone));

    resumeUploads();
    await phone.advanceMinutes(2);
    await phone.synchronize();

    expect(await listPages(phone)).toEqual([]);
  });

  it('keeps both writings when it is reused before the first was uploaded', async () => {
    const { phone, tablet } = await createTablet('remarkable');
    const resumeUploads = failUploads(phone);
    await tablet.connectAndSync(phone);
    await tablet.editPage('replace', OTHER_TEXT);
    const secondPhone = await createRestoredPhone(phone);

    resumeUploads();
    await phone.advanceMinutes(2);
    await phone.synchronize();
    await secondPhone.synchronize();

    expect(await listTexts(phone)).toEqual([FIRST_TEXT, OTHER_TEXT]);
    expect(await listTexts(secondPhone)).toEqual([FIRST_TEXT, OTHER_TEXT]);
  });

  it('ends with the latest ink when a phone uploads an outdated change', async () => {
    const { phone, tablet } = await createSyncedTablet('supernote');
    await tablet.editPage('append', ADDED_TEXT);
    const resumeUploads = failUploads(phone);
    await phone.synchronize();
    await tablet.editPage('append', OTHER_TEXT);
    const secondPhone = await createRestoredPhone(phone);
    const [{ contentHash }] = await listPages(secondPhone);

    resumeUploads();
    await phone.advanceMinutes(2);
    await phone.synchronize();
    await secondPhone.synchronize();

    const expectedPages = [{ contentHash, text: `${EXTENDED_TEXT}\n\n${OTHER_TEXT}` }];
    expect(await listPages(phone)).toMatchObject(expectedPages);
    expect(await listPages(secondPhone)).toMatchObject(expectedPages);
  });

  it('is added beside a page whose stored image is lost', async () => {
    const { phone, tablet } = await createSyncedTablet('supernote');
    await tablet.editPage('append', ADDED_TEXT);
    phone.dependencies.fileStore.files.clear();
    interceptRequests(phone, /\/image$/, async () =>
      Response.json({ code: 'not_found' }, { status: 404 }),
    );

    await phone.synchronize();

    expect(await listTexts(phone)).toEqual([FIRST_TEXT, EXTENDED_TEXT]);
  });
});

describe('a tablet page over the daily limit', () => {
  async function createWaitingPage() {
    const { phone, tablet } = await createTablet('supernote');
    await insertPages(phone, Array(MAX_PAGES_PER_ENTRY_DATE).fill({ entryDate: '2027-01-04' }));
    await tablet.connectAndSync(phone);
    return { phone, tablet };
  }

  it('waits as a pending page', async () => {
    const { phone } = await createWaitingPage();

    expect(await listPendingPages(phone.journal)).toMatchObject([{ state: 'dateFull' }]);
  });

  it('is read with its latest ink once it has another date', async () => {
    const { phone, tablet } = await createWaitingPage();
    await tablet.editPage('append', ADDED_TEXT);
    await phone.synchronize();
    const [{ id }] = await listPendingPages(phone.journal);

    await changeEntryDate(phone.journal, id, TODAY);
    await phone.waitForJobs();

    expect((await listPages(phone)).at(-1)).toMatchObject({ id, text: EXTENDED_TEXT });
  });
});
