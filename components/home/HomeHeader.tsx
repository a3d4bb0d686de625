import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  today: IsoDate;
  pendingPageCount: number;
}

export function HomeHeader({ today, pendingPageCount }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <Text variant="label" style={styles.date}>
          {formatDate(today, 'weekdayDayMonth')}
        </Text>
        <IconButton
          icon="search-outline"
          label={translate('home.search')}
          onPress={() => router.push('/journal?search=1')}
        />
        <IconButton
          icon="settings-outline"
          label={translate('home.settings')}
          onPress={() => router.push('/settings')}
        />
      </View>
      <View style={styles.titleRow}>
        <Text variant="display" role="heading">
          {translate('home.title')}
        </Text>
        {pendingPageCount > 0 && (
          <Chip
            label={translate('home.pendingPages', { count: pendingPageCount })}
            onPress={() => router.push('/pending')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -11 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  date: { flex: 1 },
});
