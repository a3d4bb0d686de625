import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../dependencies';

const PROBE_TIMEOUT_MS = 10_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;

/**
 * Online means that our server answers. NetInfo only signals when to probe: its own probe cannot
 * be awaited, so it cannot tell whether a request failed because the phone is offline.
 */
export function createConnectivity(apiUrl: string): Connectivity {
  const isOnlineStore = createStore(() => true);
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let startedProbeCount = 0;
  let lastFinishedProbeNumber = 0;

  async function checkIsOnline(): Promise<boolean> {
    startedProbeCount += 1;
    const probeNumber = startedProbeCount;
    const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
    const isOnline = await fetch(`${apiUrl}/health`, { signal }).then(
      () => true,
      () => false,
    );
    // A probe on the previous network can time out after a later probe has succeeded.
    if (probeNumber < lastFinishedProbeNumber) return isOnlineStore.getState();
    lastFinishedProbeNumber = probeNumber;

    clearTimeout(probeTimer);
    if (!isOnline) probeTimer = setTimeout(checkIsOnline, OFFLINE_PROBE_INTERVAL_MS);
    isOnlineStore.setState(isOnline);
    return isOnline;
  }

  configure({ reachabilityShouldRun: () => false });
  addEventListener(() => void checkIsOnline());
  return {
    checkIsOnline,
    subscribe(listener) {
      listener(isOnlineStore.getState());
      return isOnlineStore.subscribe(listener);
    },
  };
}
