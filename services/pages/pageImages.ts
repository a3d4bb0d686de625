import { readResponse } from '../api/client';
import { decryptFile, encryptFile } from '../crypto/envelope';
import { computeKeyedHash, type JournalKeys } from '../crypto/keys';
import { AppError, getErrorCode } from '../errors';
import type { Journal } from '../journal/types';
import { recordImageUse, trimImageCache, writeImageFile } from './imageCache';
import { findPageRow } from './pageRows';

const IMAGE_VARIANTS = ['image', 'thumbnail'] as const;

export type ImageVariant = (typeof IMAGE_VARIANTS)[number];
/** JPEG bytes. */
export type PageImages = Record<ImageVariant, Uint8Array>;

export interface ImageOwner {
  id: string;
  contentHash: string;
}

/** The path contains the hash, so a replacement image never overwrites the current one. */
function getImagePath({ keys }: Journal, page: ImageOwner, variant: ImageVariant): string {
  return `${keys.userId}/${page.id}.${page.contentHash.slice(0, 16)}.${variant}`;
}

/**
 * Returns the `contentHash` of a page whose image is lost. The server holds an empty image for
 * such a page, which a phone that still has the real one replaces.
 */
export function getLostImageHash(keys: JournalKeys, pageId: string): string {
  return computeKeyedHash(keys, ['lostImage', pageId]);
}

/** Writes both files or neither. Must not be called inside a transaction. */
export async function writePageImages(
  journal: Journal,
  page: ImageOwner,
  images: PageImages,
): Promise<void> {
  const { imageCipher } = journal.dependencies;
  try {
    for (const variant of IMAGE_VARIANTS) {
      const name = { kind: variant, id: page.id };
      const envelope = await encryptFile(imageCipher, journal.keys, name, images[variant]);
      await writeEncryptedImage(journal, page, variant, envelope);
    }
  } catch (error) {
    await deleteUnusedPageImages(journal, page);
    throw error;
  }
}

export function readEncryptedImage(
  journal: Journal,
  page: ImageOwner,
  variant: ImageVariant,
): Promise<Uint8Array | null> {
  return journal.dependencies.fileStore.readFile(getImagePath(journal, page, variant));
}

/** Returns the decrypted JPEG, downloading it when the phone has no copy. */
export async function loadPageImage(
  journal: Journal,
  page: ImageOwner,
  variant: ImageVariant,
  { cachesDownload = true, signal }: { cachesDownload?: boolean; signal?: AbortSignal } = {},
): Promise<Uint8Array> {
  const localEnvelope = await readEncryptedImage(journal, page, variant);

  async function readImage(): Promise<{ envelope: Uint8Array; jpeg: Uint8Array }> {
    const envelope = localEnvelope ?? (await downloadImage(journal, page.id, variant, signal));
    const name = { kind: variant, id: page.id };
    const jpeg = await decryptFile(journal.dependencies.imageCipher, journal.keys, name, envelope);
    return { envelope, jpeg };
  }

  const { envelope, jpeg } = await readImage().catch((error: unknown) => {
    // On Android, an interrupted download resolves with a truncated body instead of rejecting.
    if (!localEnvelope && getErrorCode(error) === 'unreadable_record') return readImage();
    throw error;
  });
  if (jpeg.length === 0) throw new AppError('not_found', `The image of page ${page.id} is lost`);
  if (!cachesDownload) return jpeg;

  try {
    if (!localEnvelope) {
      await writeEncryptedImage(journal, page, variant, envelope);
      await trimImageCache(journal);
    } else if (variant === 'image') {
      await recordImageUse(journal, getImagePath(journal, page, variant));
    }
  } catch (error) {
    // The image can be shown without being cached.
    if (getErrorCode(error) !== 'storage_full') throw error;
  }
  return jpeg;
}

export async function deletePageImages(journal: Journal, page: ImageOwner): Promise<void> {
  for (const variant of IMAGE_VARIANTS) {
    await journal.dependencies.fileStore.deleteFile(getImagePath(journal, page, variant));
  }
}

/** Deletes the files of `page` unless a committed row refers to them. */
export async function deleteUnusedPageImages(journal: Journal, page: ImageOwner): Promise<void> {
  const isInUse = (await findPageRow(journal, page.id))?.contentHash === page.contentHash;
  if (!isInUse) await deletePageImages(journal, page);
}

function writeEncryptedImage(
  journal: Journal,
  page: ImageOwner,
  variant: ImageVariant,
  envelope: Uint8Array,
): Promise<void> {
  const path = getImagePath(journal, page, variant);
  const file = { path, variant, pageId: page.id, contentHash: page.contentHash };
  return writeImageFile(journal, file, envelope);
}

async function downloadImage(
  { api }: Journal,
  id: string,
  variant: ImageVariant,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const options = { params: { path: { id } }, parseAs: 'arrayBuffer', signal } as const;
  return new Uint8Array(await readResponse(api.GET(`/pages/{id}/${variant}`, options)));
}
