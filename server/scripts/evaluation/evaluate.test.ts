import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { drawPage } from '../../dev/model/drawPage.js';
import { startModelServer } from '../../dev/model/modelServer.js';
import { runEvaluate } from '../../test/runEvaluate.js';
import { loadSamples } from './samples.js';

const model = await startModelServer();
const image = await drawPage('Met Ana at noon');
await model.state.knownPages.addPage(image, {
  text: 'Met [[Ann]] at noon',
  languages: ['en'],
  writtenDate: null,
});
afterAll(() => model.stop());

async function createDirectory(files) {
  const directory = await mkdtemp(join(tmpdir(), 'longhand-evaluate-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files))
    await writeFile(join(directory, name), content);
  return directory;
}

describe('the evaluate command', () => {
  it('prints the rates of a directory', async () => {
    const directory = await createDirectory({ 'PAGE.JPG': image, 'page.txt': 'Met Ana at noon' });

    const { exitCode, stdout } = await runEvaluate(model.url, [directory]);

    expect(exitCode).toBe(0);
    expect(stdout).toContain(
      'Character error rate: 8.3 % (1 of 12)\nWord error rate: 25.0 % (1 of 4)\nWrong words underlined: 100.0 % (1 of 1)',
    );
  });

  it('scores a failed page as entirely wrong', async () => {
    const directory = await createDirectory({ 'page.jpg': 'not an image', 'page.txt': 'Met Ana' });

    const { exitCode, stdout } = await runEvaluate(model.url, [directory]);

    expect(exitCode).toBe(1);
    expect(stdout).toContain('page.jpg: image_unreadable');
    expect(stdout).toContain('Word error rate: 100.0 %');
  });
});

describe('loadSamples', () => {
  it.each([
    ['contains no JPEG or PNG file', { '._page.jpg': '' }],
    ['page.png has no reference file page.txt', { 'page.png': '' }],
    [
      'page.txt is not encoded as UTF-8',
      { 'page.png': '', 'page.txt': Buffer.from('café', 'latin1') },
    ],
  ])('fails with %j', async (expectedMessage, files) => {
    await expect(loadSamples(await createDirectory(files))).rejects.toThrow(expectedMessage);
  });
});
