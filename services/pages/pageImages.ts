import { readResponse } from '../api/client';
import { decryptFile, encryptFile } from '../crypto/envelope';
import type { Journal } from '../journal/types';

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

export async function writePageImages(
  journal: Journal,
  page: ImageOwner,
  images: PageImages,
): Promise<void> {
  const { fileStore, imageCipher } = journal.dependencies;
  for (const variant of IMAGE_VARIANTS) {
    const name = { kind: variant, id: page.id };
    const envelope = await encryptFile(imageCipher, journal.keys, name, images[variant]);
    await fileStore.writeFile(getImagePath(journal, page, variant), envelope);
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
  const { fileStore, imageCipher } = journal.dependencies;
  const localEnvelope = await readEncryptedImage(journal, page, variant);
  const envelope = localEnvelope ?? (await downloadImage(journal, page.id, variant, signal));
  const jpeg = await decryptFile(
    imageCipher,
    journal.keys,
    { kind: variant, id: page.id },
    envelope,
  );
  if (!localEnvelope && cachesDownload) {
    await fileStore.writeFile(getImagePath(journal, page, variant), envelope);
  }
  return jpeg;
}

export async function deletePageImages(journal: Journal, page: ImageOwner): Promise<void> {
  for (const variant of IMAGE_VARIANTS) {
    await journal.dependencies.fileStore.deleteFile(getImagePath(journal, page, variant));
  }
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
