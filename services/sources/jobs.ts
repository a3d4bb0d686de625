import type { JobDefinition } from '../jobs/jobDefinition';
import { syncSourceJob } from './syncSource';

export const sourceJobs: JobDefinition[] = [syncSourceJob];
