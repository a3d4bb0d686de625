import { availableParallelism } from 'node:os';
import { copyCanvasKit, runExpo } from './expo.mjs';

copyCanvasKit();
// On two cores, Metro would use only one by default.
const workerArguments = ['--max-workers', String(Math.min(availableParallelism(), 4))];
runExpo(['export', ...workerArguments, '--platform', 'web', '--output-dir', 'dist', 'dev']);
