import { describe, expect, it } from 'vitest';
import { escapeFileName, escapeMarkdown } from './escapeText';

describe('escapeMarkdown', () => {
  it('leaves ordinary prose unchanged', () => {
    const text = 'A half-day (50%), at 10.30: “fine!”\n\nIs it?';
    expect(escapeMarkdown(text)).toBe(text);
  });

  it.each([
    ['<script>', '\\<script\\>'],
    ['![a](b.png)', '!\\[a\\](b.png)'],
    ['# not a heading', '\\# not a heading'],
    ['```', '\\`\\`\\`'],
    ['\\*a* &amp;', '\\\\\\*a\\* \\&amp;'],
    ['1999. A year', '1999\\. A year'],
    ['title\r\n---', 'title  \n\\---'],
    ['    - indented', '&#32;   - indented'],
    ['a\nb\nc', 'a  \nb  \nc'],
  ])('writes %j as %j', (text, expected) => {
    expect(escapeMarkdown(text)).toBe(expected);
  });
});

describe('escapeFileName', () => {
  it.each([
    ['Tagebuch März (2)', 'Tagebuch März (2)'],
    ['../../notes', '_notes'],
    ['a:b\\c\n?', 'a_b_c_'],
    ['x'.repeat(300), 'x'.repeat(50)],
  ])('writes %j as %j', (name, expected) => {
    expect(escapeFileName(name)).toBe(expected);
  });
});
