import { readResponse } from '../api/client';
import type { ApiSchemas } from '../api/types';
import type { JobDefinition } from '../jobs/jobDefinition';
import type { Journal } from '../journal/types';
import { parseRecordKey } from '../records/records';
import { getReflectionLanguage } from '../settings/settings';
import {
  computeAverageEnergy,
  computeEnergyTrend,
  computeThemeShifts,
  countThemes,
} from './figures';
import { needsGeneration, readReportInput } from './periodInput';
import { getPeriodRange, type Period } from './periods';
import { listPreviousMonthMirrors, readReflection } from './reflectionRecords';
import { saveReflection } from './saveReflection';
import type { DailyMirror, ReportKind } from './schemas';

const MAX_THEME_FIGURE_COUNT = 20;

/** Generates the prose of a week or a month. */
export const reflectReportJob: JobDefinition = {
  type: 'reflectReport',
  priority: 'processing',
  requirement: 'entitlement',
  retriesIndefinitely: false,
  waitsForAll: ['pull', 'deletePage', 'pushPage', 'pushRecord'],
  waitsForSameDates: [
    'renderPdf',
    'syncSource',
    'uploadPage',
    'recognizePage',
    'checkPeriod',
    'reflectDay',
  ],

  async run(journal, job) {
    const period = parseRecordKey<ReportKind>(job.targetId);
    const input = await readReportInput(journal, getPeriodRange(period));
    if (!needsGeneration(period, input, await readReflection(journal, period))) return;

    const { kind, id } = period;
    if (kind === 'weeklyReport') {
      const content = await requestWeekReflection(journal, input.mirrors);
      await saveReflection(journal, { kind, id }, input.inputHash, content);
    } else {
      const content = await requestMonthReflection(journal, period, input.mirrors);
      await saveReflection(journal, { kind, id }, input.inputHash, content);
    }
  },
};

function requestWeekReflection(
  journal: Journal,
  mirrors: DailyMirror[],
): Promise<ApiSchemas['WeekReflection']> {
  const body = {
    language: getReflectionLanguage(journal),
    mirrors: mirrors.map(summarizeMirror),
    figures: {
      themeCounts: countThemes(mirrors).slice(0, MAX_THEME_FIGURE_COUNT),
      averageEnergy: computeAverageEnergy(mirrors),
    },
  };
  return readResponse(journal.api.POST('/reflect/week', { body }));
}

async function requestMonthReflection(
  journal: Journal,
  period: Period,
  mirrors: DailyMirror[],
): Promise<ApiSchemas['MonthReflection']> {
  const previousMirrors = await listPreviousMonthMirrors(journal, period.id);
  const body = {
    language: getReflectionLanguage(journal),
    mirrors: mirrors.map(summarizeMirror),
    figures: {
      themeCounts: countThemes(mirrors).slice(0, MAX_THEME_FIGURE_COUNT),
      energyTrend: computeEnergyTrend(mirrors),
      themeShifts: computeThemeShifts(mirrors, previousMirrors).slice(0, MAX_THEME_FIGURE_COUNT),
    },
  };
  return readResponse(journal.api.POST('/reflect/month', { body }));
}

function summarizeMirror(mirror: DailyMirror): ApiSchemas['MirrorSummary'] {
  const { date, moodLabel, moodScore, energy, themes, reflection } = mirror;
  return { date, moodLabel, moodScore, energy, themes, reflection };
}
