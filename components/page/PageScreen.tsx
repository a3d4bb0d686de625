import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePage } from '@/hooks/usePages';
import { translate } from '@/locales';
import { isReadable } from '@/services/crypto/envelope';
import { formatDate } from '@/utils/formatDate';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { PageThumbnail } from './PageThumbnail';

export function PageScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: page } = usePage(id);
  if (!page) return <Screen />;
  return (
    <Screen header={<Header title={formatDate(page.entryDate, 'dayMonth')} />}>
      <PageThumbnail page={page} width={160} />
      <Section title={translate('page.transcript')}>
        <Text variant="bodyLarge">
          {isReadable(page.transcript)
            ? page.transcript.text
            : translate(`page.statuses.${page.status}`)}
        </Text>
      </Section>
    </Screen>
  );
}
