import { Paths } from 'expo-file-system';
import { AppError } from '../errors';

/** A write can fail for lack of space while the system still reports this much. */
const RESERVED_DISK_BYTES = 50 * 1024 * 1024;

/** Throws `storage_full` when `write` fails on a full disk, for which the native error has no code. */
export function runDiskWrite(byteCount: number, write: () => void): void {
  try {
    write();
  } catch (error) {
    if (Paths.availableDiskSpace >= byteCount + RESERVED_DISK_BYTES) throw error;
    throw new AppError('storage_full', `No space for ${byteCount} bytes`);
  }
}
