import { z } from 'zod';
import { parseJson } from '../json.js';
import { NotebookError } from '../notebookError.js';
import { epochTimeSchema } from '../timestamps.js';

const metadataSchema = z.object({
  visibleName: z.string().catch(''),
  parent: z.string().catch(''),
  type: z.string().catch('DocumentType'),
  deleted: z.boolean().catch(false),
  lastModified: epochTimeSchema,
});

const pageSchema = z.object({
  id: z.string(),
  idx: z.object({ value: z.string() }).catch({ value: '' }),
  deleted: z.object({ value: z.unknown() }).nullish(),
  // The vendor's spelling.
  modifed: epochTimeSchema,
});

const contentSchema = z.object({
  orientation: z.string().catch('portrait'),
  pages: z.array(z.string()).nullish(),
  cPages: z.object({ pages: z.array(pageSchema) }).nullish(),
});

export type Metadata = z.output<typeof metadataSchema>;

interface Content {
  isLandscape: boolean;
  /** In notebook order, without deleted pages. */
  pages: { id: string; modifiedAt: string | null }[];
}

export function parseMetadata(text: string): Metadata {
  const metadata = parseJson(metadataSchema, text);
  if (!metadata) throw new NotebookError('The .metadata file is not a JSON object');
  return metadata;
}

export function parseContent(text: string): Content {
  const content = parseJson(contentSchema, text);
  if (!content) throw new NotebookError('The .content file has no valid page list');
  const pages = content.cPages
    ? content.cPages.pages
        .filter((page) => !page.deleted?.value)
        .sort((first, second) =>
          Buffer.from(first.idx.value).compare(Buffer.from(second.idx.value)),
        )
        .map((page) => ({ id: page.id, modifiedAt: page.modifed }))
    : (content.pages ?? []).map((id) => ({ id, modifiedAt: null }));
  return { isLandscape: content.orientation === 'landscape', pages };
}
