import { translate } from '@/locales';
import { formatIsoDate, getMonth, getWeekStart, type IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { getMonthPeriod, getWeekPeriod } from '../reflections/periods';
import { formatDayMarkdown } from './dayMarkdown';
import { getDayMarkdownPath, type PagesByDate } from './exportedPages';
import {
  getReportMarkdownPath,
  listMirrorDates,
  readExportedDay,
  readExportedReport,
} from './exportedPeriods';
import { formatDocument, formatList, formatSection } from './markdownBlocks';
import { formatReportMarkdown } from './reportMarkdown';
import type { ExportContext, Omission } from './types';

const JSON_FORMAT_VERSION = 1;

interface ExportSummary {
  exportedAt: Date;
  hasPendingPull: boolean;
}

type ItemWriter = (item: object) => void;

/** Stages the Markdown files and journal.json in one pass, holding one day or report at a time. */
export async function stageTexts(
  context: ExportContext,
  pagesByDate: PagesByDate,
  summary: ExportSummary,
): Promise<void> {
  const { journal, stagingArea, omissions } = context;
  const dates = [...new Set([...pagesByDate.keys(), ...(await listMirrorDates(journal))])].sort();
  const metadata = { formatVersion: JSON_FORMAT_VERSION, ...summary };

  await stagingArea.stageStream('journal.json', async (writeChunk) => {
    async function writeArray(
      name: string,
      writeItems: (writeItem: ItemWriter) => Promise<void>,
    ): Promise<void> {
      let separator = '\n';
      writeChunk(`"${name}": [`);
      await writeItems((item) => {
        writeChunk(separator + JSON.stringify(item));
        separator = ',\n';
      });
      writeChunk('\n],\n');
    }

    writeChunk(`{\n"export": ${JSON.stringify(metadata)},\n`);
    writeChunk(`"settings": ${JSON.stringify(journal.settings.getState())},\n`);
    await writeArray('days', (writeItem) => stageDays(context, dates, pagesByDate, writeItem));
    await writeArray('reports', (writeItem) =>
      stageReports(
        context,
        dates.filter((date) => date !== null),
        writeItem,
      ),
    );
    writeChunk(`"omissions": ${JSON.stringify(omissions)}\n}\n`);
  });
  await stagingArea.stageFile('README.md', formatReadme(summary, omissions));
}

async function stageDays(
  context: ExportContext,
  dates: (IsoDate | null)[],
  pagesByDate: PagesByDate,
  writeItem: ItemWriter,
): Promise<void> {
  for (const [index, date] of dates.entries()) {
    context.reportProgress({ phase: 'days', completedCount: index, totalCount: dates.length });
    const day = await readExportedDay(context, date, pagesByDate.get(date) ?? []);
    await context.stagingArea.stageFile(getDayMarkdownPath(date), formatDayMarkdown(day));
    writeItem(day);
  }
}

async function stageReports(
  context: ExportContext,
  dates: IsoDate[],
  writeItem: ItemWriter,
): Promise<void> {
  const periods = [
    ...[...new Set(dates.map(getWeekStart))].map(getWeekPeriod),
    ...[...new Set(dates.map(getMonth))].map(getMonthPeriod),
  ];
  for (const [index, period] of periods.entries()) {
    context.reportProgress({ phase: 'reports', completedCount: index, totalCount: periods.length });
    const report = await readExportedReport(context, period);
    if (!report) continue;
    await context.stagingArea.stageFile(
      getReportMarkdownPath(period),
      formatReportMarkdown(report),
    );
    writeItem(report);
  }
}

function formatReadme(
  { exportedAt, hasPendingPull }: ExportSummary,
  omissions: Omission[],
): string {
  const date = formatDate(formatIsoDate(exportedAt), 'dayMonthYear');
  return formatDocument(translate('account.archive.readmeTitle'), [
    translate('account.archive.readme', { date }),
    formatSection(translate('account.archive.omissions'), [
      hasPendingPull ? translate('account.export.pendingPull') : '',
      formatList(
        omissions.map(({ path, reason }) => `${path}: ${translate(`account.omissions.${reason}`)}`),
      ),
    ]),
  ]);
}
