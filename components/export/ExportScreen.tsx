import type { ReactNode } from 'react';
import { useJournal } from '@/hooks/useJournal';
import { translate } from '@/locales';
import { Introduction } from '../ui/Introduction';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ExportPanel } from './ExportPanel';

export function ExportScreen(): ReactNode {
  const journal = useJournal();
  return (
    <Screen header={<Header title={translate('account.export.title')} />}>
      <Introduction
        title={translate('account.export.headline')}
        message={translate('account.export.introduction')}
      />
      <ExportPanel journal={journal} />
    </Screen>
  );
}
