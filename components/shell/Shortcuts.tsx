import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { IsoDate } from '@/utils/dates';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICON_BY_ROUTE = {
  week: 'pulse-outline',
  month: 'moon-outline',
  journal: 'book-outline',
} as const;

interface Props {
  routeNames: (keyof typeof ICON_BY_ROUTE)[];
  /** Selects the week and the month. The default is today. */
  date?: IsoDate;
}

export function Shortcuts({ routeNames, date }: Props): ReactNode {
  const query = date ? `?date=${date}` : '';
  return (
    <View style={styles.row}>
      {routeNames.map((name) => (
        <Card key={name} onPress={() => router.push(`/${name}${query}`)} style={styles.shortcut}>
          <Icon name={ICON_BY_ROUTE[name]} size={20} />
          <Text variant="bodySmall" isStrong>
            {translate(`home.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 11,
  },
});
