import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { SourceView } from '@/services/sources/sourceViews';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useStatusText } from './useStatusText';
import { useTabletAction } from './useTabletAction';

/** At the default text size. With less room than this, the button moves to a line of its own. */
const MIN_SUMMARY_WIDTH = 124;

export function TabletRow({ source }: { source: SourceView }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { summary, isProblem } = useStatusText(source);
  const action = useTabletAction(source);
  const name = translate(`sources.names.${source.kind}`);
  const actionLabel = translate(`sources.actions.${action.name}`);
  return (
    <>
      <Card style={styles.card}>
        <Touchable
          onPress={() => router.push(`/sources/${source.kind}`)}
          style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
        >
          <Icon name="tablet-portrait-outline" />
          <View style={styles.texts}>
            <Text isStrong>{name}</Text>
            <Text variant="bodySmall" color={isProblem ? 'danger' : 'textSecondary'}>
              {summary}
            </Text>
          </View>
        </Touchable>
        <Touchable
          aria-label={translate('sources.actions.label', { action: actionLabel, name })}
          disabled={action.isDisabled}
          onPress={action.runAction}
        >
          <View style={styles.pill}>
            <Text variant="bodySmall" color="accent">
              {actionLabel}
            </Text>
          </View>
        </Touchable>
      </Card>
      <ErrorNotice error={action.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 13,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
});
