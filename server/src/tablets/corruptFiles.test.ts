import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { encodeVersion5Page, encodeVersion6Page } from '../../dev/tablets/remarkableFiles.js';
import { encodeLayer, encodeNote } from '../../dev/tablets/supernoteFiles.js';
import { createStroke, drawSquare } from '../../test/ink.js';
import { NotebookError } from './notebookError.js';
import { renderRemarkablePage } from './remarkable/renderPage.js';
import { parseNote } from './supernote/parseNote.js';
import { renderSupernotePage } from './supernote/renderPage.js';

const PARAMETERS = { seed: 7, numRuns: 120 };
const MAX_MEMORY_GROWTH_KIB = 768 * 1024;

const strokes = [createStroke(100, 100), createStroke(200, 300, { size: 60 })];
const layers = [{ bitmap: encodeLayer(drawSquare(100, 100)) }];
const renderRemarkableFile = (bytes) => renderRemarkablePage({ bytes, isLandscape: false });
const renderNoteFile = async (bytes) => renderSupernotePage(parseNote(bytes)[0].ink);

// The test timeout bounds the time, and this bounds the memory.
const initialPeakKib = process.resourceUsage().maxRSS;
afterAll(() => {
  expect(process.resourceUsage().maxRSS - initialPeakKib).toBeLessThan(MAX_MEMORY_GROWTH_KIB);
});

describe.each([
  ['.rm version 5', encodeVersion5Page(strokes), renderRemarkableFile, 0],
  // The format has no end marker, so a cut after the header or between blocks is a valid file.
  [
    '.rm version 6',
    encodeVersion6Page([{ strokes, anchorIndex: 2 }], 'a\nb'),
    renderRemarkableFile,
    5,
  ],
  ['.note', encodeNote([{ layers }]), renderNoteFile, 0],
])('a %s file', (_format, file, renderFile, validPrefixCount) => {
  /** Returns whether `bytes` was rendered, and fails on any error but a `NotebookError`. */
  async function tryRendering(bytes) {
    try {
      await renderFile(bytes);
      return true;
    } catch (error) {
      expect(error).toBeInstanceOf(NotebookError);
      return false;
    }
  }

  it('throws a NotebookError wherever it is cut', async () => {
    const prefixes = Array.from(file, (_byte, length) => file.subarray(0, length));

    const outcomes = await Promise.all(prefixes.map(tryRendering));

    expect(outcomes.filter(Boolean)).toHaveLength(validPrefixCount);
  });

  it('is rendered or throws a NotebookError when bytes are overwritten', async () => {
    const bytes = fc.oneof(
      fc.uint8Array({ minLength: 1, maxLength: 8 }),
      fc.constantFrom(
        Buffer.alloc(4),
        Buffer.alloc(4, 0xff),
        Buffer.of(0xff, 0xff, 0xff, 0x7f),
        Buffer.from('999'),
      ),
    );
    const edits = fc.array(fc.tuple(fc.noBias(fc.nat(file.length - 1)), bytes), {
      minLength: 1,
      maxLength: 3,
    });

    await fc.assert(
      fc.asyncProperty(edits, async (editList) => {
        const corruptFile = Buffer.from(file);
        for (const [offset, value] of editList) Buffer.from(value).copy(corruptFile, offset);
        await tryRendering(corruptFile);
      }),
      PARAMETERS,
    );
  });
});
