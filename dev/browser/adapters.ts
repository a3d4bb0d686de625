import type { Dependencies } from '@/services/dependencies';
import { fileStore } from './fileStore';
import { createKeyValueStore } from './keyValueStore';
import { localAuthentication } from './localAuthentication';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { temporaryFiles } from './temporaryFiles';

/** Replacements for the device modules that a browser lacks. */
export const browserAdapters: Partial<Dependencies> = {
  fileStore,
  localAuthentication,
  notifications,
  preferenceStore: createKeyValueStore('preference'),
  secretStore: createKeyValueStore('secret'),
  sharing,
  temporaryFiles,
};
