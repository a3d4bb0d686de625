import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, fonts } from '@/constants/theme';
import { SessionContext } from '@/hooks/useSession';
import { setRegionalFormat } from '@/locales/regionalFormat';
import { closeSession, loadSession } from '@/services/auth/sessionLifecycle';
import { createSession } from '@/services/auth/sessionState';
import type { Dependencies } from '@/services/dependencies';

const FONT_SOURCES = {
  ...Ionicons.font,
  [fonts.serif]: require('@/assets/fonts/CormorantGaramond_600SemiBold.ttf'),
  [fonts.serifItalic]: require('@/assets/fonts/CormorantGaramond_500Medium_Italic.ttf'),
  [fonts.sans]: require('@/assets/fonts/DMSans_400Regular.ttf'),
  [fonts.sansStrong]: require('@/assets/fonts/DMSans_600SemiBold.ttf'),
  [fonts.handwriting]: require('@/assets/fonts/Caveat_500Medium.ttf'),
};

interface Props {
  dependencies: Dependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: Props): ReactNode {
  const [session] = useState(() => createSession(dependencies));
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    const { crashReporter, locale, temporaryFiles } = session.dependencies;
    setRegionalFormat(locale.getRegionalFormat());
    temporaryFiles.deleteStaleFiles().catch(crashReporter.reportError);
    void loadSession(session);
    return () => void closeSession(session);
  }, [session]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SessionContext value={session}>{(areFontsLoaded || fontError) && children}</SessionContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
