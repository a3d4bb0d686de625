import { format } from 'date-fns/format';
import { DraftBatch } from '@/services/imports/draftBatch';
import type { Journal } from '@/services/journal/types';
import { countPages } from '@/services/pages/pageRows';
import { getToday } from '@/services/settings/settings';
import type { DevApi } from '../devApi';

/** Invented text. The stand-in model reads a `[[word]]` with low confidence. */
const SAMPLE_TEXTS = [
  'Took the wrong tram and stayed on it. It ends at a garden centre, so I bought a [[fern]]. I told Priya I was late because of the tram, which is true the way most of my reasons are true. It was the best hour of the week and I have been apologising for it ever since.',
  'Rewrote the same message four times and sent the first version. He answered in a minute: sounds good. I had set the whole evening aside for worrying, so I made [[dumplings]] instead. Too many. I am tired, and a bit pleased with myself.',
  'The piano tuner came. He asked who plays and I said nobody really, with my music open on the stand. After he left I got through the slow part of the [[Schubert]] twice, with the window shut. Then once with it open.',
];

/** Draws a page and adds it to today as a photo, so it is uploaded, read and reflected. */
export async function addSamplePage(journal: Journal, devApi: DevApi): Promise<void> {
  const { clock, temporaryFiles } = journal.dependencies;
  const text = SAMPLE_TEXTS[(await countPages(journal)) % SAMPLE_TEXTS.length];
  // The time makes each image distinct, so a repeated text is not rejected as a duplicate.
  const heading = format(clock.getCurrentTime(), 'EEE d MMM, HH:mm:ss');
  const image = await devApi.drawSamplePage(`${heading}\n${text}`);
  const uri = await temporaryFiles.createFile('sample-page.jpg', image);

  const batch = new DraftBatch(journal);
  const fileRejections = await batch.addFiles([{ uri, name: null }]);
  const result = await batch.saveDrafts({ entryDate: getToday(journal), usesWrittenDates: false });
  const [rejection] = [...fileRejections, ...result.rejections];
  if (rejection) throw new Error(`The sample page was rejected with ${rejection.errorCode}`);
}
