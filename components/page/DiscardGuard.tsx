import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { translate } from '@/locales';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { navigateBack } from '../ui/navigateBack';

interface Props {
  hasChanges: boolean;
  /** Closes the screen without confirmation. */
  isFinished: boolean;
  /** Runs before the screen closes, which it does also after a rejection. */
  onDiscard?: () => Promise<void>;
}

/** Asks before a back button or gesture closes a screen with unsaved text. */
export function DiscardGuard({ hasChanges, isFinished, onDiscard }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    setBlockedAction(data.action);
  });
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  async function discardChanges(): Promise<void> {
    setBlockedAction(null);
    await Promise.allSettled([onDiscard?.()]);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={translate('page.editor.discardTitle')}
      message={translate('page.editor.discardMessage')}
      confirmLabel={translate('page.editor.discard')}
      cancelLabel={translate('page.editor.keepEditing')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
