import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useDependencies } from '@/hooks/useSession';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  isOpen: boolean;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function CameraDeniedSheet({ isOpen, onOpenLibrary, onClose }: Props): ReactNode {
  const { crashReporter } = useDependencies();

  function openSystemSettings(): void {
    onClose();
    openSettings().catch(crashReporter.reportError);
  }

  return (
    <Sheet isOpen={isOpen} title={translate('capture.camera.denied.title')} onClose={onClose}>
      <Text color="textSecondary">{translate('capture.camera.denied.message')}</Text>
      <Button
        label={translate('capture.camera.useLibrary')}
        icon="images-outline"
        onPress={onOpenLibrary}
      />
      <Button
        label={translate('capture.camera.denied.openSettings')}
        variant="outline"
        onPress={openSystemSettings}
      />
    </Sheet>
  );
}
