import { readResponse } from '../api/client';
import type { JobDefinition } from '../jobs/jobDefinition';
import { pullJob } from './pull';
import { pushPageJob } from './pushPage';
import { pushRecordJob } from './pushRecord';
import { repairImagesJob } from './repairImages';
import { uploadPageJob } from './uploadPage';

const deletePageJob: JobDefinition = {
  type: 'deletePage',
  priority: 'sync',
  requirement: 'network',
  retriesIndefinitely: true,
  async run({ api }, { targetId: id }) {
    await readResponse(api.DELETE('/pages/{id}', { params: { path: { id } } }));
  },
};

export const syncJobs = [
  deletePageJob,
  pullJob,
  pushPageJob,
  pushRecordJob,
  repairImagesJob,
  uploadPageJob,
];
