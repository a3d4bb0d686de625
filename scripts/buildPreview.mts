import { copyCanvasKit, runExpo } from './expo.mjs';

copyCanvasKit();
runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
