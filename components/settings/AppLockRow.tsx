import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppLock } from '@/hooks/useAppLock';
import { translate } from '@/locales';
import { ErrorNotice, Notice } from '../ui/Notice';
import { SwitchRow } from './SwitchRow';

export function AppLockRow(): ReactNode {
  const appLock = useAppLock();
  const isOn = useStore(appLock.status, (status) => status !== 'disabled');
  const change = useMutation({
    mutationFn: (isEnabled: boolean) =>
      isEnabled ? appLock.requestEnable() : appLock.requestDisable(),
  });

  return (
    <>
      <SwitchRow
        icon="lock-closed-outline"
        title={translate('settings.appLock.title')}
        isOn={isOn}
        onChange={change.mutate}
      />
      {change.data === 'unavailable' && (
        <Notice message={translate('settings.appLock.unavailable')} />
      )}
      <ErrorNotice error={change.error} />
    </>
  );
}
