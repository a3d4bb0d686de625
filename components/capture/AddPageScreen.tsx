import type { ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { importImage } from '@/services/imports/importImage';
import { getToday } from '@/services/settings/settings';
import { Header, navigateBack } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ProcessingNoticeSheet } from './ProcessingNoticeSheet';

export function AddPageScreen(): ReactNode {
  const libraryImport = useJournalMutation(async (journal) => {
    const files = await journal.dependencies.filePicker.pickImages();
    for (const { uri } of files) await importImage(journal, uri, getToday(journal));
    if (files.length > 0) navigateBack();
  });
  return (
    <Screen header={<Header title={translate('capture.title')} />}>
      <ListRow
        icon="images-outline"
        title={translate('capture.library.title')}
        subtitle={translate('capture.library.subtitle')}
        onPress={libraryImport.mutate}
      />
      <ErrorNotice error={libraryImport.error} />
      <ProcessingNoticeSheet />
    </Screen>
  );
}
