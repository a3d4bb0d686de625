import { Paths } from 'expo-file-system';
import { AppError } from '../errors';

/** A write can fail for lack of space while the system still reports this much. */
const RESERVED_DISK_BYTES = 50 * 1024 * 1024;

/** Returns `storage_full` for a write that failed on a full disk; the native error has no code. */
export function convertWriteError(error: unknown, byteCount: number): unknown {
  const isDiskFull = Paths.availableDiskSpace < byteCount + RESERVED_DISK_BYTES;
  return isDiskFull ? new AppError('storage_full', `No space for ${byteCount} bytes`) : error;
}

export function runDiskWrite(byteCount: number, write: () => void): void {
  try {
    write();
  } catch (error) {
    throw convertWriteError(error, byteCount);
  }
}
