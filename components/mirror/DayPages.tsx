import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { useOpenAddPage } from '@/hooks/useOpenAddPage';
import { translate } from '@/locales';
import type { PageSummary } from '@/services/pages/pageViews';
import type { IsoDate } from '@/utils/dates';
import { openPage } from '../page/openPage';
import { PageThumbnail } from '../page/PageThumbnail';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const THUMBNAIL_WIDTH = 78;

interface Props {
  date: IsoDate;
  pages: PageSummary[];
}

export function DayPages({ date, pages }: Props): ReactNode {
  const openAddPage = useOpenAddPage(date);
  return (
    <Section title={translate('mirror.pages')}>
      <View style={styles.grid}>
        {pages.map((page, index) => (
          <Touchable key={page.id} onPress={() => openPage(page.id)} style={styles.cell}>
            <PageThumbnail page={page} width={THUMBNAIL_WIDTH} isDimmed={page.status !== 'done'} />
            <Text variant="caption" color="textSecondary" isCentered style={styles.caption}>
              {translate('common.pageNumber', { number: index + 1 })}
            </Text>
            {page.status !== 'done' && (
              <Text variant="caption" color="accent" isCentered>
                {translate(page.status === 'failed' ? 'mirror.pageFailed' : 'mirror.pageUnread')}
              </Text>
            )}
          </Touchable>
        ))}
        <Touchable onPress={openAddPage} style={styles.cell}>
          <View style={styles.addTile}>
            <Icon name="add" />
          </View>
          <Text variant="caption" color="accent" isCentered style={styles.caption}>
            {translate('home.addPage')}
          </Text>
        </Touchable>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { width: THUMBNAIL_WIDTH, justifyContent: 'flex-start' },
  caption: { marginTop: spacing.xs },
  addTile: {
    height: 101,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    borderRadius: radii.sm,
  },
});
