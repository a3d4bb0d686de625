import { z } from 'zod';
import type { LibraryEntry, NotebookReference } from '../cloudAdapter.js';
import { createProtocolError, hasErrorCode } from '../cloudRequest.js';
import { epochTimeSchema } from '../timestamps.js';
import type { SupernoteClient } from './client.js';

export const ROOT_DIRECTORY_ID = '0';
const LIST_PATH = '/file/list/query';
const PAGE_SIZE = 100;
const MAX_PAGE_NUMBER = 100;

const fileSchema = z.object({
  id: z.union([z.string(), z.int()]).transform(String),
  fileName: z.string(),
  isFolder: z.string(),
  md5: z.string().nullish(),
  updateTime: epochTimeSchema,
});

const fileListSchema = z.object({
  total: z.coerce.number(),
  // One malformed entry must not hide the others.
  userFileVOList: z.array(fileSchema.nullable().catch(null)).nullish(),
});

export type DirectoryEntry = LibraryEntry & { parentId: string };

/** Returns the subdirectories and `.note` files of one directory. */
export async function readDirectory(
  client: SupernoteClient,
  directoryId: string,
): Promise<DirectoryEntry[]> {
  const files = [];
  for (let pageNo = 1; pageNo <= MAX_PAGE_NUMBER; pageNo += 1) {
    const query = { directoryId, pageNo, pageSize: PAGE_SIZE, order: 'time', sequence: 'desc' };
    const { total, userFileVOList } = await client.callApi(LIST_PATH, query, fileListSchema);
    if (total > 0 && !userFileVOList) throw createProtocolError(LIST_PATH);
    files.push(...(userFileVOList ?? []));
    if (files.length >= total || !userFileVOList?.length) break;
  }
  return files
    .filter((file) => file !== null)
    .filter((file) => file.isFolder === 'Y' || /\.note$/i.test(file.fileName))
    .map((file) => ({
      id: file.id,
      parentId: directoryId,
      version: file.md5 || (file.updateTime ?? ''),
      name: file.fileName.replace(/\.note$/i, ''),
      type: file.isFolder === 'Y' ? 'directory' : 'notebook',
      modifiedAt: file.updateTime,
    }));
}

/**
 * Returns the file of each reference, by the reference's id. The cloud has no lookup by id, so this
 * reads the last known directories first, and walks the tree only while a notebook is missing.
 */
export async function findNoteFiles(
  client: SupernoteClient,
  references: NotebookReference[],
): Promise<Map<string, DirectoryEntry>> {
  const knownDirectoryIds = references.flatMap(({ location }) => location?.directoryId ?? []);
  const directoryIds = new Set([...knownDirectoryIds, ROOT_DIRECTORY_ID]);
  const filesById = new Map<string, DirectoryEntry>();
  // The iteration also visits the ids that it adds.
  for (const directoryId of directoryIds) {
    if (references.every(({ id }) => filesById.has(id))) break;
    for (const entry of await readExistingDirectory(client, directoryId)) {
      if (entry.type === 'directory') directoryIds.add(entry.id);
      else filesById.set(entry.id, entry);
    }
  }

  // An upload can replace a file under a new id, which leaves its directory and name to match.
  const unpickedFiles = [...filesById.values()].filter(
    (file) => !references.some(({ id }) => id === file.id),
  );
  return new Map(
    references.flatMap(({ id, location }) => {
      const file =
        filesById.get(id) ??
        unpickedFiles.find(
          ({ parentId, name }) => parentId === location?.directoryId && name === location.name,
        );
      return file ? [[id, file]] : [];
    }),
  );
}

/** Treats a subdirectory that the cloud refuses to list as deleted. */
async function readExistingDirectory(
  client: SupernoteClient,
  directoryId: string,
): Promise<DirectoryEntry[]> {
  try {
    return await readDirectory(client, directoryId);
  } catch (error) {
    if (directoryId !== ROOT_DIRECTORY_ID && hasErrorCode(error, 'source_protocol_changed'))
      return [];
    throw error;
  }
}
