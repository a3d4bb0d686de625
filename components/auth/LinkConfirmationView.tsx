import type { ReactNode } from 'react';
import { useSignedInUser } from '@/hooks/useSession';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props {
  reason: 'unrequested' | 'otherAccount';
  /** The address that the link signs in. */
  email: string;
  isPending: boolean;
  error: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function LinkConfirmationView({
  reason,
  email,
  isPending,
  error,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const currentEmail = useSignedInUser()?.email;
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={translate(`auth.link.${reason}.confirm`)}
            isLoading={isPending}
            onPress={onConfirm}
          />
          <Button
            label={translate(`auth.link.${reason}.cancel`)}
            variant="plain"
            isDisabled={isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <EmptyState icon="person-outline" title={translate(`auth.link.${reason}.title`)}>
        <Card>
          <Text variant="bodyLarge" isStrong isCentered>
            {email}
          </Text>
        </Card>
        <Text color="textSecondary" isCentered>
          {translate(`auth.link.${reason}.message`, { currentEmail })}
        </Text>
      </EmptyState>
    </Screen>
  );
}
