import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Skeleton } from '../ui/Skeleton';

/** Looks like the native splash screen. */
export function LaunchScreen(): ReactNode {
  return (
    <Skeleton style={styles.screen}>
      <Image source={require('@/assets/images/splash-icon.png')} aria-hidden style={styles.logo} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  logo: { width: 200, height: 200 },
});
