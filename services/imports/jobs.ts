import type { JobDefinition } from '../jobs/jobDefinition';

export const importJobs: JobDefinition[] = [];
