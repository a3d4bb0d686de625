import type { TemporaryFiles } from '@/services/dependencies';
import type { Sharing } from '@/services/export/sharing';

export function createSharing(
  temporaryFiles: TemporaryFiles,
): Sharing & { archivesByName: Map<string, Uint8Array> } {
  const archivesByName = new Map<string, Uint8Array>();
  return {
    archivesByName,
    retentionMs: 0,
    async shareArchive(uri, fileName) {
      archivesByName.set(fileName, await temporaryFiles.readFile(uri));
    },
  };
}
