import { translate } from '@/locales';
import { formatDate } from '@/utils/formatDate';
import { UNREADABLE } from '../crypto/envelope';
import type { ExportedReport } from './exportedPeriods';
import {
  formatDocument,
  formatList,
  formatNote,
  formatSection,
  formatStatement,
} from './markdownBlocks';

export function formatReportMarkdown(report: ExportedReport): string {
  const { kind, id, themeCounts, themeShifts = [], moodCounts, prose } = report;
  const title =
    kind === 'weeklyReport'
      ? translate('account.archive.week', { date: formatDate(id, 'dayMonthYear') })
      : formatDate(id, 'monthYear');
  const themes = themeCounts.map(({ theme, count }) => `${theme}: ${formatDayCount(count)}`);
  const shifts = themeShifts.map(
    ({ theme, delta }) => `${theme}: ${delta > 0 ? '+' : '−'}${formatDayCount(Math.abs(delta))}`,
  );
  const moods = moodCounts.map(
    ({ moodLabel, count }) => `${translate(`mirror.moods.${moodLabel}`)}: ${formatDayCount(count)}`,
  );
  return formatDocument(title, [
    ...formatProse(prose),
    formatSection(translate('account.archive.themes'), [formatList(themes)]),
    formatSection(translate('account.archive.themeShifts'), [formatList(shifts)]),
    formatSection(translate('account.archive.moods'), [formatList(moods)]),
    formatSection(translate('account.archive.energy'), formatEnergy(report)),
  ]);
}

function formatDayCount(count: number): string {
  return translate('common.dayCount', { count });
}

function formatEnergy({ averageEnergy, energyTrend, energyByDay }: ExportedReport): string[] {
  const writtenDays = energyByDay.filter(({ energy }) => energy !== null);
  return [
    translate('account.archive.averageEnergy', { energy: averageEnergy.toFixed(1) }),
    energyTrend === undefined
      ? ''
      : translate('account.archive.energyTrend', { slope: energyTrend.toFixed(2) }),
    formatList(
      writtenDays.map(({ date, energy }) => `${formatDate(date, 'weekdayDay')}: ${energy}`),
    ),
  ];
}

function formatProse(prose: ExportedReport['prose']): string[] {
  if (prose === null) return [];
  if (prose === UNREADABLE)
    return [formatNote(translate('account.omissions.reflectionUnreadable'))];
  if ('patternNote' in prose) {
    return [
      formatSection(translate('account.archive.pattern'), [formatStatement(prose.patternNote)]),
    ];
  }
  return [
    formatSection(translate('account.archive.growth'), prose.growthNotes.map(formatStatement)),
    formatSection(
      translate('account.archive.perspectiveChecks'),
      prose.perspectiveChecks.map(formatStatement),
    ),
  ];
}
