import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAppPhase } from '@/hooks/useAppPhase';
import { translate } from '@/locales';
import { leavePublicRoute } from '../shell/initialRoute';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props {
  documentName: 'privacy' | 'terms';
  children: ReactNode;
}

export function LegalScreen({ documentName, children }: Props): ReactNode {
  const phase = useAppPhase();
  const leaveScreen = (): void => leavePublicRoute(phase);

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
