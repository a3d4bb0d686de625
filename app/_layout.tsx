import { DarkTheme, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { SessionGate } from '@/components/shell/SessionGate';
import { colors } from '@/constants/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return <CrashScreen error={error} onRetry={() => void retry()} />;
}

export default function RootLayout(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <SessionGate />
    </ThemeProvider>
  );
}
