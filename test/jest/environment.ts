import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { TestEnvironment } from 'jest-environment-node';
import { getSharedServer } from '../serverProcess';

const sharedCanvasKit = initializeCanvasKit();

/** Passes in what the Expo preset replaces with stubs, Skia's CanvasKit, and the worker's server. */
export default class ScreenTestEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await sharedCanvasKit;
    this.global.hostEnvironment = { fetch, getSharedServer };
  }
}
