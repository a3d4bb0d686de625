import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import type { SignInRequest } from '@/services/auth/accountStorage';
import { getRemainingCooldownSeconds, requestSignInLink } from '@/services/auth/signInRequest';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';

const COUNTDOWN_INTERVAL_MS = 250;

export function ResendButton({ request }: { request: SignInRequest }): ReactNode {
  const session = useSession();
  const { clock } = session.dependencies;
  const resend = useMutation({ mutationFn: () => requestSignInLink(session, request.email) });
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingCooldownSeconds(request, clock),
  );
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setInterval(
      () => setRemainingSeconds(getRemainingCooldownSeconds(request, clock)),
      COUNTDOWN_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, isCoolingDown, request]);

  return (
    <>
      <Button
        label={
          isCoolingDown
            ? translate('auth.inbox.resendIn', { time: formatCountdown(remainingSeconds) })
            : translate('auth.inbox.resend')
        }
        icon={isCoolingDown ? 'time-outline' : 'refresh-outline'}
        variant="plain"
        isDisabled={isCoolingDown}
        isLoading={resend.isPending}
        onPress={resend.mutate}
        style={isCoolingDown && styles.countdown}
      />
      <ErrorNotice error={resend.error} />
    </>
  );
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  // The countdown must stay legible while the button is disabled.
  countdown: { opacity: 0.75 },
});
