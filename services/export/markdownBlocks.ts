import type { Statement } from '../reflections/schemas';
import { escapeMarkdown } from './escapeText';

/** Skips empty blocks. */
function joinBlocks(blocks: string[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

export function formatDocument(title: string, blocks: string[]): string {
  return `${joinBlocks([`# ${title}`, ...blocks])}\n`;
}

/** Returns an empty block for a section without content. */
export function formatSection(title: string, blocks: string[], level = 2): string {
  const content = joinBlocks(blocks);
  return content && `${'#'.repeat(level)} ${title}\n\n${content}`;
}

export function formatList(items: string[]): string {
  return items.map((item) => `- ${escapeMarkdown(item.replace(/\s+/g, ' '))}`).join('\n');
}

export function formatNote(note: string): string {
  return `*${note}*`;
}

export function formatStatement(statement: Statement | null): string {
  if (!statement) return '';
  const quotes = statement.citations.map(({ quote }) => escapeMarkdown(quote).replace(/^/gm, '> '));
  return joinBlocks([escapeMarkdown(statement.text), ...quotes]);
}
