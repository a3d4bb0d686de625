import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function HomeHeader({ today }: { today: IsoDate }): ReactNode {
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
      <Text variant="display" role="heading">
        {translate('home.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -11 },
  date: { flex: 1 },
});
