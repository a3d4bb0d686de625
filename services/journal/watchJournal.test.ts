import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { watchJournal } from './watchJournal';

function startWatching() {
  const commitCount = createStore(() => 0);
  const readAgain = vi.fn(async () => undefined);
  const unsubscribe = watchJournal(
    { commitCount, jobRunner: { state: createStore(() => ({})) } },
    readAgain,
  );
  return { readAgain, unsubscribe, recordCommit: () => commitCount.setState((count) => count + 1) };
}

describe('watchJournal', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('reads at once after a commit', () => {
    const { readAgain, recordCommit } = startWatching();

    recordCommit();

    expect(readAgain).toHaveBeenCalledOnce();
  });

  it('reads once more for all commits during a read', async () => {
    const { readAgain, recordCommit } = startWatching();

    for (let index = 0; index < 10; index += 1) recordCommit();
    await vi.runAllTimersAsync();

    expect(readAgain).toHaveBeenCalledTimes(2);
  });

  it('does not read after unsubscribing', async () => {
    const { readAgain, recordCommit, unsubscribe } = startWatching();
    recordCommit();
    recordCommit();

    unsubscribe();
    await vi.runAllTimersAsync();

    expect(readAgain).toHaveBeenCalledOnce();
  });
});
