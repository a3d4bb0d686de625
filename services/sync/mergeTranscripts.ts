import type { Transcript } from '../pages/transcript';

export function includesEdits(transcript: Transcript, other: Transcript): boolean {
  return other.editIds.every((editId) => transcript.editIds.includes(editId));
}

/**
 * Merges this phone's transcript with a different one from the server, losing no edit. The one that
 * descends from every edit of the other wins, so an edit always beats recognised text. Otherwise
 * both texts are kept for the user to pick.
 */
export function mergeTranscripts(local: Transcript, server: Transcript): Transcript {
  if (includesEdits(local, server)) return local;
  if (includesEdits(server, local)) return server;

  const editIds = [...new Set([...server.editIds, ...local.editIds])];
  // A page that was read again after an edit holds recognised text, whatever it descends from.
  if (!local.editedByUser) return { ...server, editIds };
  if (!server.editedByUser) return { ...local, editIds };

  const texts = new Set([...server.conflictingTexts, local.text, ...local.conflictingTexts]);
  texts.delete(server.text);
  return { ...server, editIds, conflictingTexts: [...texts] };
}
