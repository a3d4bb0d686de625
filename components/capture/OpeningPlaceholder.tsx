import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function OpeningPlaceholder(): ReactNode {
  return (
    <View style={styles.container}>
      <Skeleton style={styles.page}>
        <SkeletonBlock width={180} height={240} />
        <View style={styles.icon}>
          <Icon name="document-text-outline" size={44} />
        </View>
      </Skeleton>
      <Text variant="heading" isCentered>
        {translate('capture.opening')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  page: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
