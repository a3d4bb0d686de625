import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PDF_PAGE_COUNT } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export type PageSource = 'camera' | 'library' | 'documents';

export function PageSourceList({
  onSelect,
}: {
  onSelect: (source: PageSource) => void;
}): ReactNode {
  return (
    <View style={styles.list}>
      <Card variant="accent" onPress={() => onSelect('camera')} style={styles.cameraCard}>
        <View style={styles.cameraIcon}>
          <Icon name="camera-outline" size={44} />
        </View>
        <Text variant="heading" isCentered>
          {translate('capture.photograph.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary" isCentered>
          {translate('capture.photograph.subtitle')}
        </Text>
      </Card>
      <ListRow
        icon="images-outline"
        title={translate('capture.library.title')}
        subtitle={translate('capture.library.subtitle')}
        onPress={() => onSelect('library')}
      />
      <ListRow
        icon="document-text-outline"
        title={translate('capture.pdf.title')}
        subtitle={translate('capture.pdf.subtitle', { count: MAX_PDF_PAGE_COUNT })}
        onPress={() => onSelect('documents')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  cameraCard: { paddingVertical: 36, marginBottom: spacing.xs },
  cameraIcon: { alignItems: 'center', marginBottom: 12 },
});
