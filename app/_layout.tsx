import { DarkTheme, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { AppLockGate } from '@/components/lock/AppLockGate';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { SessionGate } from '@/components/shell/SessionGate';
import { colors } from '@/constants/theme';
import { useAccessMonitor } from '@/hooks/useAccessMonitor';
import { useReminderScheduling } from '@/hooks/useReminder';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return <CrashScreen error={error} onRetry={() => void retry()} />;
}

export default function RootLayout(): ReactNode {
  useAccessMonitor();
  useReminderScheduling();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <AppLockGate>
        <SessionGate />
      </AppLockGate>
    </ThemeProvider>
  );
}
