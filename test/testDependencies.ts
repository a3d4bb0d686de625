import { DEFAULT_REGIONAL_FORMAT } from '@/locales/regionalFormat';
import { createServerBilling } from '@/services/billing/serverBilling';
import type { Dependencies } from '@/services/dependencies';
import { TestClock } from './adapters/clock';
import { createDatabases } from './adapters/databases';
import { createFilePicker } from './adapters/filePicker';
import { imageCipher } from './adapters/imageCipher';
import { createImageManipulator } from './adapters/imageManipulator';
import { createLocalAuthentication } from './adapters/localAuthentication';
import type { TestNetwork } from './adapters/network';
import { createNotifications } from './adapters/notifications';
import { createSharing } from './adapters/sharing';
import { createFileStore, createKeyValueStore, createTemporaryFiles } from './adapters/stores';

export function createTestDependencies(apiUrl: string, network: TestNetwork) {
  const temporaryFiles = createTemporaryFiles();
  const reportedErrors: unknown[] = [];
  return {
    apiUrl,
    fetch: network.fetch,
    createBilling: createServerBilling,
    clock: new TestClock(),
    connectivity: network.connectivity,
    crashReporter: Object.assign(
      { reportError: (error: unknown) => void reportedErrors.push(error) },
      { reportedErrors },
    ),
    databases: createDatabases(),
    filePicker: createFilePicker(),
    fileStore: createFileStore(),
    imageCipher,
    imageManipulator: createImageManipulator(temporaryFiles),
    localAuthentication: createLocalAuthentication(),
    locale: {
      getLanguageCodes: () => ['en'],
      getRegionalFormat: () => DEFAULT_REGIONAL_FORMAT,
      getTimezone: (): string => 'UTC',
    },
    notifications: createNotifications(),
    preferenceStore: createKeyValueStore(),
    secretStore: createKeyValueStore(),
    sharing: createSharing(temporaryFiles),
    temporaryFiles,
  } satisfies Dependencies;
}
