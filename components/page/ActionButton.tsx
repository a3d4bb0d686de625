import type { ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import type { Journal } from '@/services/journal/types';
import { Button } from '../ui/Button';
import { ActionErrorSheet } from './ActionErrorSheet';

interface Props {
  label: string;
  variant?: 'outline' | 'plain';
  runAction: (journal: Journal) => Promise<unknown>;
}

/** A compact button that changes the journal without a confirmation. */
export function ActionButton({ label, variant = 'outline', runAction }: Props): ReactNode {
  const action = useJournalMutation(runAction);
  return (
    <>
      <Button label={label} variant={variant} isCompact onPress={() => action.mutate()} />
      <ActionErrorSheet error={action.error} onClose={action.reset} />
    </>
  );
}
