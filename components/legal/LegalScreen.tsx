import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props {
  documentName: 'privacy' | 'terms';
  children: ReactNode;
}

export function LegalScreen({ documentName, children }: Props): ReactNode {
  const navigation = useNavigation();

  // A link can open this screen in a phase that has no Home. The phase's first route replaces it.
  function leaveScreen(): void {
    if (router.canGoBack()) router.back();
    else router.replace(`/${navigation.getState()?.routeNames[0] ?? ''}`);
  }

  return (
    <Screen
      header={<Header title={translate(`legal.${documentName}.title`)} onBack={leaveScreen} />}
    >
      <View style={styles.introduction}>
        <Text variant="title" role="heading">
          {translate(`legal.${documentName}.headline`)}
        </Text>
        <Text color="textSecondary">{translate(`legal.${documentName}.introduction`)}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginTop: spacing.sm },
});
