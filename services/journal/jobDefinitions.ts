import { importJobs } from '../imports/jobs';
import type { JobDefinition } from '../jobs/jobDefinition';
import { recognizePageJob } from '../pages/recognizePage';
import { reflectionJobs } from '../reflections/jobs';
import { pushSettingsJob } from '../settings/settings';
import { sourceJobs } from '../sources/jobs';
import { syncJobs } from '../sync/jobs';

export const jobDefinitions: JobDefinition[] = [
  ...syncJobs,
  ...importJobs,
  ...sourceJobs,
  ...reflectionJobs,
  pushSettingsJob,
  recognizePageJob,
];
