import {
  allowScreenCaptureAsync,
  isAvailableAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useDependencies } from '@/hooks/useSession';

/**
 * Keeps `children` out of screenshots, recordings and the app switcher. Preventing capture covers
 * Android's switcher; iOS takes its snapshot after the app becomes inactive.
 */
export function SecretView({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useDependencies();
  const captureKey = useId();
  const [isHidden, setIsHidden] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsHidden(appState !== 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const updateCapture = (update: (key: string) => Promise<void>): void => {
      isAvailableAsync()
        .then((isAvailable) => (isAvailable ? update(captureKey) : undefined))
        .catch(crashReporter.reportError);
    };
    updateCapture(preventScreenCaptureAsync);
    return () => updateCapture(allowScreenCaptureAsync);
  }, [captureKey, crashReporter]);

  // `collapsable` keeps the native view, so a change of opacity does not reparent a focused input.
  return (
    <View collapsable={false} style={isHidden && styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
