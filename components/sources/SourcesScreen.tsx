import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ChangedInkList } from './ChangedInkList';
import { SyncConsent } from './SyncConsent';
import { TabletHero } from './TabletHero';
import { TabletList } from './TabletList';

export function SourcesScreen(): ReactNode {
  return (
    <Screen header={<Header title={translate('sources.title')} />}>
      <TabletHero
        title={translate('sources.headline')}
        message={translate('sources.introduction')}
      />
      <TabletList />
      <ChangedInkList />
      <Text variant="caption" color="textTertiary" isCentered>
        {translate('sources.footnote')}
      </Text>
      <SyncConsent />
    </Screen>
  );
}
