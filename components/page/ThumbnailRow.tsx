import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { ImageOwner } from '@/services/pages/pageImages';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PageThumbnail } from './PageThumbnail';

const THUMBNAIL_WIDTH = 48;
const PADDING = 10;

interface Props {
  page: ImageOwner;
  title: string;
  /** Shown at the end of the title line. */
  detail?: string;
  /** Compact buttons shown beneath the row. */
  actions?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

export function ThumbnailRow({
  page,
  title,
  detail,
  actions,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.row}>
        <PageThumbnail page={page} width={THUMBNAIL_WIDTH} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text isStrong>{title}</Text>
            {detail !== undefined && (
              <Text variant="caption" color="textTertiary">
                {detail}
              </Text>
            )}
          </View>
          {children}
        </View>
      </Touchable>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: PADDING,
    paddingRight: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actions: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    gap: spacing.xs,
    padding: PADDING,
    paddingTop: 0,
  },
});
