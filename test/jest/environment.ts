import SkiaEnvironment from '@shopify/react-native-skia/jestEnv.js';
import { getSharedServer } from '../serverProcess';

/** Passes in what the Expo preset replaces with stubs, and the worker's server. */
export default class ScreenTestEnvironment extends SkiaEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.hostEnvironment = { fetch, getSharedServer };
  }
}
