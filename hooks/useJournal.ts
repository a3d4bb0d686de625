import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Access } from '@/services/billing/access';
import type { Journal } from '@/services/journal/types';
import type { Settings } from '@/services/settings/settings';

export const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  const journal = useContext(JournalContext);
  if (!journal) throw new Error('useJournal requires a session with the status "ready"');
  return journal;
}

export function useSettings(): Settings {
  return useStore(useJournal().settings);
}

export function useAccess(): Access {
  return useStore(useJournal().access);
}

export function useIsOnline(): boolean {
  return useStore(useJournal().jobRunner.state, ({ isOnline }) => isOnline);
}
