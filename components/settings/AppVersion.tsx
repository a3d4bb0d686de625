import { nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Text } from '../ui/Text';

export function AppVersion(): ReactNode {
  return (
    <View accessible style={styles.container}>
      <Text variant="heading" color="accent" isCentered>
        {translate('common.appName')}
      </Text>
      <Text variant="caption" color="textTertiary" isCentered>
        {translate(nativeBuildVersion ? 'settings.versionWithBuild' : 'settings.version', {
          version: Constants.expoConfig?.version,
          build: nativeBuildVersion,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: spacing.md },
});
