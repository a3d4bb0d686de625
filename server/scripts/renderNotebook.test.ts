import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { encodeLayer, encodeNote } from '../dev/tablets/supernoteFiles.js';
import { drawSquare } from '../test/ink.js';

it('writes the pages with ink, and names the blank and the corrupt one', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'longhand-notebook-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const [inputPath, outputDirectory] = [join(directory, 'journal.note'), join(directory, 'pages')];
  const pageLayers = [
    [],
    [{ bitmap: Buffer.of(0, 0) }],
    [{ bitmap: encodeLayer(drawSquare(9, 9)) }],
  ];
  await writeFile(inputPath, encodeNote(pageLayers.map((layers) => ({ layers }))));

  const result = spawnSync('npm', ['run', 'render:notebook', '--', inputPath, outputDirectory], {
    encoding: 'utf8',
  });

  expect(await readdir(outputDirectory)).toEqual(['page-003-part-1.jpg']);
  expect(result).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('page-001: blank'),
    stderr: expect.stringContaining('page-002: file_unreadable'),
  });
});
