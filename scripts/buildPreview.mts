import { copyCanvasKit, runExpo } from './expo.mjs';

copyCanvasKit();
runExpo(['export', 'dev', '--platform', 'web', '--output-dir', 'dist']);
