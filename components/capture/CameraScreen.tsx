import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { translate } from '@/locales';
import type { Draft } from '@/services/imports/drafts';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { CameraControls } from './CameraControls';
import { Viewfinder } from './Viewfinder';

const PHOTO_QUALITY = 0.9;

interface Props {
  drafts: Draft[];
  isBusy: boolean;
  error: Error | null;
  /** `takePhoto` resolves with the URI of a temporary file. */
  onCapture: (takePhoto: () => Promise<string | undefined>) => void;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function CameraScreen({
  drafts,
  isBusy,
  error,
  onCapture,
  onOpenLibrary,
  onClose,
}: Props): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function takePhoto(): Promise<string | undefined> {
    void impactAsync();
    const photo = await cameraRef.current?.takePictureAsync({ quality: PHOTO_QUALITY });
    return photo?.uri;
  }

  if (status === 'failed') {
    return (
      <Screen header={<Header title={translate('capture.title')} onBack={onClose} />}>
        <EmptyState
          icon="camera-outline"
          title={translate('capture.camera.unavailable.title')}
          message={translate('capture.camera.unavailable.message')}
        >
          <Button label={translate('capture.camera.useLibrary')} onPress={onOpenLibrary} />
          <Button
            label={translate('common.tryAgain')}
            variant="plain"
            onPress={() => setStatus('starting')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const title = translate('common.pageNumber', { number: drafts.length + 1 });
  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      color={isTorchOn ? 'accent' : 'textSecondary'}
      label={translate(isTorchOn ? 'capture.camera.torchOff' : 'capture.camera.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} action={torchButton} onBack={onClose} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <CameraControls
            drafts={drafts}
            isReady={status === 'ready'}
            isBusy={isBusy}
            onCapture={() => onCapture(takePhoto)}
            onOpenLibrary={onOpenLibrary}
            onReview={onClose}
          />
        </>
      }
    >
      <Viewfinder>
        <CameraView
          ref={cameraRef}
          enableTorch={isTorchOn}
          onCameraReady={() => setStatus((current) => (current === 'failed' ? current : 'ready'))}
          onMountError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      </Viewfinder>
    </Screen>
  );
}
