import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppLockContext } from '@/hooks/useAppLock';
import { useIsAccountAbsent } from '@/hooks/useIsAccountAbsent';
import { useDependencies } from '@/hooks/useSession';
import { AppLock } from '@/services/lock/appLock';
import { LaunchScreen } from '../shell/LaunchScreen';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so they keep their state. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const { reportError } = dependencies.crashReporter;
  const [appLock] = useState(() => new AppLock(dependencies));
  const status = useStore(appLock.status);
  const isAccountAbsent = useIsAccountAbsent();
  const isEnabled = status !== 'loading' && status !== 'disabled';
  const isHidden = status !== 'unlocked' && status !== 'disabled';

  useEffect(() => {
    appLock.start().catch(reportError);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'inactive') appLock.handleInactive();
      if (appState === 'background') {
        appLock.handleBackground({ canBeSystemDialog: Platform.OS === 'android' });
      }
      if (appState === 'active') appLock.handleForeground().catch(reportError);
    });
    return () => subscription.remove();
  }, [appLock, reportError]);

  useEffect(() => {
    if (isEnabled && isAccountAbsent) appLock.setIsEnabled(false).catch(reportError);
  }, [appLock, isAccountAbsent, isEnabled, reportError]);

  return (
    <AppLockContext value={appLock}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          {status === 'loading' && <LaunchScreen />}
          {status === 'locked' && (
            <LockScreen onUnlock={() => void appLock.requestUnlock().catch(reportError)} />
          )}
        </View>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
