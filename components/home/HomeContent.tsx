import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useMirrorHaptic } from '@/hooks/useMirrorHaptic';
import { useOpenAddPage } from '@/hooks/useOpenAddPage';
import { translate } from '@/locales';
import type { DayState } from '@/services/reflections/dayState';
import type { HomeView } from '@/services/reflections/dayViews';
import { CareCard } from '../help/CareCard';
import { DayStatusCard } from '../mirror/DayStatusCard';
import { MoodDots } from '../mirror/MoodDots';
import { Shortcuts } from '../shell/Shortcuts';
import { FadeInView } from '../ui/FadeInView';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { MirrorCard } from './MirrorCard';
import { TodayPagesRow } from './TodayPagesRow';

export function HomeContent({ view }: { view: HomeView }): ReactNode {
  const { today, sources } = view;
  const hasSource = sources.some(({ status }) => status !== 'disconnected');
  const rejectedSources = sources.filter(({ status }) => status === 'error');
  const openAddPage = useOpenAddPage();
  useMirrorHaptic(today);
  return (
    <FadeInView style={styles.content}>
      {today.reflection?.hasCrisisIndicators && <CareCard />}
      {rejectedSources.map(({ kind }) => (
        <ListRow
          key={kind}
          icon="tablet-portrait-outline"
          title={translate('home.tablet.reconnect', { name: translate(`sources.names.${kind}`) })}
          subtitle={translate('errors.source_unauthorized')}
          subtitleColor="danger"
          onPress={() => router.push(`/sources/${kind}`)}
        />
      ))}
      {view.unsavedPhotoCount > 0 && (
        <ListRow
          icon="camera-outline"
          title={translate('home.unsavedPhotos.title', { count: view.unsavedPhotoCount })}
          subtitle={translate('home.unsavedPhotos.message')}
          subtitleColor="accent"
          onPress={openAddPage}
        />
      )}
      <TodayCard today={today} />
      <TodayPagesRow today={today} />
      <View style={styles.recentDays}>
        <Text variant="label" role="heading">
          {translate('home.recentDays')}
        </Text>
        <MoodDots days={view.recentDays} datesWithPages={view.datesWithPages} />
      </View>
      <Shortcuts routeNames={['week', 'month', 'journal']} />
      {today.status === 'empty' && !hasSource && (
        <ListRow
          icon="tablet-portrait-outline"
          title={translate('home.tablet.title')}
          subtitle={translate('home.tablet.message')}
          onPress={() => router.push('/sources')}
        />
      )}
    </FadeInView>
  );
}

function TodayCard({ today }: { today: DayState }): ReactNode {
  return today.reflection ? (
    <MirrorCard mirror={today.reflection} status={today.status} />
  ) : (
    <DayStatusCard day={today} label={translate('home.mirrorLabel')} />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  recentDays: { gap: spacing.sm, marginTop: 12, marginBottom: spacing.xs },
});
