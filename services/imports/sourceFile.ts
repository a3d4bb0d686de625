import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '@/constants/limits';
import type { Dependencies } from '../dependencies';
import { AppError } from '../errors';
import { detectFileFormat, isImageComplete, type FileFormat } from './fileFormat';
import type { PickedFile } from './filePicker';

export interface SourceFile {
  format: FileFormat;
  content: Uint8Array;
  /** The SHA-256 of `content`, in hexadecimal. */
  fileHash: string;
}

/** Reads a picked file, and checks its format, size and completeness without decoding it. */
export async function readSourceFile(
  { imageCipher, temporaryFiles }: Dependencies,
  { uri, name }: PickedFile,
): Promise<SourceFile> {
  const byteCount = await temporaryFiles.getFileSize(uri);
  if (byteCount === 0) throw new AppError('file_empty', 'The file has 0 bytes');
  // A file over both limits is not read into memory, so only its name can select the message.
  if (byteCount > MAX_PDF_BYTES) {
    const errorCode = name?.toLowerCase().endsWith('.pdf') ? 'pdf_too_large' : 'image_too_large';
    throw new AppError(errorCode, `The limit is ${MAX_PDF_BYTES} bytes, received ${byteCount}`);
  }

  const content = await temporaryFiles.readFile(uri);
  const format = detectFileFormat(content);
  if (!format) throw new AppError('file_unsupported', 'The content is not JPEG, PNG, HEIC or PDF');
  if (format !== 'pdf' && byteCount > MAX_IMAGE_BYTES) {
    const message = `The limit is ${MAX_IMAGE_BYTES} bytes, received ${byteCount}`;
    throw new AppError('image_too_large', message);
  }
  if (format !== 'pdf' && !isImageComplete(content, format)) {
    throw new AppError('image_unreadable', `The ${format} file is truncated at byte ${byteCount}`);
  }
  return { format, content, fileHash: bytesToHex(await imageCipher.computeSha256(content)) };
}

export async function deleteSourceFiles(
  { temporaryFiles }: Dependencies,
  files: PickedFile[],
): Promise<void> {
  for (const { uri } of files) await temporaryFiles.deleteFile(uri);
}
