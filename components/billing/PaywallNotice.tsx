import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { PaywallResult } from '@/hooks/usePaywallMutation';
import { translate } from '@/locales';
import { describeError } from '../ui/errorText';
import { Notice } from '../ui/Notice';

interface Outcome {
  result: PaywallResult | undefined;
  error: Error | null;
  isUnverified: boolean;
}

interface Props extends Outcome {
  onLayout: () => void;
}

/** Explains why the latest action did not lead to Home. */
export function PaywallNotice({ onLayout, ...outcome }: Props): ReactNode {
  const noticeProps = getNoticeProps(outcome);
  if (!noticeProps) return null;
  return (
    <View onLayout={onLayout}>
      <Notice {...noticeProps} />
    </View>
  );
}

function getNoticeProps({
  result,
  error,
  isUnverified,
}: Outcome): ComponentProps<typeof Notice> | null {
  if (error) {
    return {
      tone: 'danger',
      title: translate('billing.results.failedTitle'),
      message: describeError(error),
    };
  }
  if (result === 'cancelled' || result === 'unavailable' || result === 'nothingToRestore') {
    return { message: translate(`billing.results.${result}`) };
  }
  if (result === 'stillUnverified' && isUnverified) {
    return { tone: 'danger', message: translate('billing.results.stillUnverified') };
  }
  return null;
}
