import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useJournal';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export interface ConnectStepProps {
  header: ReactNode;
  onConnected: () => void;
}

interface Props {
  header: ReactNode;
  headline: string;
  message?: string;
  submitLabel: string;
  isPending: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of one step of a tablet's login. */
export function ConnectForm({
  header,
  headline,
  message,
  submitLabel,
  isPending,
  onSubmit,
  children,
}: Props): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={submitLabel}
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={onSubmit}
        />
      }
    >
      <View style={styles.introduction}>
        <Text variant="title" role="heading">
          {headline}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm },
});
