import { createContext, useContext } from 'react';
import type { AppLock } from '@/services/lock/appLock';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const appLock = useContext(AppLockContext);
  if (!appLock) throw new Error('useAppLock requires an AppLockGate ancestor');
  return appLock;
}
