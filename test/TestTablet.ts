import type { DevApi } from '@/dev/devApi';
import { FakeTablets, type CloudBehavior, type PageWrite } from '@/dev/sources/fakeTablets';
import { isReadable } from '@/services/crypto/envelope';
import { pages } from '@/services/database/schema';
import { PAGE_ORDER } from '@/services/pages/pageRows';
import { decryptTranscript } from '@/services/pages/transcript';
import { changeSelection, connectSource, listNotebooks } from '@/services/sources/sourceActions';
import type { TabletKind } from '@/services/sources/sourceRecord';
import { readSourceView } from '@/services/sources/sourceViews';
import type { TestPhone } from './TestPhone';

/** Noon of the date on which a `TestClock` starts. */
const START_TIME = new Date(2027, 0, 6, 12);

/** One fake tablet. Pages are written to the notebook "Diary", which starts absent. */
export class TestTablet {
  readonly clouds;

  private constructor(
    devApi: DevApi,
    readonly kind: TabletKind,
  ) {
    this.clouds = new FakeTablets(devApi);
  }

  /** Resets both fake clouds. */
  static async create(devApi: DevApi, kind: TabletKind) {
    const tablet = new TestTablet(devApi, kind);
    await tablet.clouds.resetAccounts(START_TIME);
    return tablet;
  }

  addPage(text: string, writtenAt = new Date(2027, 0, 4, 12), notebookName = 'Diary') {
    return this.clouds.writePage(this.kind, { notebookName, text, writtenAt });
  }

  editPage(mode: PageWrite['mode'], text = '', pageNumber = 1) {
    const pageWrite = { notebookName: 'Diary', pageNumber, mode, text, writtenAt: START_TIME };
    return this.clouds.writePage(this.kind, pageWrite);
  }

  setBehavior(behavior: CloudBehavior) {
    return this.clouds.setBehavior(this.kind, behavior);
  }

  revokeCredentials() {
    return this.clouds.revokeCredentials(this.kind);
  }

  async getDownloadCounts() {
    return (await this.clouds.getCounts(this.kind)).downloadCounts;
  }

  async connect({ journal }: TestPhone) {
    const { remarkable, supernote } = await this.clouds.getLogins();
    const result = await connectSource(
      journal,
      this.kind,
      this.kind === 'remarkable'
        ? { step: 'pair', ...remarkable }
        : { step: 'login', ...supernote },
    );
    if (result.status === 'connected') return;
    const { challenge } = result;
    await connectSource(journal, this.kind, { step: 'verify', challenge, code: supernote.code });
  }

  /** Queues a sync, and does not wait for it. */
  async pickNotebooks({ journal }: TestPhone, names = ['Diary']) {
    const { notebooks } = await listNotebooks(journal, this.kind);
    await changeSelection(journal, this.kind, {
      notebooks: names.map((name) => ({
        id: notebooks.find((item) => item.name === name)!.id,
        name,
      })),
    });
  }

  async connectAndSync(phone: TestPhone, names?: string[]) {
    await this.connect(phone);
    await this.pickNotebooks(phone, names);
    await phone.waitForJobs();
  }

  readView({ journal }: TestPhone) {
    return readSourceView(journal, this.kind);
  }
}

/** Returns every page row of `phone` in journal order, with its `text`. */
export async function listPages({ journal }: TestPhone) {
  const rows = await journal.database
    .select()
    .from(pages)
    .orderBy(...PAGE_ORDER);
  return rows.map((row) => {
    const transcript = decryptTranscript(journal.keys, row);
    return { ...row, text: isReadable(transcript) ? transcript.text : null };
  });
}

export async function listTexts(phone: TestPhone) {
  return (await listPages(phone)).map(({ text }) => text);
}
