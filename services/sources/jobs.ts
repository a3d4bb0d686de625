import type { JobDefinition } from '../jobs/jobDefinition';

export const sourceJobs: JobDefinition[] = [];
