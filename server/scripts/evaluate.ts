import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../src/commands/runCommand.js';
import { modelConfigSchema, parseConfig } from '../src/config.js';
import { languageListSchema } from '../src/http/schemas.js';
import { createModelClient } from '../src/model/modelClient.js';
import { evaluateSample, type SampleResult } from './evaluation/evaluateSample.js';
import { formatResult, formatSummary } from './evaluation/report.js';
import { loadSamples } from './evaluation/samples.js';

const USAGE = 'Usage: npm run evaluate -- <directory> [--languages en,de]';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { languages: { type: 'string', default: 'en' } },
    allowPositionals: true,
  });
  const [directory] = positionals;
  const languages = languageListSchema.safeParse(values.languages.split(',')).data;
  if (!directory || positionals.length > 1 || !languages) throw new Error(USAGE);

  const modelClient = createModelClient(parseConfig(modelConfigSchema, process.env));
  // npm runs a script in the package's directory, and stores the caller's in INIT_CWD.
  const samples = await loadSamples(resolve(process.env.INIT_CWD ?? '', directory));
  const results: SampleResult[] = [];
  for (const sample of samples) {
    const result = await evaluateSample(modelClient, sample, languages);
    console.log(formatResult(sample.name, result));
    results.push(result);
  }
  console.log(`\n${formatSummary(results)}`);
  if (results.some(({ error }) => error)) process.exitCode = 1;
});
