import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { translate } from '@/locales';
import type { ConnectedSource, SourceView } from '@/services/sources/sourceViews';

const REFRESH_INTERVAL_MS = 15_000;
const CLOUD_ERROR_CODES = [
  'source_protocol_changed',
  'source_rate_limited',
  'source_unavailable',
] as const;

interface StatusText {
  summary: string;
  isProblem: boolean;
}

/** Returns a few words on the state of a tablet, and on its last sync if there was one. */
export function useStatusText(source: SourceView): StatusText & { lastSyncText: string | null } {
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  if (source.status === 'disconnected' || source.status === 'unreadable') {
    const summary = translate(`sources.status.${source.status}`);
    return { summary, isProblem: source.status === 'unreadable', lastSyncText: null };
  }
  const time = source.lastSync && formatRelativeTime(source.lastSync.finishedAt, currentTime);
  const lastSyncText = time && translate('sources.status.lastSynced', { time });
  const idleText = translate(`sources.status.${time ? 'synced' : 'neverSynced'}`, { time });
  const problem = describeProblem(source);
  const summary = problem ?? describeActivity(source) ?? idleText;
  return { summary, isProblem: problem !== null, lastSyncText };
}

function describeProblem(source: ConnectedSource): string | null {
  if (source.status === 'error') return translate('errors.source_unauthorized');
  if (source.errorCode) {
    const cloudErrorCode = CLOUD_ERROR_CODES.find((code) => code === source.errorCode);
    return translate(`sources.status.${cloudErrorCode ?? 'failed'}`);
  }
  const hasFailures = source.failures.length > 0 && !source.isSyncing;
  return hasFailures ? translate('sources.status.partlySynced') : null;
}

function describeActivity({ notebooks, isSyncing, progress }: ConnectedSource): string | null {
  if (notebooks.length === 0) return translate('sources.status.noNotebooks');
  if (!isSyncing) return null;
  return progress
    ? translate('sources.status.syncingProgress', progress)
    : translate('sources.status.syncing');
}

function formatRelativeTime(finishedAt: string, currentTime: Date): string {
  if (differenceInMinutes(currentTime, finishedAt) < 1) {
    return translate('sources.status.justNow');
  }
  const distance = formatDistanceStrict(finishedAt, currentTime, { roundingMethod: 'floor' });
  return translate('sources.status.timeAgo', { distance });
}
