import type { ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { dismissDisclaimer } from '@/services/reflections/dayViews';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';

export function Disclaimer(): ReactNode {
  const dismissal = useJournalMutation(dismissDisclaimer);
  return (
    <>
      <Notice
        title={translate('mirror.disclaimer.title')}
        message={translate('mirror.disclaimer.message')}
      >
        <Button
          label={translate('mirror.disclaimer.action')}
          variant="outline"
          isCompact
          onPress={() => dismissal.mutate()}
        />
      </Notice>
      <ErrorNotice error={dismissal.error} />
    </>
  );
}
