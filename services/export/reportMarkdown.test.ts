import { expect, it } from 'vitest';
import { fillSampleJournal } from '@/dev/sampleJournal/fillSampleJournal';
import { createPhone } from '@/test/phones';
import { readZipFiles } from '@/test/readZip';
import { exportJournal } from './exportJournal';

it('exports the reports with their prose and figures', async () => {
  const phone = await createPhone();
  phone.network.setIsOnline(false);
  await fillSampleJournal(phone.journal, { drawSamplePage: async () => Uint8Array.of(1) });

  const { archives } = await exportJournal(phone.journal, { signal: new AbortController().signal });

  const files = await readZipFiles(
    await phone.dependencies.temporaryFiles.readFile(archives[0].uri),
  );
  const readLines = (path) => files.get(path).toString().split('\n');
  expect(readLines('weeks/2027-01-04.md')).toEqual(
    expect.arrayContaining([
      '# Week of 4 January 2027',
      '> Shut the lid.',
      '- Swimming: 2 days',
      '- Joyful: 1 day',
      'Average: 4.0 of 5',
      '- Tuesday 5: 3',
    ]),
  );
  expect(readLines('months/2027-01.md')).toEqual(
    expect.arrayContaining([
      '## Growth',
      '> Slowest thing in the building.',
      'Trend: 0.34 points a day',
      '- Jens: −1 day',
    ]),
  );
});
