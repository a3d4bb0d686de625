import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePagesOfDate } from '@/hooks/usePages';
import { useReflection } from '@/hooks/useReflection';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { isReadable } from '@/services/crypto/envelope';
import { getDayPeriod } from '@/services/reflections/periods';
import { formatDate } from '@/utils/formatDate';
import { openPage } from '../page/openPage';
import { PageThumbnail } from '../page/PageThumbnail';
import { CitationLink } from '../statements/CitationLink';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function HomeScreen(): ReactNode {
  const today = useToday();
  const { data: pages } = usePagesOfDate(today);
  const mirror = useReflection(getDayPeriod(today)).data?.reflection;
  return (
    <Screen
      footer={
        <Button
          label={translate('home.addPage')}
          icon="camera-outline"
          onPress={() => router.push('/add')}
        />
      }
    >
      <Text variant="label">{formatDate(today, 'weekdayDayMonth')}</Text>
      <Text variant="display" role="heading">
        {translate('home.title')}
      </Text>
      {pages?.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title={translate('home.empty.title')}
          message={translate('home.empty.message')}
        />
      )}
      {isReadable(mirror) && (
        <Card variant="accent" onPress={() => router.push(`/day/${today}`)}>
          <Text variant="label">{translate('home.mirrorLabel')}</Text>
          <Text color="textSecondary">{mirror.reflection[0]?.text}</Text>
          <CitationLink label={translate('home.readMirror')} />
        </Card>
      )}
      {pages?.map((page, index) => (
        <ListRow
          key={page.id}
          leading={<PageThumbnail page={page} width={36} />}
          title={translate('common.pageNumber', { number: index + 1 })}
          subtitle={translate(`page.statuses.${page.status}`)}
          onPress={() => openPage(page.id)}
        />
      ))}
    </Screen>
  );
}
