import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { sizes } from '@/constants/theme';
import { translate } from '@/locales';
import { FadeInView } from '../ui/FadeInView';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const LOGO_SIZE = 200;
const SLOW_LAUNCH_DELAY_MS = 2500;

/** Looks like the native splash screen, and replaces it when the keychain or the server is slow. */
export function LaunchScreen(): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSlow(true);
      hideSplashScreen();
    }, SLOW_LAUNCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.screen}>
      <Skeleton>
        <Image
          source={require('@/assets/images/splash-icon.png')}
          aria-hidden
          style={styles.logo}
        />
      </Skeleton>
      {isSlow && (
        <FadeInView role="status" aria-live="polite" style={styles.message}>
          <Text color="textSecondary" isCentered>
            {translate('auth.slowLaunch')}
          </Text>
        </FadeInView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  message: {
    position: 'absolute',
    top: '50%',
    marginTop: LOGO_SIZE / 2,
    paddingHorizontal: sizes.screenPadding,
  },
});
