import { BYTES_BODY_OPTIONS, readResponse } from '../api/client';
import type { ApiPage } from '../api/types';
import type { PageRow } from '../database/schema';
import type { Journal } from '../journal/types';

/** Uploads encrypted files. With a null `page.version`, the server replaces no other image. */
export async function sendImages(
  { api }: Journal,
  page: PageRow,
  image: Uint8Array,
  thumbnail: Uint8Array | null,
): Promise<ApiPage> {
  const { id, entryDate, contentHash, sourceKind, createdAt } = page;
  const baseVersion = page.version ?? undefined;
  const path = { id };
  const query = { entryDate, contentHash, sourceKind, createdAt, baseVersion };
  const serverPage = await readResponse(
    api.PUT('/pages/{id}', { ...BYTES_BODY_OPTIONS, params: { path, query }, body: image }),
  );
  if (thumbnail) {
    const options = { ...BYTES_BODY_OPTIONS, params: { path }, body: thumbnail };
    await readResponse(api.PUT('/pages/{id}/thumbnail', options));
  }
  return serverPage;
}
