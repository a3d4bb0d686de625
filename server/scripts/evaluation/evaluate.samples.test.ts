import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { startModelServer } from '../../dev/model/modelServer.js';
import { reencodeImage } from '../../test/reencodeImage.js';
import { runEvaluate } from '../../test/runEvaluate.js';
import { loadSamples } from './samples.js';

const directory = join(process.env.SAMPLES_DIRECTORY, 'handwriting');
const model = await startModelServer();
afterAll(() => model.stop());

const pages = [];
for (const { name, imagePath } of await loadSamples(directory)) {
  const image = await readFile(imagePath);
  const reply = JSON.parse(await readFile(imagePath.replace(/\.jpg$/, '.reply.json'), 'utf8'));
  await model.state.knownPages.addPage(image, reply);
  pages.push({ name, image, reply });
}

describe('the stand-in with model-labelled readings of real handwriting', () => {
  it.each(pages)('matches $name after a resize', async ({ image, reply }) => {
    expect(await model.state.knownPages.findReply(await reencodeImage(image, 0.61))).toEqual(reply);
  });

  it('is scored by the evaluate command', async () => {
    const { stdout } = await runEvaluate(model.url, [directory, '--languages', 'en,fr']);

    expect(stdout).toContain(`Pages: ${pages.length} (0 failed)`);
    expect(Number(/Character error rate: ([\d.]+)/.exec(stdout)[1])).toBeLessThan(5);
  });
});
