import type { Dependencies } from '../dependencies';
import { createConnectivity } from './connectivity';
import { databases } from './databases';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { imageCipher } from './imageCipher';
import { imageManipulator } from './imageManipulator';
import { localAuthentication } from './localAuthentication';
import { locale } from './locale';
import { notifications } from './notifications';
import { preferenceStore } from './preferenceStore';
import { secretStore } from './secretStore';
import { sharing } from './sharing';
import { temporaryFiles } from './temporaryFiles';

/** Returns the adapters of the phone's own modules. Each entry adds billing and crash reporting. */
export function createDeviceDependencies(
  apiUrl: string,
): Omit<Dependencies, 'createBilling' | 'crashReporter'> {
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    clock: { getCurrentTime: () => new Date() },
    connectivity: createConnectivity(apiUrl),
    databases,
    filePicker,
    fileStore,
    imageCipher,
    imageManipulator,
    localAuthentication,
    locale,
    notifications,
    preferenceStore,
    secretStore,
    sharing,
    temporaryFiles,
  };
}
