import { translate } from '@/locales';
import { formatDate } from '@/utils/formatDate';
import { UNREADABLE } from '../crypto/envelope';
import { escapeMarkdown } from './escapeText';
import type { ExportedPage } from './exportedPages';
import type { ExportedDay } from './exportedPeriods';
import {
  formatDocument,
  formatList,
  formatNote,
  formatSection,
  formatStatement,
} from './markdownBlocks';

export function formatDayMarkdown({ date, pages, mirror }: ExportedDay): string {
  const title = date
    ? formatDate(date, 'weekdayDayMonthYear')
    : translate('account.archive.undated');
  return formatDocument(title, [
    ...pages.map(formatPage),
    formatSection(translate('account.archive.mirror'), formatMirror(mirror)),
  ]);
}

function formatPage({ imagePath, transcript }: ExportedPage, index: number): string {
  const title = translate('common.pageNumber', { number: index + 1 });
  const image = imagePath
    ? `![${title}](${imagePath.split('/').at(-1)})`
    : formatNote(translate('account.archive.imageOmitted'));
  return formatSection(title, [...formatTranscript(transcript), image]);
}

function formatTranscript(transcript: ExportedPage['transcript']): string[] {
  if (transcript === null) return [formatNote(translate('account.archive.notRead'))];
  if (transcript === UNREADABLE)
    return [formatNote(translate('account.omissions.transcriptUnreadable'))];
  return [
    escapeMarkdown(transcript.text) || formatNote(translate('account.archive.noHandwriting')),
    ...transcript.conflictingTexts.flatMap((text) => [
      formatNote(translate('account.archive.conflictingText')),
      escapeMarkdown(text),
    ]),
  ];
}

function formatMirror(mirror: ExportedDay['mirror']): string[] {
  if (mirror === null) return [];
  if (mirror === UNREADABLE)
    return [formatNote(translate('account.omissions.reflectionUnreadable'))];
  const mood = translate(`mirror.moods.${mirror.moodLabel}`);
  return [
    formatList([
      translate('account.archive.dayMood', { mood, score: mirror.moodScore }),
      translate('account.archive.dayEnergy', { energy: mirror.energy }),
    ]),
    formatSection(
      translate('account.archive.themes'),
      [formatList(mirror.themes.map(({ text }) => text))],
      3,
    ),
    formatSection(
      translate('account.archive.reflection'),
      mirror.reflection.map(formatStatement),
      3,
    ),
    formatSection(translate('account.archive.question'), [formatStatement(mirror.question)], 3),
  ];
}
