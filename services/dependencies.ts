import type { RegionalFormat } from '@/locales/regionalFormat';
import type { ApiClient } from './api/client';
import type { Billing } from './billing/billing';
import type { SqliteDatabases } from './database/connection';
import type { Sharing } from './export/sharing';
import type { FilePicker } from './imports/filePicker';
import type { ImageManipulator } from './imports/imageManipulator';
import type { LocalAuthentication } from './lock/localAuthentication';
import type { Notifications } from './reminder/notifications';

/** `getItem` resolves with null only for an absent key, and rejects when it cannot tell. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** Permanent files, addressed as `<directory>/<name>`. Only ciphertext is written here. */
export interface FileStore {
  readFile(path: string): Promise<Uint8Array | null>;
  /** Atomic: after a crash the file is complete or absent. A full disk is `storage_full`. */
  writeFile(path: string, content: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
}

/** Plaintext files of the camera, the pickers, the manipulator and the export, addressed by URI. */
export interface TemporaryFiles {
  readFile(uri: string): Promise<Uint8Array>;
  getFileSize(uri: string): Promise<number>;
  /** Resolves with the URI of the new file. */
  createFile(name: string, content: Uint8Array): Promise<string>;
  createWriter(name: string): Promise<TemporaryFileWriter>;
  deleteFile(uri: string): Promise<void>;
  /** Deletes the files that an earlier launch left behind. */
  deleteStaleFiles(): Promise<void>;
}

export interface TemporaryFileWriter {
  writeChunk(chunk: Uint8Array): void;
  /** Resolves with the URI of the file. */
  close(): Promise<string>;
}

/** Native AES-256-GCM and SHA-256. Sealed data is nonce, ciphertext and tag. */
export interface ImageCipher {
  encrypt(key: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  decrypt(key: Uint8Array, sealedData: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  computeSha256(content: Uint8Array): Promise<Uint8Array>;
}

export interface Connectivity {
  checkIsOnline(): Promise<boolean>;
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clock {
  getCurrentTime(): Date;
}

export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  getRegionalFormat(): RegionalFormat;
  getTimezone(): string;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Dependencies {
  apiUrl: string;
  fetch(request: Request, options: { signal: AbortSignal }): Promise<Response>;
  createBilling(api: ApiClient): Billing;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  databases: SqliteDatabases;
  filePicker: FilePicker;
  fileStore: FileStore;
  imageCipher: ImageCipher;
  imageManipulator: ImageManipulator;
  localAuthentication: LocalAuthentication;
  locale: DeviceLocale;
  notifications: Notifications;
  /** Unencrypted, and removed by an uninstall. Holds no journal content. */
  preferenceStore: KeyValueStore;
  /** The keychain. */
  secretStore: KeyValueStore;
  sharing: Sharing;
  temporaryFiles: TemporaryFiles;
}
