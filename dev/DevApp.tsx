import type { ReactNode } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoot } from '@/AppRoot';
import { colors } from '@/constants/theme';
import { createDevDependencies } from './devDependencies';
import { getDevSettings } from './devSettings';
import { DevMenu } from './menu/DevMenu';

const MAX_PHONE_WIDTH = 480;

const dependencies = createDevDependencies();

if (Platform.OS === 'web') {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = getDevSettings().fontScale;
  });
}

export function DevApp(): ReactNode {
  return (
    <View style={styles.window}>
      <SafeAreaProvider style={styles.phone}>
        <AppRoot dependencies={dependencies}>
          {getDevSettings().isMenuVisible && <DevMenu />}
        </AppRoot>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.surfaceRaised },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
