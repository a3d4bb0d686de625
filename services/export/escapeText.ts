const MAX_FILE_NAME_LENGTH = 50;

/** CommonMark's inline syntax, and that of common extensions: tables, math, highlights, comments. */
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>&#~|$]|=(?==)|%(?=%)/g;

/** Returns Markdown that renders as exactly `text`, with its line breaks and indentation. */
export function escapeMarkdown(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(escapeLine)
    .join('\n')
    .replace(/([^\n])\n(?=[^\n])/g, '$1  \n');
}

function escapeLine(line: string): string {
  return line
    .replace(INLINE_SYNTAX_PATTERN, '\\$&')
    .replace(/^[-+=:]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2')
    .replace(/^[ \t]/, (whitespace) => `&#${whitespace.charCodeAt(0)};`);
}

/** Returns one path segment, without a dot, that every common file system accepts. */
export function escapeFileName(name: string): string {
  const safeName = name.normalize('NFC').replace(/[^\p{L}\p{M}\p{N} (),_-]+/gu, '_');
  return [...safeName].slice(0, MAX_FILE_NAME_LENGTH).join('');
}
